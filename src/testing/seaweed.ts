import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { AwsClient } from 'aws4fetch';

const KEYS = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };
const SERVICES = ['master', 'volume', 'filer', 's3'];

async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** A real S3 server on loopback, with an empty bucket. scripts/tasks.ts installs it and sets WEED. */
export async function startSeaweed(): Promise<{ env: Record<string, string>; stop(): Promise<void> }> {
  const folder = mkdtempSync(join(tmpdir(), 'tomato-s3-'));
  const identity = {
    name: 'test',
    credentials: [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
  const ports = await freePorts(2 * SERVICES.length);
  const args = [
    ...[
      'server',
      `-dir=${folder}`,
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-disableHttp',
      '-s3',
      '-s3.port.iceberg=0',
      '-s3.config=s3.json',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=20',
    ],
    ...SERVICES.flatMap((service, index) => [
      `-${service}.port=${ports[index]}`,
      `-${service}.port.grpc=${ports[index + SERVICES.length]}`,
    ]),
  ];
  const child = spawn(process.env.WEED ?? 'weed', args, { cwd: folder, stdio: 'ignore' });
  const exited = once(child, 'exit');
  async function stop(): Promise<void> {
    // It takes half a minute to stop politely, and nothing in it is worth keeping.
    child.kill('SIGKILL');
    await exited;
    rmSync(folder, { recursive: true, force: true });
  }

  const bucketUrl = `http://127.0.0.1:${ports[3]}/tomatoes`;
  const client = new AwsClient({ ...KEYS, service: 's3', region: 'us-east-1', retries: 0 });
  const put = (url: string, body?: string): Promise<boolean> =>
    client.fetch(url, { method: 'PUT', body }).then(
      ({ ok }) => ok,
      () => false,
    );
  for (let tries = 0; !(await put(bucketUrl).then(() => put(`${bucketUrl}/ready`, 'ready'))); tries++) {
    if (tries > 120 || child.exitCode !== null)
      return stop().then(() => Promise.reject(new Error('SeaweedFS did not start')));
    await sleep(500);
  }
  return {
    stop,
    env: {
      S3_BUCKET_URL: bucketUrl,
      S3_ACCESS_KEY_ID: KEYS.accessKeyId,
      S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
    },
  };
}
