import { serve } from '@hono/node-server';

import { webHost } from './web-host';

const hostname = process.env.HOST ?? '127.0.0.1';
const server = serve(
  { fetch: webHost('dist/web').fetch, hostname, port: Number(process.env.PORT ?? 4747) },
  ({ port }) => console.log(`Tomato Garden Journal is at http://${hostname}:${port}`),
);
server.on('error', (error) => {
  console.error(error.message);
  process.exit(1);
});
