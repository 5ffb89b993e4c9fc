import { openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite } from '@/core/store/database';

import { claimStorage } from './claim-storage';

export async function openSqlite(name: string): Promise<Sqlite> {
  await claimStorage();
  const database = await openDatabaseAsync(name);
  return {
    async query(source, parameters) {
      const statement = await database.prepareAsync(source);
      try {
        return await (await statement.executeAsync([...parameters])).getAllAsync();
      } finally {
        // Finalizing a failed statement fails again, with a message that would hide the cause.
        await statement.finalizeAsync().catch(() => {});
      }
    },
    close: () => database.closeAsync(),
  };
}
