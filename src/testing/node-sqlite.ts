import { DatabaseSync } from 'node:sqlite';

import type { Sqlite } from '../core/store/database';

/** Real SQLite under Node, for tests, benchmarks and the command line. */
export function nodeSqlite(path: string = ':memory:'): Sqlite {
  const database = new DatabaseSync(path);
  return {
    query: async (statement, parameters) =>
      database
        .prepare(statement)
        .all(...parameters)
        .map((row) => ({ ...row })),
    close: async () => database.close(),
  };
}
