import { createHash } from 'node:crypto';

import type { HttpBindings } from '@hono/node-server';
import { type Context, Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { HTTPException } from 'hono/http-exception';
import * as v from 'valibot';

import { type BlobStore, KEY_PATTERN, SIGNED_FOR_SECONDS } from './blob-store';
import { rateLimit, usageOf } from './limits';
import type { Settings } from './settings';

const MAX_FILE_BYTES = 25 * 2 ** 20;

const key = v.pipe(v.string(), v.regex(KEY_PATTERN));
const signSchema = v.variant('op', [
  v.object({ op: v.literal('put'), key, size: v.pipe(v.number(), v.integer(), v.minValue(1)) }),
  v.object({ op: v.picklist(['get', 'delete']), key }),
]);

type Env = { Bindings: HttpBindings };

const refuse = (status: 400 | 401 | 403 | 413 | 429, message: string): never => {
  throw new HTTPException(status, { message });
};

export function mediaApi(
  store: BlobStore,
  settings: Pick<Settings, 'accountBytes' | 'storeBytes' | 'requestsPerMinute' | 'trustProxy' | 'publicUrl'>,
  now: () => number = Date.now,
): Hono<Env> {
  const allows = rateLimit(settings.requestsPerMinute, now);
  const accounts = usageOf(store, 60_000, now);
  const whole = usageOf(store, 600_000, now);

  /** The caller's part of the store. Its name is the hash of the token, so the server keeps no list of accounts. */
  function callersPrefix({ req, env }: Context<Env>): string {
    const forwarded = settings.trustProxy
      ? req.header('x-forwarded-for')?.split(',').pop()?.trim()
      : undefined;
    if (!allows(forwarded ?? env.incoming.socket.remoteAddress ?? ''))
      refuse(429, 'Too many requests. Try again in a minute.');
    const token =
      /^Bearer ([0-9a-f]{64})$/.exec(req.header('authorization') ?? '')?.[1] ??
      refuse(401, 'A bearer token of 64 hex digits is needed.');
    return `users/${createHash('sha256').update(token).digest('hex')}/`;
  }

  async function admit(prefix: string, size: number): Promise<void> {
    if (size > MAX_FILE_BYTES) refuse(413, 'A file can be up to 25 MB.');
    const [account, all] = await Promise.all([accounts.of(prefix), whole.of('users/')]);
    if (account.bytes + size > settings.accountBytes) refuse(413, 'This account’s space is full.');
    if (all.bytes + size > settings.storeBytes) refuse(413, 'The server’s space is full.');
    account.bytes += size;
    all.bytes += size;
  }

  return new Hono<Env>()
    .post('/v1/sign', bodyLimit({ maxSize: 1024 }), async (context) => {
      const prefix = callersPrefix(context);
      const parsed = v.safeParse(signSchema, await context.req.json().catch(() => null));
      const request = parsed.success
        ? parsed.output
        : refuse(
            400,
            'Send {"op": "put" | "get" | "delete", "key": "users/HASH/media/UUID.jpg"}, with "size" for a put.',
          );
      if (!request.key.startsWith(prefix)) refuse(403, 'That key belongs to another account.');
      if (request.op === 'put') await admit(prefix, request.size);
      const url = new URL(context.req.url);
      if (settings.trustProxy && context.req.header('x-forwarded-proto') === 'https') url.protocol = 'https:';
      return context.json({
        url: await store.sign({ ...request, origin: settings.publicUrl ?? url.origin }),
        headers: {},
        expiresAt: new Date(now() + SIGNED_FOR_SECONDS * 1000).toISOString(),
      });
    })
    .delete('/v1/media', async (context) => {
      const prefix = callersPrefix(context);
      for await (const file of store.list(prefix)) await store.remove(file.key);
      accounts.forget(prefix);
      return context.body(null, 204);
    });
}
