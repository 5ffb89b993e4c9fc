import { textOf, wordsOf } from './cells';
import { columnContent, type Content, isSerialDate } from './contents';
import { isWeekday, writtenDate } from './date-cells';
import type { Table } from './find-tables';
import { amountsOf, unitsIn } from './number-cells';
import type { Answers, Cell, Kind, Role, Unit } from './types';
import {
  isAside,
  isMeasure,
  isPlainMeasure,
  isTomato,
  isTotalLabel,
  measureOf,
  namesCrop,
  roleOfHeader,
  splitHeader,
} from './vocabulary';

export interface Column {
  index: number;
  header: string;
  content: Content;
  sample: Cell[];
  role: Role | undefined;
  /** The one unit that its header names. */
  unit: Unit | undefined;
  /** Whether it only numbers the rows. */
  isRowNumber: boolean;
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

const saysVariety = ({ header }: Column): boolean => /variet|cultivar/i.test(header);

const says = (columns: readonly Column[], pattern: RegExp): boolean =>
  columns.some(({ header }) => pattern.test(wordsOf(header)));

function roleByHeader(header: string, content: Content, sample: Cell[]): Role | undefined {
  const role = roleOfHeader(header);
  if (content === 'date') return role === 'notes' || role === 'packed' ? role : 'date';
  if (content !== 'text') return role;
  // "Tomatoes" or "Fruit" above words names what was picked, and doesn't count it.
  if (role === 'fruit' || role === 'plants') return sample.some((cell) => amountsOf(cell)) ? role : 'variety';
  // As in "Variety (weights in oz)".
  if (role === 'weight' && !sample.some((cell) => amountsOf(cell)))
    return roleOfHeader(splitHeader(header).name);
  return role === 'day' || sample.every(isWeekday) ? 'ignore' : role;
}

function numbersRows(header: string, sample: Cell[], index: number): boolean {
  // Three counts of 1, 2 and 3 could be chance, unless they stand first.
  const enough = sample.length > (index === 0 ? 1 : 4);
  const couldBe = header ? /(?:^| )(?:#|no\.?|nr\.?|number|id)$/i.test(header) : index === 0;
  return enough && couldBe && sample.every((cell, at) => Number(cell) === at + 1);
}

/** Of several dates, the picking or the planting out is the one. */
const HARVEST_DATES = [
  /harvest|pick/,
  /^date$/,
  /^(?!.*(?:timestamp|plant|sow|start|seed))/,
  /timestamp/,
  /(?:)/,
];
const OTHER_DATES = [
  /transplant|\bout\b|ground/,
  /plant/,
  /^date$/,
  /^(?!.*(?:timestamp|sow|start|harvest|pick|expir))/,
  /(?:)/,
];

/** Finds the names where no header says which they are. */
function findNames(columns: Column[], open: Column[], datesAcross: boolean): void {
  const has = (role: Role): boolean => columns.some((column) => column.role === role);
  const fullest = Math.max(...columns.map(({ sample }) => sample.length));
  const texts = open.filter(({ content }) => content === 'text');
  for (const column of texts) {
    const distinct = [...new Set(column.sample)];
    if (!column.role && distinct.every((cell) => isMeasure(cell) && measureOf(cell))) column.role = 'unit';
    // Words in only a few rows are remarks.
    if (
      !column.role &&
      !datesAcross &&
      column.sample.length * 2 <= fullest &&
      (has('variety') || (column.index > 1 && !has('crop')))
    )
      column.role = 'notes';
    const listsCrops =
      distinct.some(isTomato) &&
      (distinct.every(isTomato) ||
        (!saysVariety(column) && distinct.some((cell) => namesCrop(cell) && !isTomato(cell))));
    if (listsCrops && !has('crop') && [undefined, 'variety', 'plant'].includes(column.role))
      column.role = 'crop';
  }
  if (has('variety')) return;
  const unknown = texts.filter(({ role, header }) =>
    // The corner of a table with its dates across may say "Date" or "Grams".
    role
      ? datesAcross && (role === 'weight' || role === 'date' || /^week/i.test(header))
      : !(has('crop') && /categor|family/i.test(header)),
  );
  const areCodes = ({ sample }: Column): boolean => sample.every((cell) => /^\D{0,3}\d+$/.test(textOf(cell)));
  // With "Roma (g)" and "Sungold (g)", the names are in the header.
  const weighed = open.filter(({ unit, header }) => unit && splitHeader(header).name && !isAside(header));
  // Words to the right of several columns of figures are remarks on them.
  const followsFigures = ({ index }: Column): boolean =>
    open.filter(
      (column) => column.index < index && column.header && !column.role && column.content === 'number',
    ).length > 1;
  const names =
    texts.find((column) => column.role === 'plant' && !areCodes(column)) ??
    ((unknown.length === 1 && weighed.length < 2 && !followsFigures(unknown[0]!)) || datesAcross
      ? unknown[0]
      : undefined);
  if (names) names.role = 'variety';
}

/** Leaves out a list that stands beside the table, past an empty column, with a column of names of its own. */
function ignoreSideList(columns: Column[], open: Column[]): void {
  const [first, second] = columns
    .filter(({ role }) => role === 'variety' || role === 'crop')
    .filter((column, _, all) => column.role === all[all.length - 1]!.role);
  const gap = columns.findLast(
    ({ index, header, content }) =>
      first && second && index > first.index && index < second.index && !header && content === 'empty',
  );
  for (const column of open) if (gap && column.index > gap.index) column.role = 'ignore';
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
    const isRowNumber =
      numbersRows(header, sample, index) && !['plant', 'region', 'day'].includes(roleOfHeader(header) ?? '');
    const guess = isRowNumber
      ? 'ignore'
      : table.datesAcross && writtenDate(header)
        ? undefined
        : roleByHeader(header, content, sample);
    const role = answered[index] ?? (guess && taken.has(guess) && guess !== 'notes' ? 'ignore' : guess);
    return {
      index,
      header,
      content,
      sample,
      role,
      isRowNumber,
      unit: units.length === 1 ? units[0] : undefined,
    };
  });
  const has = (role: Role): boolean => columns.some((column) => column.role === role);
  const open = columns.filter(({ index }) => !(index in answered));

