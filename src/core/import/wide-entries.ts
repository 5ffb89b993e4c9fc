import { type BodyRow, bodyRows } from './body-rows';
import { isBlank, spread, textOf, wordsOf } from './cells';
import type { Column } from './columns';
import { isSerialDate, isYear } from './contents';
import { writtenDate } from './date-cells';
import { cellsByRole, dateParts, type Entries, type Entry } from './entries';
import type { Table } from './find-tables';
import { amountsOf, unitsIn } from './number-cells';
import { sumsUp } from './totals';
import type { Cell } from './types';
import { isAside, isCrop, isMeasure, isTotalLabel, measureOf, roleOfHeader, splitHeader } from './vocabulary';
import { weightReader } from './weight-cells';

const isNothing = (cell: Cell | undefined): boolean => isBlank(cell) || /^0+(?:[.,]0*)?$/.test(textOf(cell));

/** The columns that hold one harvest in each row, such as a count, pounds and ounces. */
interface Series {
  first: Column;
  /** Undefined where nothing was picked. */
  read(cells: Cell[]): { weights: Entry['weights']; fruit: Cell | undefined } | undefined;
}

/** Gathers the columns of one key. Two of one key and unit are two harvests. */
function seriesOf(
  columns: readonly Column[],
  rows: readonly BodyRow[],
  describe: (column: Column) => { key: string; measure: string },
): Series[] {
  const series = new Map<string, { first: Column; weights: Column[]; fruit?: Column }>();
  for (const column of columns) {
    const described = describe(column);
    const measure = measureOf(described.measure);
    let { key } = described;
    while (
      measure === 'count'
        ? series.get(key)?.fruit
        : series.get(key)?.weights.some(({ unit }) => unit === measure)
    )
      key += '+';
    const one = series.get(key) ?? { first: column, weights: [] };
    if (measure === 'count') one.fruit = column;
    else one.weights.push({ ...column, unit: measure });
    series.set(key, one);
  }
  return [...series.values()].map(({ first, weights: weightColumns, fruit: fruitColumn }) => {
    const weightsOf = weightReader(weightColumns, rows, true);
    return {
      first,
      read(cells) {
        const weights = weightsOf(cells).filter(({ cell }) => !isNothing(cell));
        const fruit =
          fruitColumn && !isNothing(cells[fruitColumn.index]) ? cells[fruitColumn.index] : undefined;
        return weights.length > 0 || fruit !== undefined ? { weights, fruit } : undefined;
      },
    };
  });
}

/** The crop, the variety and the measure that the rows of a header give each column. */
function namesAbove(
  { heads }: Table,
  figures: readonly Column[],
  width: number,
  measuresEach: boolean,
): { crop?: string; variety: string; measure: string }[] {
  const start = figures[0]?.index ?? 0;
  const over = (row: Cell[]): Cell[] => row.map((cell, index) => (index < start ? '' : cell));
  const nameOf = (cell: Cell): string => splitHeader(cell).name || (isTotalLabel(cell) ? textOf(cell) : '');
  const named = heads.filter((row) => figures.some(({ index }) => splitHeader(row[index]).name));
  const nameRow =
    named.findLast(
      (row) => !['crop', 'region', 'source', 'vendor'].includes(roleOfHeader(row[start - 1]) ?? ''),
    ) ??
    named[0] ??
    [];
  const cropRow = named.findLast((row) => row !== nameRow && over(row).some(isCrop));
  const crops = spread(over(cropRow ?? []), width);
  const measures = heads
    .filter((row) => !named.includes(row))
    .map((row) =>
      spread(
        over(row).map((cell) => (isMeasure(cell) ? cell : '')),
        width,
      ),
    );
  let spanning: Cell = '';
  return Array.from({ length: width }, (_, index) => {
    const own = index < start ? '' : (nameRow[index] ?? '');
    // A name spans the gaps to its right, as merged cells read, but not into the next crop.
    if (nameOf(own) || crops[index] !== crops[index - 1]) spanning = own;
    const measure = [
      ...measures.map((row) => row[index]),
      splitHeader(isBlank(own) ? spanning : own).measure,
    ].join(' ');
    // In "Roma, lbs", the column with the name holds the count.
    const next = nameRow[index + 1];
    const counts =
      nameOf(own) &&
      isMeasure(next) &&
      !isTotalLabel(next) &&
      roleOfHeader(next) === 'weight' &&
      measuresEach;
    return {
      crop: cropRow && nameOf(crops[index]!),
      variety: nameOf(spanning),
      measure: measureOf(measure) ? measure : counts ? 'count' : (unitsIn(wordsOf(crops[index]))[0] ?? ''),
    };
  });
}

