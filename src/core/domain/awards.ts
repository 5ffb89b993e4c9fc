import type { AWARDS } from './vocabulary';

export type Award = (typeof AWARDS)[number];

export const AWARD_NAMES: Record<Award, string> = {
  bestTasting: 'Best Tasting',
  mostProlific: 'Most Prolific',
  heaviestFruit: 'Heaviest Fruit',
  earliest: 'Earliest',
  mostBeautiful: 'Most Beautiful',
  bestNewcomer: 'Best Newcomer',
  growAgain: 'Grow Again',
};
