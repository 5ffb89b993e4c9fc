import { isBlank, once, textOf } from './cells';
import type { Column } from './columns';
import type { Table } from './find-header';
import { amountsOf, valueOf } from './number-cells';
import type { Cell, Grid } from './types';
import { isTotalLabel, namesCrop } from './vocabulary';

/** A cell's first number, read well enough to compare with a sum. */
export const plain = (cell: Cell | undefined): number => {
  const amount = amountsOf(cell)?.[0];
  return amount ? valueOf(amount, undefined) : 0;
};

/** A row's number and cells, and the crop that a line of its own above it names. */
export type BodyRow = [row: number, cells: Cell[], section?: string];

/** The rows below the header, less empty ones, titles, comments, repeated headers and totals. */
export function* bodyRows(grid: Grid, table: Table, columns: readonly Column[]): Generator<BodyRow> {
  const headerWords = (grid[table.headerRow] ?? []).map(textOf).join('|').toLowerCase();
  const labelColumns = columns.filter(
    ({ role, index }) =>
      role !== 'notes' && (index < 2 || ['date', 'variety', 'crop', 'plant'].includes(role ?? '')),
  );
  const figureColumns = columns.filter(
    ({ content, role }) =>
      content === 'number' && role !== 'date' && role !== 'heaviest' && role !== 'ignore',
  );
  const keyColumn = columns.find(({ role }) => role === (table.datesAcross ? 'variety' : 'date'));
  const labelsTotal = once(isTotalLabel);
  const numberIn = once(plain);
  const sums = figureColumns.map(() => ({ all: 0, sinceTotal: 0 }));
  let counted = 0;
  let section: string | undefined;

  for (let row = table.firstRow; row < grid.length; row++) {
    const cells = grid[row]!;
    const filled = cells.filter((cell) => !isBlank(cell));
    if (filled.length === 1 && namesCrop(filled[0])) section = textOf(filled[0]);
    if (filled.length === 0 || /^(?:#|\/\/|```)(?![a-z]+[!?]| ?\d)/i.test(textOf(cells[0]))) continue;
    if (
      filled.length === 1 &&
      columns.length > 1 &&
      !amountsOf(filled[0]) &&
      (keyColumn || isBlank(cells[columns.find(({ role }) => role === 'variety')?.index ?? -1]))
    )
      continue;
    if (
      textOf(cells[0]).toLowerCase() === headerWords.split('|', 1)[0] &&
      cells.map(textOf).join('|').toLowerCase() === headerWords
    )
      continue;
    const matchesSums = (): boolean => {
      const given = figureColumns.flatMap(({ index }, at) =>
        isBlank(cells[index]) ? [] : [{ value: numberIn(cells[index]), ...sums[at]! }],
      );
      const unnamed = labelColumns.every(({ index, content }) => content !== 'text' || isBlank(cells[index]));
      return (
        (counted > 1 || unnamed) &&
        given.length > 0 &&
        given.every(
          ({ value, all, sinceTotal }) =>
            Math.min(Math.abs(value - all), Math.abs(value - sinceTotal)) <= 0.051,
        )
      );
    };
    if (
      labelColumns.some(({ index }) => labelsTotal(cells[index])) ||
      (keyColumn && isBlank(cells[keyColumn.index]) && matchesSums())
    ) {
      for (const sum of sums) sum.sinceTotal = 0;
      continue;
    }
    counted++;
    figureColumns.forEach(({ index }, at) => {
      const value = numberIn(cells[index]) || 0;
      sums[at]!.all += value;
      sums[at]!.sinceTotal += value;
    });
    yield [row + 1, cells, section];
  }
}
