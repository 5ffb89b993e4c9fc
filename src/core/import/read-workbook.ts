import { strFromU8, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

import { writtenDate } from './date-cells';
import { amountsOf } from './number-cells';
import type { Cell, Grid } from './types';

type Files = Record<string, Uint8Array>;

/** A cell that shows an error, or a formula that was saved without its result. */
const UNREAD_CELL = /<c ([^>]*[^/>])>(?:<f\b[^>]*?(?:\/>|>[^<]*<\/f>))?(?:<v ?\/>|<v>(#[^<]*)?<\/v>)?<\/c>/g;
const MERGED_CELLS = /<mergeCell ref="(\w+):(\w+)"/g;

function cellOf(value: unknown): Cell {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'number' ? value : String(value ?? '');
}

const attribute = (tag: string, name: string): string =>
  new RegExp(`(?:^|[\\s:])${name}="([^"]*)"`).exec(tag)?.[1] ?? '';

/** The row and the column of "B12", counted from 0. */
function placeOf(address: string): [row: number, column: number] {
  const letters = address.replace(/\d+$/, '');
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  return [Number(address.slice(letters.length)) - 1, column - 1];
}

/** The XML of each sheet, in the workbook's order. */
function sheetParts(files: Files): (Uint8Array | undefined)[] {
  const tags = (path: string, pattern: RegExp): string[] =>
    (files[path] && strFromU8(files[path]).match(pattern)) ?? [];
  const links = tags('xl/_rels/workbook.xml.rels', /<Relationship [^>]*>/g).filter((link) =>
    attribute(link, 'Type').endsWith('/worksheet'),
  );
  return tags('xl/workbook.xml', /<sheet [^>]*>/g).flatMap((sheet) => {
    const link = links.find((each) => attribute(each, 'Id') === attribute(sheet, 'id'));
    return link ? files[`xl/${attribute(link, 'Target').replace(/^\/xl\//, '')}`] : [];
  });
}

/** The library reads errors and the lower parts of merged cells as empty, which would pass for "not recorded". */
function fillIn(grid: Grid, xml: string): void {
  const put = (row: number, column: number, cell: Cell): void => {
    const cells = grid[row];
    if (!cells || column < 0 || cells[column]) return;
    while (cells.length < column) cells.push('');
    cells[column] = cell;
  };
  for (const [whole, tag = '', error] of xml.matchAll(UNREAD_CELL)) {
    const isUnworked = whole.includes('<f') && attribute(tag, 't') !== 'str';
    if (error || isUnworked) put(...placeOf(attribute(tag, 'r')), error ?? '=formula with no result');
  }
  for (const [, from = '', to = ''] of xml.matchAll(MERGED_CELLS)) {
    const [top, column] = placeOf(from);
    const cell = grid[top]?.[column];
    // A date or a name holds for each row that it spans. A figure counts once.
    if (typeof cell !== 'string' || (!writtenDate(cell) && amountsOf(cell))) continue;
    for (let row = top + 1; row <= Math.min(placeOf(to)[0], grid.length); row++) put(row, column, cell);
  }
}

export async function readSheets(files: Files): Promise<{ name: string; grid: Grid }[]> {
  // Packed again without compression, because the reader needs a Worker to inflate a large part and Hermes has none.
  const sheets = await readWorkbook(zipSync(files, { level: 0 }).buffer as ArrayBuffer);
  const parts = sheetParts(files);
  return sheets.map(({ sheet, data }, at) => {
    const grid = data.map((row) => row.map(cellOf));
    const part = parts.length === sheets.length ? parts[at] : undefined;
    if (part) fillIn(grid, strFromU8(part));
    return { name: sheet, grid };
  });
}
