import type { Db } from '../store/database';
import { readSetting, writeSetting } from '../store/settings';

export interface BackupTimes {
  madeAt?: number;
  syncedAt?: number;
  /** When the grower last put the reminder off. */
  snoozedAt?: number;
}

export async function backupTimes(db: Db): Promise<BackupTimes> {
  return (await readSetting<BackupTimes>(db, 'backup')) ?? {};
}

export async function noteBackupTime(db: Db, times: BackupTimes): Promise<void> {
  await writeSetting(db, 'backup', { ...(await backupTimes(db)), ...times });
}
