import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import type { WebDavLogin } from '../core/sync/webdav-login';

/** A real WebDAV server on loopback, over an empty folder. scripts/tasks.ts installs it and sets RCLONE. */
export async function startRclone(
  allowOrigin?: string,
): Promise<WebDavLogin & { root: string; stop(): Promise<void> }> {
  const root = mkdtempSync(join(tmpdir(), 'tomato-webdav-'));
  const login = { user: 'grower', password: 'süß & ripe' };
  const args = [
    'serve',
    'webdav',
    root,
    '--addr',
    '127.0.0.1:0',
    '--user',
    login.user,
    '--pass',
    login.password,
    '--dir-cache-time',
    '0s',
    '--config',
    '',
  ];
  const child = spawn(
    process.env.RCLONE ?? 'rclone',
    [...args, ...(allowOrigin ? ['--allow-origin', allowOrigin] : [])],
    { stdio: ['ignore', 'ignore', 'pipe'] },
  );
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stderr).on('line', (line) => {
      const address = /started on .*?(http:\/\/[\d.:]+\/)/.exec(line);
      if (address) resolve(address[1]!);
    });
    exited.then(() => reject(new Error('rclone stopped before it was serving')), reject);
  });
  return {
    ...login,
    url,
    root,
    async stop() {
      child.kill();
      await exited;
      rmSync(root, { recursive: true, force: true });
    },
  };
}
