import { sortKey } from '../domain/names';
import type { Cell } from './types';

/** A cell's text, or empty when it says "not recorded". */
export function textOf(cell: Cell | undefined): string {
  const text = String(cell ?? '')
    .replace(/[\u200b\ufeff]/g, '')
    .trim();
  return /^(?:n\/?a|#n\/a|null|[-–—]+)$/i.test(text) ? '' : text;
}

export function isBlank(cell: Cell | undefined): boolean {
  return textOf(cell) === '';
}

/** Lower-case words without accents, digits or punctuation: "WeightG (total)" gives "weight g total". */
export function wordsOf(cell: Cell | undefined): string {
  return sortKey(textOf(cell).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/#/g, ' count ')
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
