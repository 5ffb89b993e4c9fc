import type { CloudFolder } from '@/core/sync/cloud-folder';

/** Only iOS has iCloud. */
export function iCloudFolder(): CloudFolder | null {
  return null;
}
