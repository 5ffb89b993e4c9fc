import { filledIn, textOf, wordsOf } from './cells';
import { isMonthName, writtenDate } from './date-cells';
import type { Table } from './find-tables';
import { amountsOf, unitsIn } from './number-cells';
import type { Answers, Cell } from './types';
import { isCropHeading, isTotalLabel } from './vocabulary';

/** What a line of its own says of the rows below it. */
export type Heading = Partial<Record<'crop' | 'variety' | 'date' | 'year' | 'month', Cell>>;

/** "Exported 2027-01-06" and "Goal: 100 lb" say nothing of when the rows were picked, or of their unit. */
const ASIDE =
  /\d[-/.]\d\d?[-/.]\d|export|print|updat|generat|creat|\b(?:since|saved|goal|target|last|than|vs)\b/i;
const TITLE = /\b(?:log|harvests?|season|records?|journal|diary|yields?|week|notes?|continued)\b/;

const telling = (titles: readonly Cell[]): string =>
  titles
    .map(textOf)
    .filter((title) => !ASIDE.test(title))
    .join(' | ');

function yearIn(text: string): number | undefined {
  const years = new Set(text.match(/(?<!\d)(?:19|20)\d\d(?!\d)/g));
  return years.size === 1 ? Number([...years][0]) : undefined;
}

/** `variety` is only a short line that could be a name. Whether it is one depends on the table. */
export function headingOf(cell: Cell): Heading {
  if (writtenDate(cell)) return { date: cell };
  const text = textOf(cell);
  const words = wordsOf(text);
  if (words.split(' ').length > 4 || ASIDE.test(text)) return {};
  const year = yearIn(text);
  const dated = year ? { year } : {};
  if (isCropHeading(words)) return { ...dated, crop: text.replace(/[\d:]/g, '').trim() };
  if (isMonthName(words)) return { ...dated, month: words };
  const isName =
    !year &&
    !TITLE.test(words) &&
    !isTotalLabel(text) &&
    !amountsOf(text) &&
    !/^[#/(*]|[.!?]$/.test(text) &&
    unitsIn(words).length === 0;
  return isName && words ? { variety: text.replace(/^variety: *|:$/i, '') } : dated;
}

const titleRows = ({ grid, startRow, headerRow, firstRow }: Table): Cell[][] =>
  grid.slice(startRow, headerRow < 0 ? firstRow : headerRow);

/** What the lines above a table's header say of its first rows. */
export function firstHeading(table: Table): Heading {
  const lines = titleRows(table)
    .map(filledIn)
    .filter((cells) => cells.length === 1);
  return Object.assign({}, ...lines.map(([cell]) => headingOf(cell!)));
}

/** The one unit that some titles name, or else whether they say that the figures are counts. */
export function unitInTitles(titles: readonly Cell[]): Answers['unit'] {
  // The unit of "52 lb so far" belongs to that figure alone, and a comment's "#" counts nothing.
  const words = wordsOf(telling(titles).replace(/(?<!\d)\d{1,3} ?\p{L}+|#(?! of )/gu, ''));
  const units = unitsIn(words);
  if (units.length > 0) return units.length === 1 ? units[0] : undefined;
  return /\b(?:counts?|number of)\b/.test(words) ? 'count' : undefined;
}

export interface Hints {
  year?: number;
  unit?: Answers['unit'];
}

/** The year and the unit that the sheet's name, its titles and its headers give, where they give just one. */
export function titleHints(table: Table, sheetName: string, wide: boolean): Hints {
  const corner = wide ? table.header.slice(0, table.datesAcross ? 3 : 1) : [];
  const titles = [sheetName, ...titleRows(table).flat(), ...corner];
  const unit = unitInTitles(titles);
  return { year: yearIn(telling(titles)), unit: unit === 'count' && !wide ? undefined : unit };
}
