import { refuse } from '../domain/refusal';
import { COLUMNS, type SheetFile, unguardText } from '../export/columns';
import type { Book } from './read-file';

export type ExportRow = Record<string, string>;
export type ExportSheets = Record<SheetFile, ExportRow[]>;

/** The rows of this app's own export, by column name, with the guard against formulas taken off. */
export function readExport(book: Book): ExportSheets {
  const sheets = book.sheets.map(({ name, grid: [header = [], ...rows] }) => {
    const lacking = COLUMNS[name as SheetFile].split(' ').find((column) => !header.includes(column));
    if (lacking)
      refuse(
        `${name} in this export has lost its “${lacking}” column. Unzip it, and import its files one at a time.`,
      );
    const filled = rows.filter((cells) => cells.some((cell) => cell !== ''));
    return [
      name,
      filled.map((cells) =>
        Object.fromEntries(header.map((column, index) => [column, unguardText(String(cells[index] ?? ''))])),
      ),
    ];
  });
  return {
    ...Object.fromEntries(Object.keys(COLUMNS).map((name) => [name, []])),
    ...Object.fromEntries(sheets),
  } as ExportSheets;
}
