import { spawnSync } from 'node:child_process';

import { fail } from './programs.mjs';

/** Runs a program to its end, and stops the task if it fails. `quiet` keeps standard output free for a result. */
export function exec(
  program: string,
  args: string[],
  options: { quiet?: boolean; env?: Record<string, string> } = {},
): void {
  const { status, error } = spawnSync(program, args, {
    stdio: ['ignore', options.quiet ? 2 : 1, 2],
    env: { ...process.env, ...options.env },
  });
  if (error) fail(`${program} could not be started: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}
