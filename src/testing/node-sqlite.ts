import { DatabaseSync, type StatementSync } from 'node:sqlite';

import type { Sqlite } from '../core/store/database';

/** Real SQLite under Node, for tests, benchmarks and the command line. */
export function nodeSqlite(path: string = ':memory:'): Sqlite {
  const database = new DatabaseSync(path);
  const prepared = new Map<string, StatementSync>();
  return {
    async query(source, parameters) {
      // A pragma takes effect as it is prepared.
      const statement = prepared.get(source) ?? database.prepare(source);
      if (!source.startsWith('pragma')) prepared.set(source, statement);
      return statement.all(...parameters).map((row) => ({ ...row }));
    },
    close: async () => database.close(),
  };
}
