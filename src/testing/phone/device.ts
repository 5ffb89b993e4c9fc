import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

function newDevice() {
  const root = mkdtempSync(join(tmpdir(), 'tomato-phone-'));
  for (const folder of ['documents', 'cache']) mkdirSync(join(root, folder));
  return {
    root,
    documents: join(root, 'documents'),
    denied: new Set(),
    /** Native modules that this build lacks. */
    missing: new Set(),
    /** What the next picker returns. */
    picked: null,
    shared: [],
    keychain: new Map(),
    networkListeners: new Set(),
    onDeviceSpeech: true,
    speechStarted: [],
    iCloud: { available: false, files: new Map(), notDownloaded: new Map(), values: {}, folder: false },
    store: { online: true, owned: [], finished: [], next: null },
  };
}

/** The phone that the fakes in ./native act out. Each test gets a new one. */
export const device = {} as ReturnType<typeof newDevice>;

beforeEach(() => void Object.assign(device, newDevice()));
afterEach(() => rmSync(device.root, { recursive: true, force: true }));

let count = 0;

/** Puts a file in the phone's cache, as a camera or a picker would, and returns its address. */
export function cacheFile(contents) {
  const path = join(device.root, 'cache', `file-${count++}`);
  writeFileSync(path, contents);
  return `file://${path}`;
}
