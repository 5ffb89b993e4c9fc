import { sortKey } from '../domain/names';
import type { Cell } from './types';

/** A cell's text, or empty when it says "not recorded". */
export function textOf(cell: Cell | undefined): string {
  if (typeof cell !== 'string') return String(cell ?? '');
  // Most cells need nothing done, and each is looked at many times.
  if (cell === '' || /^[0-9A-MO-Za-mo-z][ -~]*[!-~]$|^\d$/.test(cell)) return cell;
  const text = cell.replace(/[\u200b\ufeff]/g, '').trim();
  return /^(?:n\/?a|#n\/a|nan|null|[-–—]+)$/i.test(text) ? '' : text;
}

export function isBlank(cell: Cell | undefined): boolean {
  return textOf(cell) === '';
}

export const filledIn = (cells: readonly Cell[]): Cell[] => cells.filter((cell) => !isBlank(cell));

/** Whether a cell stands for the one above it. */
export const isDitto = (cell: Cell | undefined): boolean =>
  /^(?:-?["“”„〃]{1,2}-?|''|’’|ditto|same as above)$/i.test(textOf(cell));

/** The same for two rows that say the same. */
export const rowKey = (cells: readonly Cell[]): string =>
  cells
    .map(textOf)
    .join('|')
    .toLowerCase()
    .replace(/(?<!\|)\|+$/, '');

/** A row's cells, with each gap taking the cell to its left, as merged cells read. */
export function spread(cells: readonly Cell[], width: number): string[] {
  let last = '';
  return Array.from({ length: width }, (_, index) => (last = textOf(cells[index]) || last));
}

/** Lower-case words without accents, digits or punctuation: "WeightG (total)" gives "weight g total". */
export function wordsOf(cell: Cell | undefined): string {
  return sortKey(textOf(cell).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/#(?! ?\d)/g, ' count ')
    .replace(/[$€£]/g, ' price ')
    .replace(/[^\p{L}]+/gu, ' ')
    .trim();
}

/** Works each distinct value out once. A long column holds few of them. */
export function once<Key, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    if (!known.has(key)) known.set(key, work(key));
    return known.get(key)!;
  };
}
