import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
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
    /** A photo was taken while Android had ended the app. */
    interruptedPhoto: false,
    shared: [],
    keychain: new Map(),
    networkListeners: new Set(),
    /** The storage fills part way through each write. */
    full: false,
    /** The images that are decoded and not yet released, and the most pixels that one has had. */
    bitmaps: { held: new Set(), largest: 0 },
    dateDialogs: [],
    microphone: 'free' as 'free' | 'busy' | 'cut off',
    audioMode: {},
    unplayable: false,
    /** How many clips have played aloud. An iPhone's switch is on silent. */
    heard: 0,
    language: 'en-GB',
    onDeviceSpeech: true,
    speechFault: null,
    speechStarted: [],
    iCloud: {
      available: false,
      container: true,
      files: new Map(),
      notDownloaded: new Map(),
      values: {},
      folder: false,
    },
    store: { online: true, owned: [], finished: [], announced: new Set(), next: null },
  };
}

/** The phone that the fakes in ./native act out. Each test gets a new one. */
export const device = {} as ReturnType<typeof newDevice>;

beforeEach(() => void Object.assign(device, newDevice()));
afterEach(() => rmSync(device.root, { recursive: true, force: true }));

let count = 0;

/** Puts a file in the phone's cache, as a camera or a picker would, and returns its address. */
export function cacheFile(contents, folder = '') {
  mkdirSync(join(device.root, 'cache', folder), { recursive: true });
  const path = join(device.root, 'cache', folder, `file-${count++}`);
  writeFileSync(path, contents);
  return `file://${path}`;
}

/** The names of all the files under one of the phone's folders. */
export const filesIn = (folder) =>
  readdirSync(join(device.root, folder), { recursive: true, withFileTypes: true }).flatMap((entry) =>
    entry.isFile() ? entry.name : [],
  );
