import { foldName } from '../domain/names';
import { isBlank, once, textOf, wordsOf } from './cells';
import type { Entry } from './entries';
import type { Cell } from './types';
import { isCrop, isPlainTomato, isTomato, isTomatoType, namesCrop } from './vocabulary';

export const NO_CROP = 'No crop named';

/** A crop, or a variety's column. */
export interface Group {
  name: string;
  taken: boolean;
}

const firstWord = (name: Cell | undefined): string | undefined => wordsOf(name).split(' ')[0];

/** Tomatoes are taken where crops are named, and everything where they aren't. */
export function chooseGroups(
  entries: readonly Entry[],
  wide: boolean,
  only: string[] | undefined,
): { groups: Group[]; taken: Entry[] } {
  const fold = once((cell: Entry['cells']['crop']) => foldName(textOf(cell)));
  const wanted = only && new Set(only.map(foldName));
  const byCrop = entries.some(({ cells }) => !isBlank(cells.crop));
  const names = byCrop ? [] : [...new Set(entries.map(({ cells }) => cells.variety))];
  // Beside "Tomato - Roma", a name that begins with a crop is that crop, as "Lettuce mix" is.
  const cropsLead = names.map(firstWord).some(isPlainTomato);
  const readsAsCrop = (name: Cell | undefined): boolean =>
    namesCrop(name) || (cropsLead && isCrop(firstWord(name)));
  const hasOtherCrops = names.some((name) => readsAsCrop(name) && !isTomato(name));
  const namesAreCrops = names.some(isTomato) && (wide || hasOtherCrops);
  // Beside "Tomatoes" and "Beans", an unknown name is a crop. Beside "Cherry tomatoes", it may well be a variety.
  const allAreCrops = byCrop || (hasOtherCrops && names.some(isPlainTomato));
  const tomato = once(
    (name: string) =>
      isTomato(name) ||
      (allAreCrops ? (wide || !byCrop) && isTomatoType(name) : !namesAreCrops || !readsAsCrop(name)),
  );
  const groups = new Map<string, Group>();
  const taken = entries.flatMap((entry) => {
    const { crop, variety } = entry.cells;
    const name = byCrop ? textOf(crop) || NO_CROP : textOf(variety);
    const takes = wanted
      ? wanted.has(fold(name)) || wanted.has(fold(variety))
      : name === NO_CROP || tomato(name);
    if ((byCrop || wide || namesAreCrops) && !groups.get(fold(name))?.taken)
      groups.set(fold(name), { name, taken: takes });
    return !takes
      ? []
      : namesAreCrops
        ? { ...entry, cells: { ...entry.cells, crop: variety, variety: undefined } }
        : entry;
  });
  return { groups: [...groups.values()], taken };
}
