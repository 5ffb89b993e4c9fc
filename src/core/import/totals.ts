import { isBlank, once } from './cells';
import type { Column } from './columns';
import { amountsOf, valueOf } from './number-cells';
import type { Cell, Unit } from './types';

/** A cell's first number, read well enough to compare with a sum. */
export function roughly(cell: Cell | undefined, unit?: Unit): number {
  const amount = amountsOf(cell)?.[0];
  return (amount && valueOf(amount, undefined, unit)) || 0;
}

/** Equal but for rounding to one decimal. */
export const agree = (a: number, b: number): boolean => Math.abs(a - b) <= 0.051;

/** The running sums of some columns, by which a row of totals with no label is known. */
export class Sums {
  rows = 0;
  private readonly sums: number[];
  private readonly numberIn = once(roughly);

  constructor(private readonly columns: readonly Column[]) {
    this.sums = columns.map(() => 0);
  }

  add(cells: Cell[]): void {
    this.rows++;
    this.columns.forEach(({ index }, at) => (this.sums[at]! += this.numberIn(cells[index])));
  }

  clear(): void {
    this.rows = 0;
    this.sums.fill(0);
  }

  /** How many of a row's figures are these sums. None, if any is something else. */
  matches(cells: Cell[]): number {
    const given = this.columns.flatMap(({ index }, at) =>
      isBlank(cells[index]) ? [] : [[this.numberIn(cells[index]), this.sums[at]!] as const],
    );
    return given.every(([value, sum]) => agree(value, sum)) ? given.filter(([, sum]) => sum > 0).length : 0;
  }

  /** How many columns have a sum. */
  get width(): number {
    return this.sums.filter((sum) => sum > 0).length;
  }
}

/** Whether a column is the sum of some others in every row, with enough rows to rule out chance. */
export function sumsUp(column: Column, others: readonly Column[], rows: readonly Cell[][]): boolean {
  let proofs = 0;
  for (const cells of rows) {
    const parts = others.map(({ index }) => roughly(cells[index])).filter((value) => value > 0);
    if (
      !agree(
        roughly(cells[column.index]),
        parts.reduce((sum, part) => sum + part, 0),
      )
    )
      return false;
    if (parts.length > 1) proofs++;
  }
  return proofs > (column.header ? 2 : 0);
}
