import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const SHARED = resolve('../shared');

/** Why tests on public data can't run here, or false when they can. In CI they never skip, so they fail. */
export const sharedDataMissing: string | false =
  !existsSync(SHARED) &&
  process.env.CI !== 'true' &&
  'the folder of public data, ../shared, is not beside this checkout';

export function sharedPath(path: string): string {
  return resolve(SHARED, path);
}
