import { textOf } from './cells';
import type { Answers, Cell, Unit } from './types';

const UNIT_WORDS: [Unit, RegExp][] = [
  ['kg', /^(?:kgs?|kilos?|kilogram(?:me?)?s?|кг)$/],
  ['g', /^(?:g|gr|gms?|gram(?:me?)?s?|gramos|grammi|г|гр)$/],
  ['lb', /^(?:lbs?|pounds?|libras?)$/],
  ['oz', /^(?:ozs?|ounces?|onzas?)$/],
];

export function unitOfWord(word: string): Unit | undefined {
  return UNIT_WORDS.find(([, pattern]) => pattern.test(word))?.[0];
}

/** The different units that some words name. */
export function unitsIn(words: string): Unit[] {
  return [...new Set(words.split(' ').flatMap((word) => unitOfWord(word) ?? []))];
}

/** One number of a cell, as written, with its unit if it has one. "2 lb 3 oz" has two. */
export interface Amount {
  digits: string | number;
  unit?: Unit;
}

const AMOUNT =
  /^(-?(?:\d+ \d+\/\d+|\d+\/\d+|\d{1,3}(?:[ '’]\d{3})+(?:[.,]\d+)?|\d[\d.,]*(?:e[+-]?\d+)?|[.,]\d+)) ?(\p{L}*)\.?,? ?/u;

/** Null when the cell is not made of numbers and units. */
export function amountsOf(cell: Cell | undefined): Amount[] | null {
  if (typeof cell === 'number') return [{ digits: cell }];
  if (cell && /^\d+$/.test(cell)) return [{ digits: Number(cell) }];
  let rest = textOf(cell)
    .replace(/(\d)([¼-¾⅐-⅞])/, '$1 $2')
    .normalize('NFKC')
    .toLowerCase()
    .replace('⁄', '/')
    .replace('−', '-')
    .replace(/\s+/g, ' ')
    .replace(/(\d) ?# ?(?=\d)/, '$1 lb ')
    .replace(/([a-z]{2}\.?) ?(?:and|&|\+) ?(?=\d)/, '$1 ')
    .replace(/^['+]/, '');
  const amounts: Amount[] = [];
  while (rest && amounts.length < 2) {
    const [all, digits, word] = AMOUNT.exec(rest) ?? [];
    const unit = word ? unitOfWord(word) : amounts[0]?.unit === 'lb' ? 'oz' : undefined;
    if (!all || (word && !unit)) return null;
    amounts.push({ digits: digits!, unit });
    rest = rest.slice(all.length);
  }
  const [first, second] = amounts;
  const paired = !second || ['lb oz', 'kg g'].includes(`${first?.unit} ${second.unit}`);
  return first && !rest && paired ? amounts : null;
}

export type Mark = NonNullable<Answers['decimal']>;

/** "1,250" and "1.250" are a little over one, or a little over a thousand. */
export function isDoubtful({ digits }: Amount): boolean {
  return typeof digits === 'string' && /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
}

/** The decimal mark that a number proves by how it is written. */
function markProved(amount: Amount): Mark | undefined {
  const marks =
    typeof amount.digits === 'string' && !isDoubtful(amount) ? amount.digits.match(/[.,]/g) : null;
  if (!marks) return undefined;
  const last = marks[marks.length - 1];
  const groups = marks.length > 1 && marks[0] === last;
  return (last === ',') !== groups ? 'comma' : 'point';
}

/** The one decimal mark that a column proves, if there is one. */
export function decimalMark(amounts: Iterable<Amount>): Mark | undefined {
  const marks = new Set([...amounts].flatMap((amount) => markProved(amount) ?? []));
  return marks.size === 1 ? [...marks][0] : undefined;
}

/**
 * NaN when it is no number. Where the column doesn't settle a doubtful one, its unit does: grams and counts run to
 * thousands, while a thousand kilograms or pounds is no harvest. Ounces could be either, so the caller asks.
 */
export function valueOf(amount: Amount, columnMark: Mark | undefined, unit?: Unit): number {
  const { digits } = amount;
  if (typeof digits === 'number') return digits;
  const fraction = /^(?:(\d+) )?(\d+)\/([2348]|16)$/.exec(digits);
  if (fraction) return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  if (isDoubtful(amount) && !columnMark)
    return Number(digits.replace(/[.,]/, unit === undefined || unit === 'g' ? '' : '.'));
  const [group, point] = (markProved(amount) ?? columnMark) === 'comma' ? ['.', ','] : [',', '.'];
  const [whole = '', ...decimals] = digits.replace(/[ '’]/g, '').split(point);
  const grouped = whole.split(group);
  return grouped.slice(1).every((part) => part.length === 3)
    ? Number([grouped.join(''), ...decimals].join('.'))
    : NaN;
}
