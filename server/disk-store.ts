import { createHmac, randomBytes, randomUUID, timingSafeEqual } from 'node:crypto';
import { createWriteStream, rmSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';

import { type BlobStore, SIGNED_FOR_SECONDS } from './blob-store';

const PATH = '/v1/blobs/';

function orIfAbsent<Value>(otherwise: Value): (error: NodeJS.ErrnoException) => Value {
  return (error) => {
    if (error.code !== 'ENOENT') throw error;
    return otherwise;
  };
}

/** Keeps media in a folder, and serves its signed addresses through `routes`. */
export function diskStore(
  root: string,
  now: () => number = Date.now,
): BlobStore & { routes: Hono<{ Bindings: HttpBindings }> } {
  // Addresses last five minutes, and a client asks again after a 403, so this needn't outlive the process.
  const secret = randomBytes(32);
  const signature = (...parts: unknown[]): Buffer =>
    createHmac('sha256', secret).update(parts.join('\n')).digest();
  const incoming = join(root, 'incoming');
  rmSync(incoming, { recursive: true, force: true });

  /** The file appears only once it is whole, of the signed length, and on the disk. */
  async function receive(body: AsyncIterable<Buffer>, path: string, size: number): Promise<void> {
    const partial = join(incoming, randomUUID());
    await Promise.all(
      [incoming, dirname(path)].map((folder) => mkdir(folder, { recursive: true, mode: 0o700 })),
    );
    try {
      await pipeline(body, createWriteStream(partial, { flush: true }));
      if ((await stat(partial)).size !== size) throw new HTTPException(403);
      await rename(partial, path);
    } finally {
      await rm(partial, { force: true });
    }
  }

  const routes = new Hono<{ Bindings: HttpBindings }>().on(
    ['PUT', 'GET', 'DELETE'],
    `${PATH}*`,
    async ({ req, env, body }) => {
      const key = req.path.slice(PATH.length);
      const { size = '', expires = '', signature: given = '' } = req.query();
      const expected = signature(req.method, key, size, expires);
      const offered = Buffer.from(given, 'hex');
      if (
        offered.length !== expected.length ||
        !timingSafeEqual(offered, expected) ||
        Number(expires) < now()
      )
        throw new HTTPException(403);
      const path = join(root, key);
      if (req.method === 'PUT') {
        // Node reads no more of a body than its stated length.
        if (req.header('content-length') !== size) throw new HTTPException(403);
        await receive(env.incoming, path, Number(size));
      } else if (req.method === 'DELETE') await rm(path, { force: true });
      else {
        const file = await open(path).catch(orIfAbsent(null));
        if (!file) throw new HTTPException(404);
        return body(Readable.toWeb(file.createReadStream()) as ReadableStream, 200, {
          'content-type': 'application/octet-stream',
        });
      }
      return body(null, 204);
    },
  );

  return {
    routes,
    async sign({ op, key, size = '', origin }) {
      const expires = now() + SIGNED_FOR_SECONDS * 1000;
      return `${origin}${PATH}${key}?size=${size}&expires=${expires}&signature=${signature(op.toUpperCase(), key, size, expires).toString('hex')}`;
    },
    async *list(prefix) {
      for (const name of await readdir(join(root, prefix), { recursive: true }).catch(
        orIfAbsent<string[]>([]),
      )) {
        const found = await stat(join(root, prefix, name)).catch(orIfAbsent(null));
        if (found?.isFile()) yield { key: prefix + name, size: found.size };
      }
    },
    remove: (key) => rm(join(root, key), { force: true }),
  };
}
