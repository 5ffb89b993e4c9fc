import { addDays, daysBetween, type IsoDate } from './dates';

const FREE_DAYS = 365;

/** Only a reset clock gives an earlier first use. */
export const EARLIEST_FIRST_USE: IsoDate = '2020-01-01';

export interface Entitlement {
  /** Null until the grower first adds something. */
  firstUseDate: IsoDate | null;
  subscribedUntil: IsoDate | null;
}

/** The first day on which the free year is over. */
function freeYearEnd(firstUseDate: IsoDate): IsoDate {
  return addDays(firstUseDate, FREE_DAYS);
}

export function isSubscribed({ subscribedUntil }: Entitlement, today: IsoDate): boolean {
  return subscribedUntil !== null && today <= subscribedUntil;
}

export function canAdd(entitlement: Entitlement, today: IsoDate): boolean {
  const { firstUseDate } = entitlement;
  return firstUseDate === null || today < freeYearEnd(firstUseDate) || isSubscribed(entitlement, today);
}

export function freeDaysLeft({ firstUseDate }: Entitlement, today: IsoDate): number {
  return firstUseDate === null ? FREE_DAYS : Math.max(0, daysBetween(today, freeYearEnd(firstUseDate)));
}