  ignoreSideList(columns, open);
  findNames(columns, open, table.datesAcross);
  if (!has('date') && !has('month') && !table.datesAcross) {
    const serials = open.find(
      ({ role, sample }) => (!role || role === 'day') && sample.length > 0 && sample.every(isSerialDate),
    );
    if (serials) serials.role = 'date';
  }
  const dateRank = ({ header }: Column): number =>
    (has('weight') || has('fruit') || !says(columns, /plant|sow|start|seed/)
      ? HARVEST_DATES
      : OTHER_DATES
    ).findIndex((words) => words.test(wordsOf(header)));
  // Of any other role that stands twice, the first is the one.
  for (const role of SINGLE_ROLES) {
    const same = columns.filter((column) => column.role === role);
    if (role === 'date')
      same.sort(
        (a, b) => Number(a.content === 'empty') - Number(b.content === 'empty') || dateRank(a) - dateRank(b),
      );
    if (role === 'variety') same.sort((a, b) => Number(saysVariety(b)) - Number(saysVariety(a)));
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
    ({ content, role, header, isRowNumber }) =>
      content === 'number' &&
      !isRowNumber &&
      !isTotalLabel(header) &&
      !isAside(header) &&
      !['date', 'year', 'month', 'day'].includes(role ?? ''),
  );
  // "Tomatoes (lb)" is a measure, unless other crops stand beside it.
  const hasCrops = table.heads.some((cells) =>
    cells.slice(1).some((cell) => namesCrop(splitHeader(cell).name) && !isTomato(cell)),
  );
  const measures = figures
    .filter(({ header }) => (hasCrops ? isMeasure(header) : isPlainMeasure(header)))
    .map(({ header }) => wordsOf(header));
  const others = figures.length - measures.length;
  // After two names, a measure is their total.
  const namesFirst = figures.length > 2 && figures.slice(0, 2).every(({ role, header }) => header && !role);
  return (
    (measures.length === 0 && others > 0) ||
    new Set(measures).size < measures.length ||
    others > 2 ||
    namesFirst
  );
}

/** Undefined when the columns could be either harvests or plantings. */
export function kindOf(columns: readonly Column[]): Kind | undefined {
  const has = (...roles: Role[]): boolean => columns.some(({ role }) => role && roles.includes(role));
  if (has('packed') && !(has('weight') && has('date'))) return 'seeds';
  if (
    has('weight', 'fruit', 'heaviest') ||
    columns.some(
      ({ sample, content }) => content === 'number' && sample.some((cell) => amountsOf(cell)?.[0]?.unit),
    )
  )
    return 'harvests';
  if (has('plants') || says(columns, /planted|planting|transplant/)) return 'plantings';
  // Sowing is neither a planting out nor a packet in the box.
  if (says(columns, /\bsow/) && !has('source', 'vendor')) return undefined;
  if (has('source', 'vendor') || says(columns, /seeds|packets/)) return 'seeds';
  if (says(columns, /harvest|pick/)) return 'harvests';
  if (!has('date', 'month')) return undefined;
  if (has('region'))
    return has('quantity')
      ? undefined
      : columns.some(({ role, content }) => !role && content === 'number')
        ? 'harvests'
        : 'plantings';
  return 'harvests';
}
