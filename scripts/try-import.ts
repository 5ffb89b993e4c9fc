import { tryImport } from './import-command';

// npm runs scripts from the project's folder, and keeps the one that it was called from in INIT_CWD.
void tryImport(process.argv.slice(2), process.env.INIT_CWD ?? '.').then(({ code, output }) => {
  console[code === 0 ? 'log' : 'error'](output);
  process.exitCode = code;
});
