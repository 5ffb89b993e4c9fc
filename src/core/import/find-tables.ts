import { filledIn, isBlank, isDitto, once, rowKey, textOf, wordsOf } from './cells';
import { type Content, contentOf, isFigure } from './contents';
import { findHeader, type Header, isRowOfDates, lineAt } from './find-header';
import { unitInTitles } from './headings';
import type { Cell, Grid } from './types';
import { isKeyHeader, isTotalLabel, roleOfHeader } from './vocabulary';

/** How many rows show what a column holds. */
const SAMPLE_ROWS = 400;
const MOST_TITLE_ROWS = 5;

/** A sheet may hold several tables, one under another or side by side. */
export interface Table extends Header {
  /** All the sheet's rows, cut to this table's columns. */
  grid: Grid;
  /** Its titles start at `startRow`, and its rows stop before `endRow`. */
  startRow: number;
  endRow: number;
  /** For each column, its first filled cells. */
  samples: Cell[][];
  /** Whether its first record stands under a date on a line of its own. */
  datedByHeadings: boolean;
}

function samplesOf(grid: Grid, { firstRow, headerRow }: Header, endRow: number): Cell[][] {
  const samples: Cell[][] = [];
  const header = rowKey(grid[headerRow] ?? []);
  for (let row = firstRow; row < endRow; row++) {
    const cells = grid[row]!;
    const early = row < firstRow + SAMPLE_ROWS;
    const isHeading = early && filledIn(grid[headerRow] ?? cells).length > 1 && filledIn(cells).length === 1;
    if (early && (isHeading || cells.slice(0, 2).some(isTotalLabel) || rowKey(cells) === header)) continue;
    cells.forEach((cell, column) => {
      // Further down, only a column that has shown next to nothing is still of interest.
      const sample = (samples[column] ??= []);
      if ((early || sample.length < 5) && !isBlank(cell) && !isDitto(cell)) sample.push(cell);
    });
  }
  return samples;
}

/** Where the titles of the next table start. A header that is only repeated starts none. */
function endOf(grid: Grid, table: Header, content: (cell: Cell) => Content): number {
  const own = grid[table.headerRow] ?? [];
  const names = new Set(filledIn(own).map(wordsOf));
  const [isShared, isKey] = [once((cell: Cell) => names.has(wordsOf(cell))), once(isKeyHeader)];
  const hasFigure = (row: number): boolean => grid[row]!.some((cell) => isFigure(content(cell)));
  function isHeader(row: number): boolean {
    const cells = grid[row]!;
    if (table.datesAcross && cells.filter((cell) => content(cell) === 'date').length > 1)
      return (
        isRowOfDates(lineAt(grid, row)) &&
        cells.some(
          (cell, column) => content(cell) === 'date' && content(table.header[column] ?? '') === 'date',
        )
      );
    if (hasFigure(row) || filledIn(cells).length < 2) return false;
    const shared = filledIn(cells).filter(isShared).length;
    return cells.some(isKey) || shared > (isBlank(own[0]) && isBlank(cells[0]) ? 0 : 1);
  }
  const hasFigures = grid
    .slice(table.firstRow, table.firstRow + MOST_TITLE_ROWS)
    .some((_, at) => hasFigure(table.firstRow + at));
  for (let row = table.firstRow + 1; row < grid.length; row++) {
    if (!isHeader(row)) continue;
    const isTitle = (above: number): boolean =>
      filledIn(grid[above]!).length < 2 || (hasFigures && !hasFigure(above));
    let end = row;
    while (end > Math.max(table.firstRow + 1, row - MOST_TITLE_ROWS) && isTitle(end - 1)) end--;
    const repeats = table.heads.length === 1 && rowKey(grid[row]!) === rowKey(own);
    // "Fruit count" over the same header starts a table of other figures.
    if (!repeats || unitInTitles(grid.slice(end, row).flat())) return end;
  }
  return grid.length;
}

/** The first column of each table that stands beside another. Each has the same heading for its dates. */
function startsAcross({ header, datesAcross }: Header): number[] {
  const first = header.findIndex((cell) => roleOfHeader(cell) === 'date');
  if (first < 0 || datesAcross) return [0];
  const lead = first - header.findIndex((cell) => !isBlank(cell));
  const name = textOf(header[first]);
  const others = header.flatMap((cell, column) =>
    column > first + 1 && textOf(cell) === name ? column - lead : [],
  );
  return [0, ...others];
}

export function findTables(sheet: Grid): Table[] {
  const tables: Table[] = [];
  const content = once(contentOf);
  let startRow = 0;
  do {
    const found = findHeader(sheet, startRow);
    const endRow = endOf(sheet, found, content);
    const starts = startsAcross(found);
    for (const [at, start] of starts.entries()) {
      const cut = (cells: Cell[]): Cell[] => cells.slice(start, starts[at + 1]);
      const grid =
        starts.length > 1
          ? sheet.slice(0, endRow).map((cells, row) => (row < startRow ? cells : cut(cells)))
          : sheet;
      const header = { ...found, header: cut(found.header), heads: found.heads.map(cut) };
      const lead = grid
        .slice(found.firstRow, found.firstRow + MOST_TITLE_ROWS)
        .map(filledIn)
        .find(({ length }) => length > 0);
      const datedByHeadings = lead?.length === 1 && content(lead[0]!) === 'date';
      tables.push({
        ...header,
        grid,
        startRow,
        endRow,
        datedByHeadings,
        samples: samplesOf(grid, header, endRow),
      });
    }
    startRow = endRow;
  } while (startRow < sheet.length);
  return tables;
}
