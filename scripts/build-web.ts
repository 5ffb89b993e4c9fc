import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { exec } from './exec';

const WEB_FOLDER = 'dist/web';
const STAMP = 'dist/web.sources';
const SOURCES = [
  'src',
  'assets',
  'public',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
  'scripts/build-web.ts',
];

function filesIn(path: string): string[] {
  return statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesIn(join(path, name)))
    : [path];
}

function sourcesHash(): string {
  const hash = createHash('sha256');
  hash.update(
    JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'))),
  );
  for (const file of SOURCES.flatMap(filesIn)) {
    if (!/\.test\.tsx?$|\.contract\.ts$|^src.testing/.test(file))
      hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds the production web app, unless the one in dist/ was built from the same sources. */
export function buildWeb(): void {
  const hash = sourcesHash();
  if (existsSync(join(WEB_FOLDER, 'index.html')) && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === hash)
    return;
  console.error('Building the web app…');
  exec('expo', ['export', '--platform', 'web', '--output-dir', WEB_FOLDER], { quiet: true });
  writeFileSync(STAMP, hash);
}
