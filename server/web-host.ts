import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

// Connections are left open, because the grower chooses the WebDAV server and the operator the bucket.
const POLICY =
  "script-src 'self' 'wasm-unsafe-eval'; object-src 'none'; base-uri 'none'; frame-ancestors 'self'";

/** Serves the web build. An address with no file behind it is a screen, and gets the app's page. */
export function webHost(root: string): Hono {
  const host = new Hono();
  host.use(async (context, next) => {
    await next();
    const namedByContent = /^\/(_expo|assets)\//.test(context.req.path) && context.res.ok;
    context.header('Cache-Control', namedByContent ? 'public, max-age=31536000, immutable' : 'no-cache');
    context.header('X-Content-Type-Options', 'nosniff');
    context.header('Referrer-Policy', 'no-referrer');
    context.header('Content-Security-Policy', POLICY);
  });
  host.get('*', serveStatic({ root, precompressed: true }));
  host.on('GET', ['/_expo/*', '/assets/*'], (context) => context.notFound());
  host.get('*', serveStatic({ root, path: 'index.html' }));
  return host;
}
