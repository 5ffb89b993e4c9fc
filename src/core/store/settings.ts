import type { Db } from './database';

/** One of this device's own values, or undefined when it was never set. */
export async function readSetting<Value>(db: Db, key: string): Promise<Value | undefined> {
  const row = await db.selectFrom('setting').select('value').where('key', '=', key).executeTakeFirst();
  return row && (JSON.parse(row.value) as Value);
}

/** Writing undefined removes the setting. */
export async function writeSetting(db: Db, key: string, value: unknown): Promise<void> {
  if (value === undefined) await db.deleteFrom('setting').where('key', '=', key).execute();
  else
    await db
      .replaceInto('setting')
      .values({ key, value: JSON.stringify(value) })
      .execute();
}
