import { bodyRows } from './body-rows';
import { isBlank, textOf, wordsOf } from './cells';
import type { Column } from './columns';
import { writtenDate } from './date-cells';
import { cellsByRole, dateCell, type Entries, type Entry, weightReader } from './entries';
import { isSerialDate, type Table } from './find-header';
import { amountsOf, unitsIn } from './number-cells';
import type { Cell, Grid } from './types';
import { isCrop, isTotalLabel, nameInHeader, roleOfHeader } from './vocabulary';

const isNothing = (cell: Cell | undefined): boolean => isBlank(cell) || /^0+(?:[.,]0*)?$/.test(textOf(cell));

/** A row's cells, with each gap taking the cell to its left, as merged cells read. */
function spread(cells: Cell[] | undefined, width: number): string[] {
  let last = '';
  return Array.from({ length: width }, (_, index) => (last = textOf(cells?.[index]) || last));
}

/** Dates down the side, and a column or a few for each variety, perhaps under the names of crops. */
export function downEntries(grid: Grid, table: Table, columns: readonly Column[]): Entries {
  const rows = [...bodyRows(grid, table, columns)];
  const keys = columns
    .filter(({ role }) => role && ['date', 'year', 'month', 'day', 'notes', 'unit', 'region'].includes(role))
    .filter(({ role, content }) => role !== 'region' || content === 'text');
  const figures = columns.filter(
    (column) =>
      !keys.includes(column) && column.role !== 'ignore' && column.sample.some((cell) => amountsOf(cell)),
  );
  const namesAbove = figures.every(({ header }) => !nameInHeader(header));
  const names = spread(
    namesAbove
      ? grid[table.headerRow - 1]
      : table.header.map((cell) => nameInHeader(cell) || (isTotalLabel(cell) ? cell : '')),
    columns.length,
  );
  const groupRow = grid[table.headerRow - (namesAbove ? 2 : 1)];
  const crops = groupRow?.some((cell, index) => index >= (figures[0]?.index ?? 0) && isCrop(cell))
    ? spread(groupRow, columns.length)
    : [];

  const series = new Map<string, { variety: string; crop?: string; weights: Column[]; fruit?: Column }>();
  for (const column of figures) {
    const [variety = '', crop] = [names[column.index], crops[column.index]];
    if (isTotalLabel(variety) || isTotalLabel(crop) || isTotalLabel(column.header)) continue;
    const measure = roleOfHeader(column.header.slice(nameInHeader(column.header).length));
    const counts = measure === 'fruit' || measure === 'quantity';
    // Two columns of one name and unit are two plants.
    let key = `${crop}|${variety}`;
    while (
      counts ? series.get(key)?.fruit : series.get(key)?.weights.some(({ unit }) => unit === column.unit)
    )
      key += '+';
    const one = series.get(key) ?? { variety, crop, weights: [] };
    if (counts) one.fruit = column;
    else one.weights.push({ ...column, unit: column.unit ?? unitsIn(wordsOf(crop))[0] });
    series.set(key, one);
  }
  const readers = [...series.values()].map((one) => ({
    ...one,
    weightsOf: weightReader(one.weights, rows, true),
  }));
  const shared = rows.map(([, cells]) => cellsByRole(cells, keys));
  const entries = rows.flatMap(([row, cells], dateIndex) =>
    readers.flatMap(({ variety, crop, fruit, weightsOf }): Entry[] => {
      const weights = weightsOf(cells).filter(({ cell }) => !isNothing(cell));
      const count = fruit && !isNothing(cells[fruit.index]) ? cells[fruit.index] : undefined;
      return weights.length > 0 || count !== undefined
        ? [
            {
              row,
              dateIndex,
              weights,
              cells: { ...shared[dateIndex], variety, crop: crop && nameInHeader(crop), fruit: count },
            },
          ]
        : [];
    }),
  );
  return { entries, dateCells: shared.map(dateCell) };
}

/** A row for each variety, and a column for each date. */
export function acrossEntries(grid: Grid, table: Table, columns: readonly Column[]): Entries {
  const dated = columns.filter(
    ({ header, role }) => role !== 'ignore' && (writtenDate(header) || isSerialDate(header)),
  );
  const keys = columns.filter(
    (column) => !dated.includes(column) && column.content !== 'number' && column.role !== 'notes',
  );
  let crop: Cell | undefined;
  const entries = [...bodyRows(grid, table, columns)].flatMap(([row, cells, section]) => {
    const { variety, ...shared } = cellsByRole(cells, keys);
    // A crop is often named once, beside or above its first variety.
    crop = shared.crop ?? section ?? crop;
    const unit = unitsIn(wordsOf(textOf(variety).slice(nameInHeader(variety).length)))[0];
    return dated.flatMap(({ index }, dateIndex): Entry[] =>
      isNothing(cells[index])
        ? []
        : [
            {
              row,
              dateIndex,
              cells: { ...shared, crop, variety: unit ? nameInHeader(variety) : variety },
              weights: [{ cell: cells[index]!, column: -1, unit }],
            },
          ],
    );
  });
  return { entries, dateCells: dated.map(({ header }) => header) };
}