/** Dates down the side, and a column or a few for each variety, perhaps under the names of crops. */
export function downEntries(table: Table, columns: readonly Column[]): Entries {
  const rows = bodyRows(table, columns);
  const keys = columns
    .filter(({ role }) => role && ['date', 'year', 'month', 'day', 'notes', 'unit', 'region'].includes(role))
    .filter(({ role, content }) => role !== 'region' || content === 'text');
  const numbers = columns.filter(
    (column) =>
      !keys.includes(column) &&
      (['empty', 'number'].includes(column.content) || column.sample.some((cell) => amountsOf(cell))),
  );
  const lastName = numbers.findLast(({ header }) => splitHeader(header).name)?.index ?? Infinity;
  // A bare "lbs" after the last name is the day's total, unless the other names have one too.
  const measuresEach = numbers.some(
    ({ header, index }) => index < lastName && isMeasure(header) && !isTotalLabel(header),
  );
  const names = namesAbove(
    table,
    numbers.filter(({ role, header, content }) => role !== 'ignore' && (header || content !== 'empty')),
    columns.length,
    measuresEach,
  );
  const parts = numbers.filter(({ index, role, header, content }) => {
    const { crop, variety } = names[index]!;
    const isSum =
      [variety, crop, header].some(isTotalLabel) || (index > lastName && isMeasure(header) && !measuresEach);
    return role !== 'ignore' && content !== 'empty' && !isSum && !isAside(variety);
  });
  const early = rows.slice(0, 500).map(([, cells]) => cells);
  const figures = parts.filter(
    (column, at) =>
      (at > 0 && at < parts.length - 1) ||
      !sumsUp(
        column,
        parts.filter((other) => other !== column),
        early,
      ),
  );
  const series = seriesOf(figures, rows, ({ index }) => {
    const { crop, variety, measure } = names[index]!;
    return { key: `${crop}|${variety}`, measure };
  });
  const shared = rows.map(([, cells]) => cellsByRole(cells, keys));
  const entries = rows.flatMap(([row, cells, heading], dateIndex) =>
    series.flatMap(({ first, read }): Entry | [] => {
      const picked = read(cells);
      if (!picked) return [];
      const { crop = heading.crop, variety } = names[first.index]!;
      return {
        row,
        dateIndex,
        weights: picked.weights,
        cells: { ...shared[dateIndex], variety, crop, fruit: picked.fruit },
      };
    }),
  );
  return { entries, dates: dateParts(rows, shared) };
}

/** A row or a few for each variety, and a column or a few for each date. */
export function acrossEntries(table: Table, columns: readonly Column[]): Entries {
  const rows = bodyRows(table, columns);
  const isDated = ({ header }: Column): boolean => Boolean(writtenDate(header)) || isSerialDate(header);
  const start = columns.findIndex(isDated);
  // Figures under a mistyped date are listed with the reason, and not passed over.
  const isMisdated = ({ index, header, role, content }: Column): boolean =>
    index > start &&
    content === 'number' &&
    !role &&
    /\d|^\p{L}+ \(/u.test(header) &&
    !isTotalLabel(header) &&
    !isYear(header);
  const dated = columns.filter(
    (column) => column.role !== 'ignore' && (isDated(column) || isMisdated(column)),
  );
  const keys = columns.filter(
    (column) => !dated.includes(column) && column.content !== 'number' && column.role !== 'notes',
  );
  const measures = table.heads.filter((cells) => dated.some(({ index }) => isMeasure(cells[index]))).pop();
  const series = seriesOf(dated, rows, ({ header, index }) => ({
    key: header,
    measure: textOf(measures?.[index]),
  }));

  const entries: Entry[] = [];
  let crop: Cell | undefined;
  let last: { variety?: Cell; measures: unknown[]; entries: Entry[] } = { measures: [], entries: [] };
  for (const [row, cells, heading] of rows) {
    const { variety: written, unit: unitCell, ...shared } = cellsByRole(cells, keys);
    // A crop is often named once, beside or above its first variety.
    crop = shared.crop ?? heading.crop ?? crop;
    if (isAside(written)) continue;
    const split = splitHeader(written);
    const measure = measureOf(unitCell ?? split.measure);
    const variety =
      (measure && !unitCell ? split.name : written) || (measure && !shared.crop ? last.variety : undefined);
    // A row of counts and a row of weights for one variety are the same harvests.
    if (!measure || variety !== last.variety || last.measures.includes(measure))
      last = { variety, measures: [], entries: [] };
    last.measures.push(measure);
    for (const [dateIndex, { read }] of series.entries()) {
      const picked = read(cells);
      if (!picked) continue;
      let entry = last.entries[dateIndex];
      if (!entry) {
        entry = {
          row,
          dateIndex,
          weights: [],
          cells: { ...shared, crop, variety, unit: measure ? undefined : unitCell },
        };
        entries.push((last.entries[dateIndex] = entry));
      }
      entry.cells.fruit ??= measure === 'count' ? picked.weights[0]?.cell : picked.fruit;
      if (measure !== 'count')
        entry.weights.push(...picked.weights.map((weight) => ({ ...weight, unit: weight.unit ?? measure })));
    }
  }
  return { entries, dates: series.map(({ first }) => ({ date: first.header })) };
}
