import type { Db } from '../store/database';
import { type Scope, type Totals, totals } from './figures';
import { harvestLog, heaviestTomatoes, type LoggedHarvest } from './harvests';
import { type VarietyName, varietyNames } from './variety-names';

type View = 'log' | 'heaviest';

/** The totals with the start of the log, or with the leaderboard. */
export async function yields(
  db: Db,
  scope: Scope,
  view: View,
  logLimit: number,
): Promise<{ view: View; totals: Totals; harvests: LoggedHarvest[]; varieties: VarietyName[] }> {
  return {
    view,
    totals: await totals(db, scope),
    harvests: await (view === 'log' ? harvestLog(db, scope, logLimit) : heaviestTomatoes(db, scope)),
    varieties: await varietyNames(db, scope.seasonId),
  };
}
