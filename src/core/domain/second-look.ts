/** A slipped digit is a factor of ten. Real fruit of one variety seldom strays by half of that. */
const WILD_FACTOR = 5;
/** With less history than this, an average says little. */
const LEAST_HARVESTS = 2;
/** Outside this range, in grams, one tomato of any variety is a surprise. */
const ANY_TOMATO = { min: 1, max: 1800 };

export interface OddWeight {
  eachG: number;
  usualG: number | null;
}

/** The weight of one fruit in this harvest, if it is wildly off for its variety. Otherwise null. */
export function oddFruitWeight(
  harvest: { fruitCount: number | null; totalWeightG: number | null },
  variety: { harvests: number; averageFruitG: number | null },
): OddWeight | null {
  if (!harvest.fruitCount || !harvest.totalWeightG) return null;
  const eachG = harvest.totalWeightG / harvest.fruitCount;
  const usualG = variety.harvests >= LEAST_HARVESTS ? variety.averageFruitG : null;
  const { min, max } =
    usualG === null ? ANY_TOMATO : { min: usualG / WILD_FACTOR, max: usualG * WILD_FACTOR };
  return eachG < min || eachG > max ? { eachG, usualG } : null;
}
