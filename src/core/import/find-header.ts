import { isBlank, textOf, wordsOf } from './cells';
import { writtenDate } from './date-cells';
import { amountsOf, unitOfWord } from './number-cells';
import type { Cell, Grid } from './types';
import { isTotalLabel, namesCrop, roleOfHeader } from './vocabulary';

/** How far down a header is looked for, and how many rows below it show what a column holds. */
const HEADER_DEPTH = 60;
const SAMPLE_ROWS = 400;

export type Content = 'date' | 'number' | 'text' | 'empty';

function contentOf(cell: Cell | undefined): Content {
  if (isBlank(cell)) return 'empty';
  return writtenDate(cell) ? 'date' : amountsOf(cell) ? 'number' : 'text';
}

/** What most of a column's filled cells hold. */
export function columnContent(cells: readonly (Cell | undefined)[]): Content {
  const counts = { date: 0, number: 0, text: 0, empty: 0 };
  for (const cell of cells) counts[contentOf(cell)]++;
  const most = Math.max(counts.date, counts.number, counts.text);
  return most === 0
    ? 'empty'
    : (['date', 'number', 'text'] as const).find((content) => counts[content] === most)!;
}

export interface Table {
  /** The header's row, counted from 0, or -1 when there is none. */
  headerRow: number;
  /** With any row of units below it joined on. */
  header: Cell[];
  firstRow: number;
  datesAcross: boolean;
  /** For each column, its first filled cells. */
  samples: Cell[][];
}

function samplesFrom(grid: Grid, firstRow: number): Cell[][] {
  const samples: Cell[][] = [];
  for (let row = firstRow; row < grid.length; row++) {
    const cells = grid[row]!;
    const early = row < firstRow + SAMPLE_ROWS;
    const isHeading =
      early &&
      cells.length > 1 &&
      cells.filter((cell) => !isBlank(cell)).length === 1 &&
      cells.some(namesCrop);
    if (isHeading || (early && cells.slice(0, 2).some(isTotalLabel))) continue;
    cells.forEach((cell, column) => {
      // Further down, only a column that has shown next to nothing is still of interest.
      const sample = (samples[column] ??= []);
      if ((early || sample.length < 5) && !isBlank(cell)) sample.push(cell);
    });
  }
  return samples;
}

const count = (contents: Content[], wanted: Content): number =>
  contents.filter((content) => content === wanted).length;

/** A spreadsheet's number for a day from 2000 to 2049. */
export const isSerialDate = (cell: Cell): boolean =>
  /^\d{5}$/.test(textOf(cell)) && Number(cell) >= 36_526 && Number(cell) < 54_789;

function areSerialDates(cells: readonly Cell[]): boolean {
  const numbers = cells.filter((cell) => contentOf(cell) === 'number');
  return numbers.length > 1 && numbers.every(isSerialDate);
}

/** A header is a row of words above the figures or, where the dates run across, the row of those dates. */
export function findTable(grid: Grid): Table {
  const top = grid.slice(0, HEADER_DEPTH).map((cells, row) => {
    const contents = cells.map(
      areSerialDates(cells) ? (cell) => (isSerialDate(cell) ? 'date' : contentOf(cell)) : contentOf,
    );
    const [dates, numbers, texts] = [
      count(contents, 'date'),
      count(contents, 'number'),
      count(contents, 'text'),
    ];
    const roles = cells.filter(
      (cell, column) => contents[column] === 'text' && textOf(cell).length < 40 && roleOfHeader(cell),
    ).length;
    const isWords =
      // "4th of July" is a variety.
      (dates === 0 || (dates === 1 && cells.some((cell) => wordsOf(cell) === 'date') && texts > 2)) &&
      texts > numbers &&
      !cells.some((cell) => /^# /.test(textOf(cell)) && !roleOfHeader(textOf(cell).slice(2)));
    return { row, contents, dates, numbers, texts, roles, isWords };
  });
  const dated = top.filter(({ dates, isWords }) => dates > 0 && !isWords);

  const across = dated.reduce((best, each) => (each.dates >= best.dates ? each : best), dated[0]!) as
    (typeof top)[number] | undefined;
  const below = across ? top.slice(across.row + 1) : [];
  const overFigures = below.some(({ contents }) =>
    contents.some((content, column) => content === 'number' && across?.contents[column] === 'date'),
  );
  if (
    across &&
    across.numbers === 0 &&
    overFigures &&
    below.every(({ dates, roles, isWords }) => dates < across.dates && !(isWords && roles > 1))
  ) {
    return {
      headerRow: across.row,
      header: grid[across.row]!,
      firstRow: across.row + 1,
      datesAcross: true,
      samples: samplesFrom(grid, across.row + 1),
    };
  }

  const firstData = (dated.find(({ numbers }) => numbers > 0) ?? dated[0])?.row ?? HEADER_DEPTH;
  const named = top.filter(
    ({ isWords, roles, numbers, row }) => isWords && roles > 1 && (numbers === 0 || row < firstData),
  );
  const plain = top.filter(
    ({ isWords, row, contents }) => isWords && row < firstData && contents.lastIndexOf('text') > 0,
  );
  const best = named.reduce((most, each) => (each.roles > most.roles ? each : most), named[0]!) as
    (typeof top)[number] | undefined;
  const chosen =
    best ??
    (dated.length > 0
      ? plain.reverse().sort((a, b) => b.texts - a.texts)[0]
      : top.find(({ roles }) => roles > 0)) ??
    plain[0];
  const headerRow = chosen?.row ?? -1;

  const next = (grid[headerRow + 1] ?? []).filter((cell) => !isBlank(cell));
  const unitsBelow =
    chosen &&
    next.length > 0 &&
    next.every((cell) => contentOf(cell) === 'text' && unitOfWord(wordsOf(cell)));
  // A heading that spans two rows stands in the upper one.
  const above = top[headerRow - 1]?.texts ?? 0;
  const own = (grid[headerRow] ?? []).map((cell, column) => {
    const upper = grid[headerRow - 1]?.[column];
    return isBlank(cell) && above > 1 && upper && roleOfHeader(upper) ? upper : cell;
  });
  const header = unitsBelow
    ? grid[headerRow + 1]!.map((unit, column) => `${textOf(own[column])} ${textOf(unit)}`.trim())
    : own;
  const firstRow = headerRow + (unitsBelow ? 2 : 1);
  return { headerRow, header, firstRow, datesAcross: false, samples: samplesFrom(grid, firstRow) };
}
