import { filledIn, isBlank, spread, textOf, wordsOf } from './cells';
import { type Content, contentOf, countOf, isDayNumber, isSerialDate, isYear } from './contents';
import { isMonthName } from './date-cells';
import type { Cell, Grid } from './types';
import { isKeyHeader, isMeasure, roleOfHeader } from './vocabulary';

/** How far down a header is looked for. */
const HEADER_DEPTH = 60;
/** Room above a header for the names of crops and varieties. */
const ROWS_ABOVE = 3;

export interface Header {
  /** The header's row, counted from 0, or -1 when there is none. */
  headerRow: number;
  /** What each column is called, with its unit if that stands in a row below. */
  header: Cell[];
  /** The header and the rows of words next to it, from the top. */
  heads: Cell[][];
  firstRow: number;
  datesAcross: boolean;
}

interface Line {
  row: number;
  cells: Cell[];
  contents: Content[];
  dates: number;
  numbers: number;
  texts: number;
  /** How many of its cells could head a column. */
  roles: number;
  isWords: boolean;
}

/** The days of a row that stands under the names of months, as dates. */
function underMonths(cells: Cell[], above: Cell[]): Cell[] {
  const first = above.findIndex(isMonthName);
  if (first < 1 || !isDayNumber(cells[first])) return cells;
  const months = spread(above, cells.length);
  const isDay = (cell: Cell, column: number): boolean => isDayNumber(cell) && isMonthName(months[column]);
  // Under "Date, July, August", the rows are figures.
  if (
    !cells.some(
      (cell, column) =>
        isDay(cell, column) && (isBlank(above[column]) || months[column] === months[column - 1]),
    )
  )
    return cells;
  if (filledIn(above.slice(first)).some((cell) => !isMonthName(cell) && !isMeasure(cell))) return cells;
  return cells.map((cell, column) => (isDay(cell, column) ? `${cell} ${months[column]}` : cell));
}

export function lineAt(grid: Grid, row: number): Line {
  const cells = underMonths(grid[row] ?? [], grid[row - 1] ?? []);
  const plain = cells.map(contentOf);
  const figures = cells.filter((_, column) => plain[column] === 'number');
  // Serial numbers are dates where a row has nothing but them, or begins with one.
  const allSerial = figures.length > 1 && figures.every(isSerialDate);
  const contents = plain.map((content, column) =>
    content === 'number' && (allSerial || (column === 0 && isSerialDate(cells[0]!))) ? 'date' : content,
  );
  const [dates, numbers, texts] = [
    countOf(contents, 'date'),
    countOf(contents, 'number'),
    countOf(contents, 'text'),
  ];
  const roles = cells.filter(
    (cell, column) => contents[column] === 'text' && textOf(cell).length < 40 && roleOfHeader(cell),
  ).length;
  const isComment = /^# (?!of )/i.test(textOf(cells[0])) && !roleOfHeader(textOf(cells[0]).slice(2));
  // Plants may be known by number, so "Date, 1, 2, 3" is a header.
  const isWords = dates === 0 && (texts > numbers || wordsOf(cells[0]) === 'date') && !isComment;
  return { row, cells, contents, dates, numbers, texts, roles, isWords };
}

/** Whether a row is dates and perhaps labels. Years may head its names or its totals. */
export const isRowOfDates = ({ dates, numbers, cells }: Line): boolean =>
  dates > 0 && numbers === cells.filter(isYear).length;

/** The row of dates that has figures under it, and names rather than more dates down the side. */
function datesAcrossIn(top: Line[]): Line | undefined {
  return top.find((line, at) => {
    if (!isRowOfDates(line)) return false;
    const under = ({ contents }: Line, wanted: Content): boolean =>
      contents.some((content, column) => content === wanted && line.contents[column] === 'date');
    const below = top.slice(at + 1);
    const end = below.findIndex((each) => isRowOfDates(each) && under(each, 'date'));
    const rows = end < 0 ? below : below.slice(0, end);
    const first = rows.findIndex((each) => under(each, 'number'));
    return (
      first >= 0 &&
      rows
        .slice(0, first)
        .every(
          ({ cells }) => filledIn(cells).filter((cell) => roleOfHeader(cell) && !isMeasure(cell)).length < 3,
        ) &&
      rows.every(
        ({ dates, contents }) =>
          dates < line.dates && contents.find((content) => content !== 'empty') !== 'date',
      )
    );
  });
}

