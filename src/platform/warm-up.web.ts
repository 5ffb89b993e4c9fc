import { openSqlite } from './database';

// Starting SQLite's worker and compiling it is the longest wait of a launch, so it begins before the first render.
// Whatever goes wrong here goes wrong again, and is explained, when the journal is opened.
openSqlite(':memory:')
  .then((sqlite) => sqlite.close())
  .catch(() => {});
