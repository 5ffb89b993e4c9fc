import { foldName } from '../domain/names';
import { isBlank, once, textOf } from './cells';
import type { Entry } from './entries';
import { isPlainTomato, isTomato, isTomatoType, namesCrop } from './vocabulary';

export const NO_CROP = 'No crop named';

/** A crop, or a variety's column. */
export interface Group {
  name: string;
  taken: boolean;
}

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
  const hasOtherCrops = names.some((name) => namesCrop(name) && !isTomato(name));
  const namesAreCrops = names.some(isTomato) && (wide || hasOtherCrops);
  // Beside "Tomatoes" and "Beans", an unknown name is a crop. Beside "Cherry tomatoes", it may well be a variety.
  const allAreCrops = byCrop || (hasOtherCrops && names.some(isPlainTomato));
  const tomato = once(
    (name: string) =>
      isTomato(name) ||
      (allAreCrops ? (wide || !byCrop) && isTomatoType(name) : !namesAreCrops || !namesCrop(name)),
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
