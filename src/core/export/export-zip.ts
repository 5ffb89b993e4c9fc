import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import type { Db } from '../store/database';
import { COLUMNS, guardText, SHEET_FILES } from './columns';
import { exportSheets, type SheetRow } from './sheets';

function csv(columns: string[], rows: readonly SheetRow[]): Uint8Array {
  const cells = rows.map((row) =>
    columns
      .map((column) => row[column])
      .map((value) => (typeof value === 'string' ? guardText(value) : value)),
  );
  // The byte order mark is what makes Excel read it as UTF-8.
  return strToU8(`\ufeff${Papa.unparse([columns, ...cells])}\r\n`);
}

export async function exportZip(db: Db, seasonId?: string): Promise<Uint8Array<ArrayBuffer>> {
  const sheets = await db.transaction().execute((trx) => exportSheets(trx, seasonId));
  const files = SHEET_FILES.map((name) => [name, csv(COLUMNS[name].split(' '), sheets[name])]);
  return zipSync(Object.fromEntries(files), { level: 4 }) as Uint8Array<ArrayBuffer>;
}
