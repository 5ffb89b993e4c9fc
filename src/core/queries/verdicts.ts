import type { Db } from '../store/database';
import type { Shown } from '../store/schema';

export type Verdict = Shown<'verdict'>;

export async function verdictOf(db: Db, varietyId: string): Promise<Verdict | null> {
  return (
    (await db.selectFrom('verdict').selectAll().where('varietyId', '=', varietyId).executeTakeFirst()) ?? null
  );
}
