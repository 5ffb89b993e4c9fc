import { join } from 'node:path';

import { readSettings } from './settings';
import { startServer } from './start-server';

const PORT_TAKEN =
  'That port is in use, perhaps by a journal that is already running. A browser keeps the journal by its address, so on another port it would look empty. Free the port, or set PORT on purpose.';

async function main(): Promise<void> {
  // This runs as dist/server.cjs, beside the web build.
  const server = await startServer({
    settings: readSettings(process.env),
    webRoot: join(__dirname, 'web'),
    log: console.log,
  });
  console.log(`Tomato Garden Journal is at ${server.url}`);
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= server.stop()));
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(error.code === 'EADDRINUSE' ? `${error.message}\n${PORT_TAKEN}` : error.message);
  process.exitCode = 1;
});
