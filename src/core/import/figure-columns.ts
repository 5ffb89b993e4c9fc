import { wordsOf } from './cells';
import type { Column } from './columns';
import { amountsOf } from './number-cells';
import { roughly } from './totals';
import type { Answers } from './types';
import { isAside, isPlainMeasure, isPlainTomato, isTotalLabel } from './vocabulary';
import { UNIT_PAIRS } from './weight-cells';

const hasUnits = ({ sample }: Column): boolean => sample.some((cell) => amountsOf(cell)?.[0]?.unit);
const isWhole = ({ sample, unit }: Column): boolean =>
  sample.every((cell) => Number.isInteger(roughly(cell, unit)));

/** "Weight" beats "Total", which may be a running one, and that beats a part such as "Sold". */
const rankOf = ({ header }: Column): number => (isTotalLabel(header) ? 1 : isPlainMeasure(header) ? 0 : 2);

const isPair = (left: Column, right: Column | undefined): boolean =>
  left.index + 1 === right?.index &&
  isWhole(left) &&
  UNIT_PAIRS.some(({ big, small }) => left.unit === big && right.unit === small);

/** Leaves out all but the best of some columns. False when there is nothing to choose by. */
function keepBest(rivals: Column[]): boolean {
  const rank = Math.min(...rivals.map(rankOf));
  const ranked = rivals.filter((column) => rankOf(column) === rank);
  // Pounds with ounces to their right are the halves of one weight, whatever else they are called.
  const pairs = rivals.flatMap((left, at) =>
    isPair(left, rivals[at + 1]) ? [rivals.slice(at, at + 2)] : [],
  );
  const pair = pairs.filter((halves) => halves.some((half) => ranked.includes(half)));
  const best = pair.length === 1 ? pair[0]! : ranked;
  for (const column of rivals) if (!best.includes(column)) column.role = 'ignore';
  const clear = new Set(best.map(({ unit }) => unit)).size === best.length;
  if (!clear) for (const column of best) column.role = undefined;
  return clear;
}

/** Settles which columns of a harvest log hold its weight and its count. False when the grower has to say. */
export function settleFigures(
  columns: Column[],
  answered: NonNullable<Answers['columns']>,
  titleUnit: Answers['unit'],
): boolean {
  const has = (...roles: Column['role'][]): boolean => columns.some(({ role }) => roles.includes(role));
  const open = (...roles: Column['role'][]): Column[] =>
    columns.filter(
      ({ role, index, content }) => roles.includes(role) && !(index in answered) && content !== 'empty',
    );
  const unknown = open(undefined).filter(({ content }) => content === 'number');
  if (!has('weight')) {
    const quantities = open('quantity', 'fruit').filter(
      (column) =>
        hasUnits(column) ||
        // "Tomatoes" alone could be a count or a weight.
        (isPlainTomato(column.header) && unknown.length === 0) ||
        (/quantit|qty|menge|cantidad/.test(wordsOf(column.header)) &&
          unknown.length === 0 &&
          (has('unit') || titleUnit || !isWhole(column))),
    );
    const weights =
      quantities.length > 0
        ? quantities
        : unknown.length === 1
          ? unknown
          : unknown.filter((column) => column.header && hasUnits(column));
    // The unit is then asked for, unless the file gives it, so nothing is taken for a weight unseen.
    if (weights.length === 1) weights[0]!.role = 'weight';
  }
  if (![keepBest(open('weight')), keepBest(open('fruit', 'quantity'))].every(Boolean)) return false;
  return has('weight') || (has('fruit', 'quantity') && unknown.length === 0);
}

/** Where each variety has a column, a header is a name, even if it is "Purple Rain" or "Garden Peach". */
export function settleVarietyColumns(columns: Column[], answered: NonNullable<Answers['columns']>): void {
  for (const column of columns) {
    const isKey = ['date', 'year', 'month', 'day', 'notes'].includes(column.role ?? '');
    if (column.content === 'number' && !isKey && !(column.index in answered) && !column.isRowNumber)
      column.role = isAside(column.header) ? 'ignore' : undefined;
  }
}
