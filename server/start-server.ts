import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';

import { diskStore } from './disk-store';
import { mediaApi } from './media-api';
import { s3Store } from './s3-store';
import type { Settings } from './settings';
import { webHost } from './web-host';

const SHUTDOWN_GRACE_MS = 20_000;

interface ServerParts {
  settings: Settings;
  /** The web build. Without it, only the media backend is served. */
  webRoot?: string;
  log: (line: string) => void;
  now?: () => number;
}

export async function startServer({
  settings,
  webRoot,
  log,
  now,
}: ServerParts): Promise<{ url: string; stop(): Promise<void> }> {
  const app = new Hono();
  app.use('/v1/*', async (context, next) => {
    const began = Date.now();
    await next();
    context.header('Cache-Control', 'no-store');
    // Keys, signatures, tokens and addresses all stay out of the log.
    log(
      `${new Date().toISOString()} ${context.req.method} ${/^\/v1\/[a-z]*/.exec(context.req.path)?.[0]} ${context.res.status} ${Date.now() - began} ms`,
    );
  });
  app.onError((error, context) => {
    if (error instanceof HTTPException) return error.getResponse();
    log(`Error: ${error.message.replace(/[0-9a-f]{64}/g, '…')}`);
    return context.text('The server failed.', 500);
  });
  app.get('/healthz', (context) => context.text('ok'));
  const disk = settings.s3 ? null : diskStore(settings.dataDir, now);
  if (disk) app.route('/', disk.routes);
  app.route('/', mediaApi(disk ?? s3Store(settings.s3!), settings, now));
  app.all('/v1/*', (context) => context.notFound());
  if (webRoot) app.route('/', webHost(webRoot));

  const server = serve({
    fetch: app.fetch,
    hostname: settings.host,
    port: settings.port,
    overrideGlobalObjects: false,
  }) as Server;
  await once(server, 'listening');
  return {
    url: `http://${settings.host.includes(':') ? `[${settings.host}]` : settings.host}:${(server.address() as AddressInfo).port}`,
    /** Takes no new requests, and lets those under way finish. */
    async stop() {
      const timers = [
        setInterval(() => server.closeIdleConnections(), 100),
        setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS),
      ];
      await once(server.close(), 'close');
      timers.forEach(clearTimeout);
    },
  };
}
