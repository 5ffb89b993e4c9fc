import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const OWNER = {
  bundleId: 'example.garden',
  productId: 'yearly',
  mediaUrl: 'https://media.example',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
};

const scratch = mkdtempSync(join(tmpdir(), 'tomato-prebuild-'));
for (const path of ['package.json', 'app.config.ts', 'assets'])
  cpSync(path, join(scratch, path), { recursive: true });
symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'));
afterAll(() => rmSync(scratch, { recursive: true }));

function release(owner, ...args) {
  writeFileSync(join(scratch, 'owner.json'), JSON.stringify(owner));
  return spawnSync(resolve('node_modules/.bin/expo'), args, {
    cwd: scratch,
    encoding: 'utf8',
    env: { ...process.env, NODE_ENV: 'production', RELEASE: '1', CI: '1' },
  });
}

test('a release refuses to go on without the owner’s values', () => {
  const { status, stderr } = release({ ...OWNER, productId: '', mediaUrl: 'http://plain.example' }, 'config');
  expect([status, stderr]).toEqual([1, expect.stringContaining('productId, mediaUrl')]);
});

test('the phones ask only for what the app uses, and track nothing', () => {
  const { stdout } = release(OWNER, 'config', '--type', 'introspect', '--json');
  const { ios, _internal } = JSON.parse(stdout.slice(stdout.indexOf('{"')));
  const asked = Object.entries(ios.infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  expect(asked.map(([key]) => key).sort()).toEqual(
    ['Camera', 'Microphone', 'PhotoLibrary', 'SpeechRecognition'].map((name) => `NS${name}UsageDescription`),
  );
  expect(asked.filter(([, words]) => !words.startsWith('To '))).toEqual([]);
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(ios.privacyManifests.NSPrivacyTracking).toBe(false);
  expect(ios.entitlements).toMatchObject({
    'com.apple.developer.icloud-container-identifiers': ['iCloud.example.garden'],
    'com.apple.developer.ubiquity-kvstore-identifier': expect.any(String),
  });
  const permissions = _internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').pop());
  expect(permissions.sort()).toEqual([
    'BILLING',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('both native projects are generated', () => {
  const { status, stderr } = release(OWNER, 'prebuild', '--no-install');
  expect({ status, stderr }).toMatchObject({ status: 0 });
  expect(['ios/Podfile', 'android/app/build.gradle'].map((path) => existsSync(join(scratch, path)))).toEqual([
    true,
    true,
  ]);
});

const TRACKERS =
  /analytics|admob|mobile-ads|expo-ads|firebase|sentry|crashlytics|bugsnag|amplitude|mixpanel|@segment|posthog|appsflyer|react-native-adjust|fbsdk|facebook|datadog|newrelic|onesignal|expo-insights|expo-observe|tracking-transparency|applovin|ml-?kit/;

test('no analytics or ad package is shipped', () => {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  expect(Object.keys(packages).filter((path) => !packages[path].dev && TRACKERS.test(path))).toEqual([]);
  // On Android, the text reader links ML Kit, which reports its use.
  const linked = spawnSync(
    resolve('node_modules/.bin/expo-modules-autolinking'),
    ['resolve', '--platform', 'android', '--json'],
    { encoding: 'utf8' },
  ).stdout;
  expect([linked.includes('expo-sqlite'), linked.includes('expo-text-extractor')]).toEqual([true, false]);
});
