import { type BodyRow, bodyRows, plain } from './body-rows';
import { isBlank, textOf } from './cells';
import type { Column } from './columns';
import { writtenDate } from './date-cells';
import type { Table } from './find-header';
import { amountsOf, valueOf } from './number-cells';
import type { Cell, Grid, Role, Unit } from './types';
import { isTotalLabel } from './vocabulary';

/** A cell of a weight. Cells of one `column` share their decimal mark. */
export interface WeightCell {
  cell: Cell;
  column: number;
  unit: Unit | undefined;
}

/** One record as it stands in the sheet, whatever the sheet's shape. */
export interface Entry {
  row: number;
  /** Where its date is in the sheet's list of date cells. */
  dateIndex: number;
  cells: Partial<Record<Role, Cell>>;
  /** To be added up: pounds and ounces are two. */
  weights: WeightCell[];
}

export interface Entries {
  entries: Entry[];
  dateCells: Cell[];
}

export function cellsByRole(cells: Cell[], columns: readonly Column[]): Entry['cells'] {
  const byRole: Entry['cells'] = {};
  for (const { role, index } of columns) {
    const cell = cells[index];
    if (!role || cell === undefined || isBlank(cell)) continue;
    byRole[role] = role === 'notes' && byRole.notes ? `${byRole.notes}. ${cell}` : (byRole[role] ?? cell);
  }
  return byRole;
}

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** The date of a row, put together if its year, or its month and day, have columns of their own. */
export function dateCell({ date, year, month, day }: Entry['cells']): Cell {
  const own = date ?? (month && day ? `${day} ${MONTH_NAMES[Number(month) - 1] ?? month}` : '');
  const written = year !== undefined && /^\d{4}$/.test(textOf(year)) ? writtenDate(own, true) : null;
  if (written?.year !== null) return own;
  return written.open ? `${written.month}/${written.day}/${year}` : `${own} ${year}`;
}

/** Pounds and ounces, or kilograms and grams, add up, unless one column only repeats the other in its own unit. */
function addUp(columns: readonly Column[], rows: readonly BodyRow[]): boolean {
  const [big, small] = [...columns].sort(
    (a, b) => Number(b.unit === 'lb' || b.unit === 'kg') - Number(a.unit === 'lb' || a.unit === 'kg'),
  );
  const ratio = { 'lb oz': 16, 'kg g': 1000 }[`${big?.unit} ${small?.unit}` as string];
  if (!big || !small || !ratio) return false;
  const both = rows
    .slice(0, 500)
    .map(([, cells]) => [cells[big.index], cells[small.index]] as const)
    .filter(([, part]) => plain(part) > 0);
  const inBig = (cell: Cell | undefined): number =>
    valueOf(amountsOf(cell)?.[0] ?? { digits: 0 }, undefined, big.unit);
  return !both.every(
    ([whole, part]) => inBig(whole) > 0 && Math.abs(inBig(whole) - plain(part) / ratio) <= 0.051,
  );
}

export function weightReader(
  all: readonly Column[],
  rows: readonly BodyRow[],
  shared: boolean,
): (cells: Cell[]) => WeightCell[] {
  // A "total" beside other weights is a sum or a conversion of them.
  const parts = all.filter(({ header }) => !isTotalLabel(header));
  const units = (parts.length > 0 ? parts : all).filter(
    (column, at, list) => list.findIndex(({ unit }) => unit === column.unit) === at,
  );
  const pair = units.filter(({ unit }) => unit === 'lb' || unit === 'oz');
  const summed = [pair, units].find((columns) => columns.length === 2 && addUp(columns, rows));
  const cellsIn = (columns: readonly Column[], cells: Cell[]): WeightCell[] =>
    columns.flatMap(({ index, unit }) =>
      isBlank(cells[index]) ? [] : { cell: cells[index]!, column: shared ? -1 : index, unit },
    );
  return (cells) => {
    const added = summed ? cellsIn(summed, cells) : [];
    return added.length > 0 ? added : cellsIn(units, cells).slice(0, 1);
  };
}

/** One row for each record. */
export function listEntries(grid: Grid, table: Table, columns: readonly Column[]): Entries {
  const rows = [...bodyRows(grid, table, columns)];
  const weightsOf = weightReader(
    columns.filter(({ role }) => role === 'weight'),
    rows,
    false,
  );
  const entries = rows.map(([row, cells, section], dateIndex) => ({
    row,
    dateIndex,
    cells: { crop: section, ...cellsByRole(cells, columns) },
    weights: weightsOf(cells),
  }));
  return { entries, dateCells: entries.map(({ cells }) => dateCell(cells)) };
}
