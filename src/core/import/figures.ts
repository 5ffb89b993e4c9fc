import { groupBy } from '../domain/lists';
import { refuse } from '../domain/refusal';
import { GRAMS_PER } from '../domain/weight';
import { once, textOf } from './cells';
import type { Entry } from './entries';
import { amountsOf, decimalMark, isDoubtful, type Mark, valueOf } from './number-cells';
import type { Answers, Cell, Question, Unit } from './types';
import { measureOf } from './vocabulary';
import type { WeightCell } from './weight-cells';

const HEAVIEST_COLUMN = -2;

/** A whole number, with or without a word for what it counts. Throws `Refused`. */
export function countIn(cell: Cell | undefined): number | null {
  if (cell === undefined) return null;
  const [amount] =
    amountsOf(
      typeof cell === 'number'
        ? cell
        : cell.replace(/\s*(?:x|fruits?|pcs|tomato(?:es)?|plants?|seeds?|packe?t?s?|pkts?)\s*$/i, ''),
    ) ?? [];
  const value = amount && !amount.unit ? valueOf(amount, undefined) : NaN;
  return Number.isNaN(value) ? refuse(`“${textOf(cell)}” is not a number`) : value;
}

export interface Figures {
  questions: Question[];
  /** What was settled for the figures that don't say so themselves. */
  unit?: Answers['unit'];
  decimal?: Mark;
  /** Throws `Refused` for a cell that can't be read. */
  of(entry: Entry): { fruitCount: number | null; totalWeightG: number | null; heaviestFruitG: number | null };
}

/** Settles the unit and the decimal mark of each column of weights from all of its cells. */
export function readFigures(
  entries: readonly Entry[],
  answers: Answers,
  hints: { titleUnit?: Answers['unit']; heaviestUnit?: Unit },
): Figures {
  const parse = once(amountsOf);
  // "5 lb bag" names a unit, but not the figure's.
  const stated = once(
    (cell: Cell): Answers['unit'] | 'unknown' => (!/\d/.test(textOf(cell)) && measureOf(cell)) || 'unknown',
  );
  const heaviestOf = ({ cells }: Entry): WeightCell[] =>
    cells.heaviest === undefined
      ? []
      : [{ cell: cells.heaviest, column: HEAVIEST_COLUMN, unit: hints.heaviestUnit }];

  const weighed = entries.filter(({ weights }) => weights.length > 0);
  const rowUnits = weighed.flatMap(({ cells }) =>
    cells.unit === undefined ? [] : (stated(cells.unit) ?? []),
  );
  const [commonUnit] = rowUnits;
  const servesAll =
    commonUnit !== 'unknown' &&
    rowUnits.length * 2 > weighed.length &&
    rowUnits.every((unit) => unit === commonUnit);
  const fallback =
    answers.unit ?? (servesAll ? commonUnit : rowUnits.length === 0 ? hints.titleUnit : undefined);
  const unitFor = (weight: WeightCell, { cells, weights }: Entry): Answers['unit'] | 'unknown' => {
    if (weight.column === HEAVIEST_COLUMN && weight.unit) return weight.unit;
    if (cells.unit !== undefined && weights.length < 2) return stated(cells.unit);
    return weight.unit ?? (weights.length === 1 ? weights[0]!.unit : undefined) ?? fallback;
  };

  const all = entries.flatMap((entry) =>
    [...entry.weights, ...heaviestOf(entry)].map((weight) => ({ weight, entry })),
  );
  const amountsIn = (cells: typeof all): ReturnType<typeof amountsOf> & object =>
    [...new Set(cells.map(({ weight }) => weight.cell))].flatMap((cell) => parse(cell) ?? []);
  const marks = new Map(
    [...groupBy(all, ({ weight }) => weight.column)].map(([column, cells]) => [
      column,
      answers.decimal ?? decimalMark(amountsIn(cells)),
    ]),
  );
  const sheetMark = decimalMark(amountsIn(all));
  const markInUnit = once((unit: Unit) =>
    decimalMark(
      amountsIn(
        all.filter(({ weight, entry }) => (parse(weight.cell)?.[0]?.unit ?? unitFor(weight, entry)) === unit),
      ),
    ),
  );

  const questions: Question[] = [];
  const bare = all.find(
    ({ weight, entry }) => parse(weight.cell)?.some((amount) => !amount.unit) && !unitFor(weight, entry),
  );
  if (bare)
    questions.push({
      option: 'unit',
      message: `Which unit is “${textOf(bare.weight.cell)}” in, in row ${bare.entry.row}?`,
    });
  const doubt = all.find(
    ({ weight, entry }) =>
      parse(weight.cell)?.some(
        (amount) => isDoubtful(amount) && (amount.unit ?? unitFor(weight, entry)) === 'oz',
      ) && !(marks.get(weight.column) ?? sheetMark),
  );
  if (doubt)
    questions.push({
      option: 'decimal',
      message: `Is the decimal mark a point or a comma, as in “${textOf(doubt.weight.cell)}” in row ${doubt.entry.row}?`,
    });

  function markFor({ column, unit: ofColumn }: WeightCell, unit: Unit): Mark | undefined {
    // Among other units, "0,5 kg" doesn't make "1,250 g" a gram and a quarter.
    if (unit === 'g' && (ofColumn ?? fallback) !== 'g') return answers.decimal ?? markInUnit(unit);
    return marks.get(column) ?? (unit === 'oz' ? sheetMark : undefined);
  }

  function grams(weights: WeightCell[], entry: Entry): number | null {
    let total: number | null = null;
    for (const weight of weights) {
      for (const amount of parse(weight.cell) ?? [{ digits: NaN, unit: 'g' as const }]) {
        const unit = amount.unit ?? unitFor(weight, entry);
        if (!unit || unit === 'unknown' || unit === 'count')
          refuse(`“${textOf(entry.cells.unit ?? weight.cell)}” names no unit of weight`);
        const value = valueOf(amount, markFor(weight, unit), unit);
        if (Number.isNaN(value)) refuse(`“${textOf(weight.cell)}” is not a weight`);
        if (value < 0) refuse(`“${textOf(weight.cell)}” is less than zero`);
        total = (total ?? 0) + value * GRAMS_PER[unit];
      }
    }
    return total;
  }

  return {
    questions,
    unit: all.some(
      ({ weight, entry }) =>
        !weight.unit && entry.cells.unit === undefined && parse(weight.cell)?.[0]?.unit === undefined,
    )
      ? fallback
      : undefined,
    decimal: amountsIn(all).some(isDoubtful) ? (answers.decimal ?? sheetMark) : undefined,
    of(entry) {
      const [first] = entry.weights;
      const counts = first && !parse(first.cell)?.[0]?.unit && unitFor(first, entry) === 'count';
      return {
        fruitCount: countIn(entry.cells.fruit ?? entry.cells.quantity ?? (counts ? first.cell : undefined)),
        totalWeightG: counts ? null : grams(entry.weights, entry),
        heaviestFruitG: grams(heaviestOf(entry), entry) || null,
      };
    },
  };
}
