import { type IsoDate, yearOf } from './dates';

const TEST_FROM_YEARS = 4;

interface Dated {
  yearPacked: number | null;
  acquiredDate: IsoDate | null;
}

/** The year that a lot's age counts from: when it was packed, or failing that when it was acquired. */
export function seedYear({ yearPacked, acquiredDate }: Dated): number | null {
  return yearPacked ?? (acquiredDate ? yearOf(acquiredDate) : null);
}

export function needsGerminationTest(lot: Dated, year: number): boolean {
  return year - (seedYear(lot) ?? year) >= TEST_FROM_YEARS;
}
