import { isBlank, textOf } from './cells';
import { writtenDate } from './date-cells';
import { amountsOf } from './number-cells';
import type { Cell } from './types';

export type Content = 'date' | 'number' | 'text' | 'empty';

export function contentOf(cell: Cell | undefined): Content {
  if (typeof cell === 'number' || /^\d+$/.test(cell ?? '')) return 'number';
  if (isBlank(cell)) return 'empty';
  // A formula that failed stands where a figure should.
  if (/^(?:#[A-Z/0]+[!?]$|=)/.test(textOf(cell))) return 'number';
  // A well-known variety.
  if (/^4th of july$/i.test(textOf(cell))) return 'text';
  return writtenDate(cell) ? 'date' : amountsOf(cell) ? 'number' : 'text';
}

export const isFigure = (content: Content): boolean => content === 'number' || content === 'date';

export const countOf = (contents: readonly Content[], wanted: Content): number =>
  contents.filter((content) => content === wanted).length;

/** What most of a column's filled cells hold. */
export function columnContent(cells: readonly (Cell | undefined)[]): Content {
  const contents = cells.map(contentOf);
  return (['date', 'number', 'text'] as const).reduce<[Content, number]>(
    (most, content) => (countOf(contents, content) > most[1] ? [content, countOf(contents, content)] : most),
    ['empty', 0],
  )[0];
}

/** A spreadsheet's number for a day from 2000 to 2049. */
export const isSerialDate = (cell: Cell): boolean =>
  /^\d{5}(?:\.\d+)?$/.test(textOf(cell)) && Number(cell) >= 36_526 && Number(cell) < 54_789;

export const isYear = (cell: Cell | undefined): boolean => /^(?:19|20)\d\d$/.test(textOf(cell));

export const isDayNumber = (cell: Cell | undefined): boolean =>
  /^(?:0?[1-9]|[12]\d|3[01])$/.test(textOf(cell));
