import { filledIn, isBlank, isDitto, once, rowKey, textOf } from './cells';
import type { Column } from './columns';
import { contentOf, isFigure } from './contents';
import type { Table } from './find-tables';
import { firstHeading, type Heading, headingOf } from './headings';
import { Sums } from './totals';
import type { Cell, Role } from './types';
import { isTotalLabel, meansAll } from './vocabulary';

/** A row's number and cells, and what the lines of their own above it say. */
export type BodyRow = [row: number, cells: Cell[], heading: Heading];

const isComment = (cells: Cell[]): boolean =>
  /^(?:#|\/\/|```)/.test(textOf(cells[0])) && !cells.some((cell) => isFigure(contentOf(cell)));

/** The rows below the header, less empty ones, headings, comments and repeated headers. Ditto marks are filled in. */
function recordRows(table: Table, columns: readonly Column[]): BodyRow[] {
  const header = table.grid[table.headerRow] ?? [];
  const [headerKey, corner] = [rowKey(header), rowKey(header.slice(0, 1))];
  const indexOf = (role: Role): number => columns.find((column) => column.role === role)?.index ?? -1;
  const [dateAt, varietyAt] = [indexOf('date'), indexOf('variety')];
  const listsHarvests = indexOf('weight') >= 0 || indexOf('fruit') >= 0;
  const ditto = once(isDitto);
  const rows: BodyRow[] = [];
  const above: Cell[] = [];
  let ownDates = false;
  // The year of a title is the grower's to correct, so it is left to the hints.
  let heading: Heading = { ...firstHeading(table), year: undefined };

  for (let row = table.firstRow; row < table.endRow; row++) {
    const written = table.grid[row]!;
    const filled = filledIn(written);
    if (filled.length === 0 || isComment(written)) continue;
    if (filled.length === 1 && columns.length > 1) {
      const at = written.indexOf(filled[0]!);
      const isNumber = contentOf(filled[0]) === 'number';
      const said = isNumber && at > 0 ? {} : headingOf(filled[0]!);
      // A name alone is a record where there are no dates, as in a list of seeds. Among plantings it may be one.
      const isName =
        (dateAt < 0 || (!listsHarvests && said.variety !== undefined)) &&
        !table.datesAcross &&
        at === varietyAt &&
        !heading.date &&
        !(said.date ?? said.crop ?? said.year);
      if (!isName && (!isNumber || said.year)) {
        // Among rows with dates of their own, a date alone is a day when nothing was picked.
        if (!(said.date && ownDates))
          heading = { ...heading, ...(said.crop && { variety: undefined }), ...said };
        continue;
      }
    }
    if (textOf(written[0]).toLowerCase() === corner && rowKey(written) === headerKey) continue;
    const cells = written.some(ditto)
      ? written.map((cell, at) => (ditto(cell) ? (above[at] ?? cell) : cell))
      : written;
    cells.forEach((cell, at) => cell === '' || (above[at] = cell));
    ownDates ||= dateAt >= 0 && !isBlank(cells[dateAt]);
    if (ownDates && heading.date) heading = { ...heading, date: undefined };
    rows.push([row + 1, cells, heading]);
  }
  return rows;
}

function withoutTotals(rows: BodyRow[], table: Table, columns: readonly Column[]): BodyRow[] {
  const labels = columns.filter(
    ({ role, index }) =>
      role !== 'notes' && (index < 2 || ['date', 'variety', 'crop', 'plant'].includes(role ?? '')),
  );
  const names = labels.filter(({ content, role }) => content === 'text' && role !== 'ignore');
  const figures = columns.filter(
    ({ content, role }) =>
      content === 'number' && [undefined, 'weight', 'fruit', 'quantity', 'plants'].includes(role),
  );
  const key = columns.find(({ role }) =>
    table.datesAcross ? role === 'variety' : role === 'date' || role === 'day',
  );
  const [labelsTotal, labelsAll] = [once(isTotalLabel), once(meansAll)];
  const lacks = (cells: Cell[], { index }: Column): boolean =>
    isBlank(cells[index]) || labelsAll(cells[index]);
  const [all, section] = [new Sums(figures), new Sums(figures)];
  let keyless = 0;
  let subtotals = 0;

  function isTotal(cells: Cell[]): boolean {
    if (labels.some(({ index }) => labelsTotal(cells[index]))) return true;
    if (!key) return false;
    const unnamed = names.every((column) => lacks(cells, column));
    const some = (test: (sums: Sums) => boolean): boolean => test(all) || test(section);
    // Where dates are written once a day, a named row with none is a harvest, whatever it adds up to.
    if (lacks(cells, key))
      return some((sums) => (unnamed || (sums.rows > 1 && keyless === 0)) && sums.matches(cells) > 0);
    if (table.datesAcross)
      return some((sums) => sums.rows > 1 && sums.matches(cells) >= Math.max(3, sums.width));
    return (
      unnamed && names.length > 0 && section.rows > (subtotals > 0 ? 0 : 1) && section.matches(cells) > 0
    );
  }

  const kept = rows.filter(([, cells]) => {
    if (isTotal(cells)) {
      section.clear();
      subtotals++;
      return false;
    }
    if (key && isBlank(cells[key.index])) keyless++;
    all.add(cells);
    section.add(cells);
    return true;
  });
  // Totals may also stand first, where they stay in view.
  const [first, ...rest] = kept;
  if (!first || !key || ![key, ...names].every((column) => lacks(first[1], column))) return kept;
  all.clear();
  for (const [, cells] of rest) all.add(cells);
  return all.matches(first[1]) > 0 ? rest : kept;
}

export const bodyRows = (table: Table, columns: readonly Column[]): BodyRow[] =>
  withoutTotals(recordRows(table, columns), table, columns);
