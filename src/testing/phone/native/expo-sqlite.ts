import { nodeSqlite } from '../../node-sqlite';

const mockDatabases = new Map();

/** The phone's database of this name: real SQLite, which outlives the app until the test ends. */
export function phoneDatabase(name = 'journal.db') {
  if (!mockDatabases.has(name)) mockDatabases.set(name, nodeSqlite());
  return mockDatabases.get(name);
}
const mockOpen = phoneDatabase;

afterEach(() => mockDatabases.clear());

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(name) {
    const sqlite = mockOpen(name);
    return {
      prepareAsync: async (source) => ({
        async executeAsync(parameters) {
          const rows = await sqlite.query(source, parameters);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => {},
      }),
      closeAsync: async () => {},
    };
  },
}));
