import type { BodyRow } from './body-rows';
import { isBlank } from './cells';
import type { Column } from './columns';
import { agree, roughly } from './totals';
import type { Cell, Unit } from './types';

/** A cell of a weight. Cells of one `column` share their decimal mark. */
export interface WeightCell {
  cell: Cell;
  column: number;
  unit: Unit | undefined;
}

export const UNIT_PAIRS = [
  { big: 'lb', small: 'oz', ratio: 16 },
  { big: 'kg', small: 'g', ratio: 1000 },
] as const;

/** Whether one column repeats the other in its own unit, rather than holding the rest of the weight. */
function repeats(big: Column, small: Column, ratio: number, rows: readonly BodyRow[]): boolean {
  const both = rows
    .slice(0, 500)
    .map(([, cells]) => [roughly(cells[big.index], big.unit), roughly(cells[small.index]) / ratio] as const)
    .filter(([whole, part]) => whole > 0 && part > 0);
  const alike = both.filter(
    ([whole, part]) =>
      !Number.isInteger(whole) || agree(whole, part) || (part >= 1 && Math.round(part) === whole),
  );
  return alike.length * 2 > both.length;
}

/** The columns that add up to a weight, and then those to turn to when they are empty. */
function choices(columns: readonly Column[], rows: readonly BodyRow[]): Column[][] {
  const inUnit = (unit: Unit | undefined): Column[] => columns.filter((column) => column.unit === unit);
  const each = [...new Set(columns.map(({ unit }) => unit))].map(inUnit);
  for (const { big, small, ratio } of UNIT_PAIRS) {
    const [bigs, smalls] = [inUnit(big), inUnit(small)];
    if (!bigs[0] || !smalls[0]) continue;
    // Of a weight given twice, the smaller unit loses less to rounding.
    return [repeats(bigs[0], smalls[0], ratio, rows) ? smalls : [...bigs, ...smalls], ...each];
  }
  return each;
}

/** With `shared`, all the columns have one decimal mark. */
export function weightReader(
  columns: readonly Column[],
  rows: readonly BodyRow[],
  shared: boolean,
): (cells: Cell[]) => WeightCell[] {
  const ordered = choices(columns, rows);
  return (cells) => {
    for (const choice of ordered) {
      const filled = choice.filter(({ index }) => !isBlank(cells[index]));
      if (filled.length > 0)
        return filled.map(({ index, unit }) => ({ cell: cells[index]!, column: shared ? -1 : index, unit }));
    }
    return [];
  };
}
