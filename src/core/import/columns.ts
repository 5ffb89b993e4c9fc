import { textOf, wordsOf } from './cells';
import { writtenDate } from './date-cells';
import { columnContent, type Content, isSerialDate, type Table } from './find-header';
import { amountsOf, unitOfWord, unitsIn } from './number-cells';
import type { Answers, Cell, Kind, Role, Unit } from './types';
import { isTomato, isTotalLabel, nameInHeader, namesCrop, roleOfHeader } from './vocabulary';

export interface Column {
  index: number;
  header: string;
  content: Content;
  sample: Cell[];
  role: Role | undefined;
  /** The one unit that its header names. */
  unit: Unit | undefined;
}

const SINGLE_ROLES: Role[] = [
  'date',
  'crop',
  'variety',
  'plant',
  'region',
  'unit',
  'heaviest',
  'plants',
  'source',
  'vendor',
  'packed',
  'year',
];

function roleByHeader(header: string, content: Content, sample: Cell[]): Role | undefined {
  const role = roleOfHeader(header);
  if (content === 'date') return role === 'notes' || role === 'packed' ? role : 'date';
  if (content !== 'text') return role;
  // "Tomatoes" or "Fruit" above words names what was picked, and doesn't count it.
  if (role === 'fruit' || role === 'plants') return sample.some((cell) => amountsOf(cell)) ? role : 'variety';
  // As in "Variety (weights in oz)".
  if (role === 'weight' && !sample.some((cell) => amountsOf(cell))) return roleOfHeader(nameInHeader(header));
  return role === 'day' ? 'ignore' : role;
}

/** Each column's role: as answered, else by its header, else by what it holds. */
export function readColumns(table: Table, answers: Answers): Column[] {
  const width = Math.max(table.header.length, table.samples.length);
  const answered = answers.columns ?? {};
  const taken = new Set(Object.values(answered));
  const columns = Array.from({ length: width }, (_, index): Column => {
    const header = textOf(table.header[index]);
    const sample = table.samples[index] ?? [];
    const content = columnContent(sample);
    const units = unitsIn(wordsOf(header));
    const guess =
      table.datesAcross && writtenDate(header) ? undefined : roleByHeader(header, content, sample);
    const role = answered[index] ?? (guess && taken.has(guess) && guess !== 'notes' ? 'ignore' : guess);
    return { index, header, content, sample, role, unit: units.length === 1 ? units[0] : undefined };
  });
  const has = (role: Role): boolean => columns.some((column) => column.role === role);
  const open = columns.filter(({ index }) => !(index in answered));

  for (const column of open.filter(({ content }) => content === 'text')) {
    const distinct = [...new Set(column.sample)];
    if (!column.role && distinct.every((cell) => unitOfWord(wordsOf(cell)))) column.role = 'unit';
    const listsCrops =
      distinct.some(isTomato) &&
      (distinct.every(isTomato) || distinct.some((cell) => namesCrop(cell) && !isTomato(cell)));
    if (listsCrops && !has('crop') && [undefined, 'variety', 'plant'].includes(column.role))
      column.role = 'crop';
  }
  if (!has('date') && !has('month') && !table.datesAcross) {
    const serials = open.find(
      ({ role, sample }) => (!role || role === 'day') && sample.length > 0 && sample.every(isSerialDate),
    );
    if (serials) serials.role = 'date';
  }
  if (!has('variety')) {
    const texts = open.filter(
      ({ role, content }) => content === 'text' && (!role || (table.datesAcross && role === 'weight')),
    );
    const areCodes = ({ sample }: Column): boolean =>
      sample.every((cell) => /^\D{0,3}\d+$/.test(textOf(cell)));
    const names =
      open.find((column) => column.role === 'plant' && column.content === 'text' && !areCodes(column)) ??
      (texts.length === 1 || table.datesAcross ? texts[0] : undefined);
    if (names) names.role = 'variety';
  }
  // Of several dates, the picking or the planting out is the one. Of any other role that stands twice, it is the first.
  const dateRank = ({ header }: Column): number =>
    ['harvest|pick', 'transplant|planted|out', ''].findIndex((words) =>
      new RegExp(words).test(wordsOf(header)),
    );
  const isHarvestLog = has('weight') || has('fruit');
  for (const role of SINGLE_ROLES) {
    const same = columns.filter((column) => column.role === role);
    if (role === 'date')
      same.sort((a, b) =>
        isHarvestLog ? dateRank(a) - dateRank(b) : Number(dateRank(b) === 1) - Number(dateRank(a) === 1),
      );
    if (role === 'variety')
      same.sort(
        (a, b) => Number(/variet|cultivar/i.test(b.header)) - Number(/variet|cultivar/i.test(a.header)),
      );
    for (const other of same.slice(1)) other.role = 'ignore';
  }
  return columns;
}

/** Whether the figures are in a column for each variety, with the dates down the side. */
export function hasVarietyColumns(table: Table, columns: readonly Column[], answers: Answers): boolean {
  const names = columns.some(
    ({ role, content }) => content === 'text' && (role === 'variety' || role === 'crop' || role === 'plant'),
  );
  if (names || table.headerRow < 0 || table.datesAcross || (answers.kind ?? 'harvests') !== 'harvests')
    return false;
  if (
    !columns.some(({ role }) => role === 'date' || role === 'month') ||
    Object.values(answers.columns ?? {}).some((role) => role === 'weight' || role === 'fruit')
  )
    return false;
  const figures = columns.filter(
    ({ content, role, header }) =>
      content === 'number' &&
      !isTotalLabel(header) &&
      !['ignore', 'heaviest', 'date', 'year', 'month', 'day'].includes(role ?? ''),
  );
  const measures = figures.filter(({ header }) => !nameInHeader(header)).map(({ header }) => wordsOf(header));
  return (
    measures.length === 0 || new Set(measures).size < measures.length || figures.length - measures.length > 2
  );
}

/** Undefined when the columns could be either harvests or plantings. */
export function kindOf(columns: readonly Column[]): Kind | undefined {
  const has = (...roles: Role[]): boolean => columns.some(({ role }) => role && roles.includes(role));
  const says = (pattern: RegExp): boolean => columns.some(({ header }) => pattern.test(wordsOf(header)));
  if (
    has('weight', 'fruit', 'heaviest') ||
    columns.some(
      ({ sample, content }) => content === 'number' && sample.some((cell) => amountsOf(cell)?.[0]?.unit),
    )
  )
    return 'harvests';
  if (has('plants') || says(/planted|planting|transplant/)) return 'plantings';
  if (has('source', 'vendor', 'packed') || says(/seeds|packets/)) return 'seeds';
  if (says(/harvest|pick/)) return 'harvests';
  if (!has('date', 'month')) return undefined;
  if (has('region'))
    return has('quantity')
      ? undefined
      : columns.some(({ role, content }) => !role && content === 'number')
        ? 'harvests'
        : 'plantings';
  return 'harvests';
}
