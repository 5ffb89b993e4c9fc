import { type BodyRow, bodyRows } from './body-rows';
import { filledIn, isBlank, textOf } from './cells';
import type { Column } from './columns';
import { isDayNumber, isYear } from './contents';
import { writtenDate } from './date-cells';
import type { Table } from './find-tables';
import type { Cell, Role } from './types';
import { type WeightCell, weightReader } from './weight-cells';

/** One record as it stands in the sheet, whatever the sheet's shape. */
export interface Entry {
  row: number;
  /** Where its date is in the sheet's list of date cells. */
  dateIndex: number;
  cells: Partial<Record<Role, Cell>>;
  /** To be added up: pounds and ounces are two. */
  weights: WeightCell[];
  /** Why its cells can't be trusted. */
  fault?: string;
}

type DateParts = Pick<Entry['cells'], 'date' | 'year' | 'month' | 'day'>;

export interface Entries {
  entries: Entry[];
  dates: DateParts[];
}

export function cellsByRole(cells: Cell[], columns: readonly Column[]): Entry['cells'] {
  const byRole: Entry['cells'] = {};
  for (const { role, index } of columns) {
    const cell = cells[index];
    if (!role || cell === undefined || isBlank(cell)) continue;
    byRole[role] = role === 'notes' && byRole.notes ? `${byRole.notes}. ${cell}` : (byRole[role] ?? cell);
  }
  return byRole;
}

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** What dates each row. A year or a month is often written once, in its column or on a line of its own. */
export function dateParts(rows: readonly BodyRow[], cells: readonly DateParts[]): DateParts[] {
  let above: DateParts = {};
  return rows.map(([, , heading], at) => {
    const { date = heading.date, day, year, month } = cells[at]!;
    above = { year: year ?? heading.year ?? above.year, month: month ?? heading.month ?? above.month };
    return { date, day, year: above.year, month: above.month };
  });
}

/** The date of a row, put together from its parts. */
export function dateCell({ date, year, month, day }: DateParts): Cell {
  const ofMonth = month && (date === undefined ? day : isDayNumber(date) && date);
  const own = ofMonth ? `${ofMonth} ${MONTH_NAMES[Number(month) - 1] ?? month}` : (date ?? '');
  const written = year !== undefined && isYear(year) ? writtenDate(own, true) : null;
  if (written?.year !== null) return own;
  return written.open ? `${written.month}/${written.day}/${year}` : `${own} ${year}`;
}

/** In a comma-separated file, 1,250 with no quotation marks is two cells, and pushes the rest of its row along. */
function splitFigure(
  cells: Cell[],
  width: number,
  weight: Column | undefined,
  columns: readonly Column[],
): string | undefined {
  if (!weight || width === 0 || cells.length <= width) return undefined;
  const figure = `${textOf(cells[weight.index])},${textOf(cells[weight.index + 1])}`;
  const pushed = !isBlank(cells[width]) || columns[weight.index + 1]?.role === 'notes';
  return pushed && /^\d{1,3},\d{1,3}$/.test(figure)
    ? `It has more cells than the header. If “${figure}” is one number, put it in quotation marks`
    : undefined;
}

const ONLY_A_NAME = 'It has only a name. If that is a variety and not a heading, give it a date';

/** One row for each record. */
export function listEntries(table: Table, columns: readonly Column[]): Entries {
  const rows = bodyRows(table, columns);
  const weights = columns.filter(({ role }) => role === 'weight');
  const weightsOf = weightReader(weights, rows, false);
  const has = (role: Role): boolean => columns.some((column) => column.role === role);
  const dated = has('date');
  // One line above all the rows is a title. Several, from the first row on, name each its own rows.
  const headed =
    !has('variety') &&
    rows[0]?.[2].variety !== undefined &&
    rows.some(([, , { variety }]) => variety !== rows[0]![2].variety);
  const entries = rows.map(([row, written, heading], dateIndex): Entry => {
    const cells = cellsByRole(written, columns);
    cells.crop ??= heading.crop;
    if (headed) cells.variety = heading.variety;
    const fault =
      dated && !heading.date && cells.variety !== undefined && filledIn(written).length === 1
        ? ONLY_A_NAME
        : splitFigure(written, table.header.length, weights[weights.length - 1], columns);
    return { row, dateIndex, cells, weights: weightsOf(written), fault };
  });
  return {
    entries,
    dates: dateParts(
      rows,
      entries.map(({ cells }) => cells),
    ),
  };
}
