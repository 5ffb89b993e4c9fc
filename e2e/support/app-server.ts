import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export interface AppServer {
  url: string;
  dataDir: string;
  pid: number;
  stop(): Promise<void>;
}

/** Runs the real server, with the production web build, on a free port. */
export async function startAppServer(env: Record<string, string> = {}, build = 'dist'): Promise<AppServer> {
  const dataDir = mkdtempSync(join(tmpdir(), 'tomato-server-'));
  const child = spawn(process.execPath, [join(build, 'server.cjs')], {
    env: { ...process.env, PORT: '0', HOST: '127.0.0.1', DATA_DIR: dataDir, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /http:\/\/\S+/.exec(line);
      if (address) resolve(address[0]);
    });
    void exited.then(() => reject(new Error('The server stopped before it printed its address')));
  });
  return {
    url,
    dataDir,
    pid: child.pid!,
    async stop() {
      child.kill();
      await exited;
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
