import { sql } from 'kysely';

import { type Db, runAll } from './database';
import { PLANT_TOTAL_TABLE } from './plant-totals';
import { columnsOf, refreshReadModel } from './read-model';
import { allRows, linksOf } from './records';
import { readSetting, writeSetting } from './settings';
import { tables } from './tables';
import { resolveTombstones } from './tombstones';

/** Raise this when a column keeps its name but is worked out differently. Other changes are noticed by themselves. */
const READ_MODEL_REVISION = 1;

function definitions(): string[] {
  return [
    'create table alias (id primary key, canonicalId) without rowid',
    PLANT_TOTAL_TABLE,
    ...[...tables].flatMap(([name, table]) => [
      `create table "${name}" (${columnsOf(table)
        .map((column) => `"${column}"`)
        .join(', ')}, primary key (id))`,
      ...(table.indexes ?? []).map((index, at) => {
        const [columns, rows] = index.split(' where ');
        return `create index ${name}_${at} on "${name}" (${columns})${rows ? ` where ${rows}` : ''}`;
      }),
    ]),
  ];
}

/** Rows of a table that was unknown when they arrived have no parent yet. */
async function relink(db: Db): Promise<void> {
  for await (const page of allRows(db)) {
    const links = JSON.stringify(page.map((row) => [row.id, row.table, linksOf(row).parentId]));
    await sql`update record set parentId = link.value ->> 2 from json_each(${links}) link
      where record.id = link.value ->> 0 and tbl = link.value ->> 1 and parentId is not link.value ->> 2`.execute(
      db,
    );
  }
}

/** Builds the read model from the records when it was made for other tables, so a new field needs no migration. */
export async function ensureReadModel(db: Db): Promise<void> {
  const statements = definitions();
  const shape = [READ_MODEL_REVISION, ...statements].join(';');
  if ((await readSetting<string>(db, 'readModel')) === shape) return;
  await db.transaction().execute(async (trx) => {
    const drops = ['alias', 'plantTotal', ...tables.keys()].map((name) => `drop table if exists "${name}"`);
    await runAll(trx, [...drops, ...statements]);
    await relink(trx);
    await resolveTombstones(trx);
    for await (const page of allRows(trx)) await refreshReadModel(trx, page);
    await writeSetting(trx, 'readModel', shape);
  });
}
