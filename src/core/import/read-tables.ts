import { rowKey } from './cells';
import { type Column, hasVarietyColumns, kindOf, readColumns } from './columns';
import { dateCell, type Entry, listEntries } from './entries';
import { settleFigures, settleVarietyColumns } from './figure-columns';
import type { Table } from './find-tables';
import { firstHeading, type Hints, titleHints } from './headings';
import type { Answers, Cell, Kind, Question, Role, Skipped } from './types';
import { isTotalLabel, roleOfHeader } from './vocabulary';
import { acrossEntries, downEntries } from './wide-entries';

const READERS = { rows: listEntries, datesDown: downEntries, datesAcross: acrossEntries };

/** What a table lists, and where. */
export interface Layout {
  table: Table;
  kind: Kind;
  shape: keyof typeof READERS;
  columns: Column[];
  hints: Hints;
  question?: Question;
}

function columnQuestion({ table, columns, kind, hints }: Layout, answers: Answers): string | undefined {
  const has = (...roles: Role[]): boolean => columns.some(({ role }) => role && roles.includes(role));
  const hasUnknownWords = columns.some(({ role, content }) => !role && content === 'text');
  if (!has('variety', 'crop', 'plant') && (kind !== 'harvests' || hasUnknownWords))
    return 'Which column names the variety?';
  if (kind !== 'harvests') return undefined;
  if (!has('date', 'month', 'day') && !table.datedByHeadings) return 'Which column has the date?';
  return settleFigures(columns, answers.columns ?? {}, hints.unit)
    ? undefined
    : 'Which column has the weight, and which the number of fruit?';
}

function layoutOf(table: Table, sheetName: string, answers: Answers): Layout {
  const columns = readColumns(table, answers);
  const shape = table.datesAcross
    ? 'datesAcross'
    : hasVarietyColumns(table, columns, answers)
      ? 'datesDown'
      : 'rows';
  const hints = titleHints(table, sheetName, shape !== 'rows');
  if (shape === 'datesDown') settleVarietyColumns(columns, answers.columns ?? {});
  if (shape !== 'rows') return { table, kind: 'harvests', shape, columns, hints };
  const kind = answers.kind ?? kindOf(columns);
  const layout: Layout = { table, kind: kind ?? 'harvests', shape, columns, hints };
  if (!kind)
    return {
      ...layout,
      question: { option: 'kind', message: 'Does this sheet list harvests, plantings or seeds?' },
    };
  const message = columnQuestion(layout, answers);
  return message ? { ...layout, question: { option: 'column', message } } : layout;
}

/** A table such as "Variety, Total" only sums up the others. */
const isSummary = ({ header, datesAcross }: Table): boolean =>
  !datesAcross && header.some(isTotalLabel) && !header.some((cell) => roleOfHeader(cell) === 'date');

/** The longest table is the one that the grower sees and corrects. Another is read with it if it lists the same. */
export function layoutsOf(
  all: readonly Table[],
  sheetName: string,
  answers: Answers,
): { main: Layout; layouts: Layout[]; skipped: Skipped[] } {
  const tables = all.every(isSummary) ? all : all.filter((table) => !isSummary(table));
  const length = ({ firstRow, endRow }: Table): number => endRow - firstRow;
  const longest = tables.reduce((most, table) => (length(table) > length(most) ? table : most));
  const main = layoutOf(longest, sheetName, answers);
  const skipped: Skipped[] = [];
  const layouts = tables.flatMap((table) => {
    if (table === longest) return main;
    const alike = rowKey(table.header) === rowKey(longest.header);
    const layout = layoutOf(table, sheetName, alike ? answers : {});
    if (!layout.question && layout.kind === main.kind) return layout;
    skipped.push({
      row: Math.max(table.headerRow, table.startRow) + 1,
      reason: 'A different table starts here, and is left out. Import it as a sheet of its own',
    });
    return [];
  });
  // A title at the top of the sheet speaks for the tables that have none.
  const hints = {
    year: main.hints.year ?? layouts[0]!.hints.year,
    unit: main.hints.unit ?? layouts[0]!.hints.unit,
  };
  return { main: { ...main, hints }, layouts, skipped };
}

/** The records of some tables as one list, with the cells that date them. */
export function entriesOf(layouts: readonly Layout[]): { entries: Entry[]; dateCells: Cell[] } {
  const tables = layouts.map((layout) => ({
    ...layout,
    ...READERS[layout.shape](layout.table, layout.columns),
  }));
  // One year for the whole sheet is the grower's to correct. Several each hold for their own rows.
  const severalYears =
    new Set(tables.flatMap(({ hints }) => hints.year ?? [])).size > 1 ||
    tables.some(({ dates }) => dates.some(({ year }) => year !== undefined));
  const severalUnits = new Set(tables.flatMap(({ hints }) => hints.unit ?? [])).size > 1;
  const dateCells: Cell[] = [];
  let year: number | undefined;
  const entries = tables.flatMap(({ table, columns, hints, entries: own, dates }) => {
    const offset = dateCells.length;
    year = severalYears ? (hints.year ?? year) : undefined;
    for (const parts of dates) dateCells.push(dateCell(year && !parts.year ? { ...parts, year } : parts));
    if (tables.length === 1) return own;
    // The title over one of several tables gives its unit and, if it has no names of its own, its variety.
    const variety = columns.some(({ role }) => role === 'variety') ? undefined : firstHeading(table).variety;
    return own.map((entry): Entry => {
      const unit =
        entry.cells.unit ??
        (entry.weights.some((weight) => weight.unit) || !severalUnits ? undefined : hints.unit);
      const cells = { ...entry.cells, unit, variety: entry.cells.variety ?? variety };
      return { ...entry, dateIndex: entry.dateIndex + offset, cells };
    });
  });
  return { entries, dateCells };
}
