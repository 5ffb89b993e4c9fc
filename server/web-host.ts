import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Serves the web build. An address with no file behind it is a screen, and gets the app's page. */
export function webHost(root: string): Hono {
  const host = new Hono();
  host.use(async (context, next) => {
    await next();
    const namedByContent = /^\/(_expo|assets)\//.test(context.req.path) && context.res.ok;
    context.header('Cache-Control', namedByContent ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  host.get('*', serveStatic({ root }));
  host.on('GET', ['/_expo/*', '/assets/*'], (context) => context.notFound());
  host.get('*', serveStatic({ root, path: 'index.html' }));
  return host;
}
