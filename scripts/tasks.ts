import { buildWeb } from './build-web';
import { chromiumOptions } from './chromium';
import { exec } from './exec';
import { fail } from './programs.mjs';

function lint(args: string[] = []): void {
  exec('eslint', [
    '--max-warnings',
    '0',
    '--cache',
    '--cache-location',
    'node_modules/.cache/eslint',
    ...args,
  ]);
}

function types(): void {
  exec('tsc', []);
}

function jest(args: string[] = []): void {
  exec('jest', args);
}

function e2e(args: string[] = []): void {
  buildWeb();
  exec('playwright', ['test', ...args], { env: { CHROMIUM: chromiumOptions().executablePath } });
}

/** Compiles both phone bundles with Hermes, which catches imports that only the web and Node accept. */
function exportPhones(): void {
  exec('expo', ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', 'dist/phones']);
}

const tasks: Record<string, (args: string[]) => void | Promise<void>> = {
  build: buildWeb,
  lint,
  types,
  jest,
  e2e,
  async start() {
    buildWeb();
    await import('../server/main');
  },
  test() {
    exec('prettier', ['--check', '--log-level', 'warn', '.']);
    for (const step of [lint, types, jest, e2e, exportPhones]) step();
  },
  bench(args) {
    buildWeb();
    exec('tsx', ['bench/main.ts', ...args]);
  },
  'try-import': (args) => exec('tsx', ['scripts/try-import.ts', ...args]),
};

const [name = '', ...args] = process.argv.slice(2);
void (tasks[name] ?? fail(`There is no task called "${name}".`))(args);
