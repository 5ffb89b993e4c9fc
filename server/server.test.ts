import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { accountOf } from '../src/core/media/accounts';
import { signedUrlStore } from '../src/core/media/media-store';
import { startSeaweed } from '../src/testing/seaweed';
import { readSettings } from './settings';
import { startServer } from './start-server';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'tomato-media-'));
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

const running = [];
afterEach(() => Promise.all(running.splice(0).map((server) => server.stop())));

async function backend(env, now) {
  const lines = [];
  const server = await startServer({
    settings: readSettings({ PORT: '0', DATA_DIR, ...env }),
    log: (line) => lines.push(line),
    now,
  });
  running.push(server);
  return { ...server, lines };
}

function grower({ url }, { hash, token } = accountOf(randomBytes(32).toString('hex'))) {
  const sign = (body, bearer = token) =>
    fetch(`${url}/v1/sign`, {
      method: 'POST',
      headers: { authorization: `Bearer ${bearer}` },
      body: JSON.stringify(body),
    });
  return {
    hash,
    token,
    sign,
    store: signedUrlStore(url, token),
    newKey: () => `users/${hash}/media/${randomUUID()}.jpg`,
  };
}

const bytes = (length) => new Uint8Array(randomBytes(length));

describe.each([
  ['the disk', async () => ({ env: {}, stop() {} })],
  ['S3', startSeaweed],
])('on %s', (_name, start) => {
  let storage;
  beforeAll(async () => void (storage = await start()), 150_000);
  afterAll(() => storage.stop());

  test('a file is put, got and deleted, and an absent one is null', async () => {
    const { store, newKey } = grower(await backend(storage.env));
    const [key, photo] = [newKey(), bytes(70_000)];
    await store.put(key, photo);
    expect(Buffer.from(await store.get(key)).equals(photo)).toBe(true);
    await store.delete(key);
    expect(await store.get(key)).toBeNull();
  });

  test('a changed address or length is refused, and leaves no file', async () => {
    const { sign, store, newKey } = grower(await backend(storage.env));
    const [key, other] = [newKey(), newKey()];
    const { url } = await (await sign({ op: 'put', key, size: 10 })).json();
    const put = async (address, length) =>
      (await fetch(address, { method: 'PUT', body: bytes(length) })).status;
    expect([
      await put(url, 11),
      await put(url, 9),
      await put(url.replace(key, other), 10),
      (await fetch(url)).status,
    ]).toEqual([403, 403, 403, 403]);
    expect([await store.get(key), await store.get(other)]).toEqual([null, null]);
  });

  test('another copy of the server counts the quota from the store, and erasing frees it for that account alone', async () => {
    const env = { ...storage.env, ACCOUNT_QUOTA_MB: '0.01' };
    const first = await backend(env);
    const [mine, theirs] = [grower(first), grower(first)];
    const theirKey = theirs.newKey();
    await mine.store.put(mine.newKey(), bytes(9000));
    await theirs.store.put(theirKey, bytes(9000));
    const { store } = grower(await backend(env), mine);
    await expect(store.put(mine.newKey(), bytes(9000))).rejects.toMatchObject({ status: 413 });
    await store.erase();
    await store.put(mine.newKey(), bytes(9000));
    expect(await theirs.store.get(theirKey)).toHaveLength(9000);
  });
});

test('each kind of bad request gets its status, and the log holds no secret', async () => {
  const server = await backend({ STORE_QUOTA_MB: '20', REQUESTS_PER_MINUTE: '7' }, () => 0);
  const { sign, newKey, hash, token } = grower(server);
  const statuses = [];
  for (const [body, bearer] of [
    [{ op: 'get', key: newKey() }, 'short'],
    [{ op: 'get', key: grower(server).newKey() }],
    [{ op: 'get', key: `users/${hash}/media/../../x.jpg` }],
    [{ op: 'put', key: newKey() }],
    [{ op: 'put', key: newKey(), size: 26 * 2 ** 20 }],
    [{ op: 'put', key: newKey(), size: 21 * 2 ** 20 }],
    [{ op: 'get', key: newKey() }],
    [{ op: 'get', key: newKey() }],
  ])
    statuses.push((await sign(body, bearer)).status);
  expect(statuses).toEqual([401, 403, 400, 400, 413, 413, 200, 429]);
  expect([
    server.lines.length,
    server.lines.filter((line) => line.includes(token) || line.includes(hash)),
  ]).toEqual([8, []]);
  expect((await fetch(`${server.url}/healthz`)).status).toBe(200);
});

test('an address expires after five minutes', async () => {
  let now = 0;
  const { sign, newKey } = grower(await backend({}, () => now));
  const { url } = await (await sign({ op: 'get', key: newKey() })).json();
  const statusAt = async (ms) => ((now = ms), (await fetch(url)).status);
  expect([await statusAt(300_000), await statusAt(300_001)]).toEqual([404, 403]);
});

test('a taken port and a wrong setting each stop it', async () => {
  const { url } = await backend({});
  await expect(backend({ PORT: new URL(url).port })).rejects.toMatchObject({ code: 'EADDRINUSE' });
  expect(() => readSettings({ PORT: 'eighty' })).toThrow('PORT');
  expect(() => readSettings({ S3_BUCKET_URL: url })).toThrow('S3_ACCESS_KEY_ID');
});
