import { addDays, daysBetween, type IsoDate } from './dates';

/** The longest run of weeks that is filled in. One mistyped year must not draw a century of empty ones. */
const LONGEST_GAP_WEEKS = 53;

/** Every week from the first harvest to the last, with the empty ones as zero. */
export function everyWeek<Week extends { monday: IsoDate; grams: number | null }>(
  weeks: readonly Week[],
): { monday: IsoDate; grams: number | null }[] {
  return weeks.flatMap(({ monday, grams }, index) => {
    const next = weeks[index + 1]?.monday;
    const empty = next ? Math.min(LONGEST_GAP_WEEKS, daysBetween(monday, next) / 7 - 1) : 0;
    return [
      { monday, grams },
      ...Array.from({ length: empty }, (_, gap) => ({ monday: addDays(monday, 7 * (gap + 1)), grams: 0 })),
    ];
  });
}

/** The weight so far at each week, where week 1 is the one that the season starts in. */
export function cumulativeByWeek(
  startDate: IsoDate,
  weeks: readonly { monday: IsoDate; grams: number | null }[],
): { week: number; grams: number }[] {
  let sum = 0;
  return everyWeek(weeks).map(({ monday, grams }) => ({
    week: Math.ceil(daysBetween(startDate, monday) / 7) + 1,
    grams: (sum += grams ?? 0),
  }));
}