/** The row of words that says most about its columns. One above the first record wins over a later table's. */
function wordsIn(top: Line[]): Line | undefined {
  const dated = top.filter(({ dates }) => dates > 0);
  const record = dated.find(({ numbers }) => numbers > 0) ?? dated[0];
  const firstData = record?.row ?? Infinity;
  const words = top.filter(({ isWords }) => isWords);
  const above = words.filter(
    ({ row, contents }) => row < firstData && contents.findLastIndex((content) => content !== 'empty') > 0,
  );
  const overDates = above.filter(({ cells }) => isKeyHeader(cells[record?.contents.indexOf('date') ?? -1]));
  if (overDates.length === 1) return overDates[0];
  const [best] = (above.some(({ roles, texts }) => roles > 0 && texts > 1) ? above : words)
    .filter(({ roles, numbers, row }) => roles > 1 && (numbers === 0 || row < firstData))
    .sort((a, b) => b.roles - a.roles);
  const widest = [...above].reverse().sort((a, b) => b.texts + b.numbers - a.texts - a.numbers)[0];
  return best ?? (dated.length > 0 ? widest : words.find(({ roles }) => roles > 0)) ?? above[0];
}

/** The rows of words that go on with a header: units, or names that stand over figures. */
function linesBelow(chosen: Line, top: Line[]): Line[] {
  const below = top.filter(
    ({ row, contents }) => row > chosen.row && contents.some((content) => content !== 'empty'),
  );
  const overNumbers = (column: number): boolean => {
    const contents = below
      .slice(ROWS_ABOVE - 1)
      .concat(below.slice(-1))
      .map((line) => line.contents[column] ?? 'empty');
    return countOf(contents, 'number') >= countOf(contents, 'text');
  };
  const end = below.findIndex(({ cells, contents, isWords, numbers }) => {
    const isLabel = (cell: Cell, column: number): boolean =>
      isBlank(cell) ||
      cell === chosen.cells[column] ||
      (column < 2 && /^\S+$/.test(textOf(cell)) && !isMeasure(cell) && Boolean(roleOfHeader(cell)));
    const own = cells.flatMap((cell, column) => (isLabel(cell, column) ? [] : column));
    const heads = (column: number): boolean =>
      isMeasure(cells[column]) || (column > 0 && contents[column] === 'text' && overNumbers(column));
    return !(isWords && numbers === 0 && own.length > 0 && own.every(heads));
  });
  return below.slice(0, Math.min(Math.max(end, 0), ROWS_ABOVE));
}

/** A header with a lower row of it joined on: "Weight" over "lb" and "oz" gives "Weight lb" and "Weight oz". */
function joined(upper: Cell[], lower: Cell[], datesAcross: boolean): Cell[] {
  const width = Math.max(upper.length, lower.length);
  return spread(upper, width).map((spanning, column) => {
    const [own = '', cell = ''] = [upper[column], lower[column]];
    if (isBlank(cell)) return own;
    if (isMeasure(cell)) return datesAcross ? spanning : `${spanning} ${cell}`.trim();
    return roleOfHeader(own) === 'date' ? own : cell;
  });
}

/** A header is a row of words above the figures or, where the dates run across, the row of those dates. */
export function findHeader(grid: Grid, from: number): Header {
  const top = grid.slice(from, from + HEADER_DEPTH).map((_, at) => lineAt(grid, from + at));
  const across = datesAcrossIn(top);
  const words = wordsIn(top);
  const records = top.filter(
    ({ row, dates, numbers }) => row < (across?.row ?? 0) && dates > 0 && numbers > 0,
  );
  const datesAcross = across !== undefined && records.length < 2;
  const chosen = datesAcross ? across : words;
  if (!chosen) {
    const first = top.find(({ cells }) => filledIn(cells).length > 1);
    return { headerRow: -1, header: [], heads: [], firstRow: first?.row ?? from, datesAcross };
  }

  const above = top
    .filter(({ row, isWords, cells }) => row < chosen.row && isWords && filledIn(cells.slice(1)).length > 0)
    .slice(-ROWS_ABOVE);
  const below = linesBelow(chosen, top);
  // A heading that spans two rows stands in the upper one.
  const upper = above.find(({ row, texts }) => row === chosen.row - 1 && texts > 1)?.cells ?? [];
  const own = Array.from({ length: Math.max(chosen.cells.length, upper.length) }, (_, column) =>
    isBlank(chosen.cells[column]) && roleOfHeader(upper[column])
      ? upper[column]!
      : (chosen.cells[column] ?? ''),
  );
  return {
    headerRow: chosen.row,
    header: below.reduce((header, { cells }) => joined(header, cells, datesAcross), own),
    heads: [...above, chosen, ...below].map(({ cells }) => cells),
    firstRow: (below[below.length - 1] ?? chosen).row + 1,
    datesAcross,
  };
}
