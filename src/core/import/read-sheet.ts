import type { IsoDate } from '../domain/dates';
import { harvestCheck } from '../domain/harvest';
import { foldName } from '../domain/names';
import { refuse, Refused } from '../domain/refusal';
import { isBlank, once, textOf, wordsOf } from './cells';
import { type Column, hasVarietyColumns, kindOf, readColumns } from './columns';
import { readDates } from './date-cells';
import { type Entry, listEntries } from './entries';
import { readFigures } from './figures';
import { findTable, type Table } from './find-header';
import { amountsOf, unitsIn } from './number-cells';
import { notesOf, placeOf, plantingOf, seedLotOf } from './records';
import type { Answers, Grid, Kind, Question, Records, Role, Skipped } from './types';
import { isCrop, isTomato } from './vocabulary';
import { acrossEntries, downEntries } from './wide-entries';

/** What was understood of a sheet. While there are questions, there are no records. */
export interface Reading {
  kind: Kind;
  shape: 'rows' | 'datesDown' | 'datesAcross';
  columns: Column[];
  /** The crops or the varieties' columns that the sheet has, and whether each is taken. */
  groups: { name: string; taken: boolean }[];
  /** What was settled where the cells alone don't say, for the grower to see and change. */
  settled: Pick<Answers, 'unit' | 'year' | 'dates' | 'decimal'>;
  questions: Question[];
  records: Records;
  skipped: Skipped[];
}

export const NO_DATE = 'It has no date';
const NO_CROP = 'No crop named';
const ROWS_BETWEEN_PAUSES = 4000;

/** Lets the screen draw during a long job. */
export const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

/** The year and the unit that the sheet's name, its titles and its headers give, where they give just one. */
function titleHints(
  grid: Grid,
  table: Table,
  sheetName: string,
  wide: boolean,
): { year?: number; unit?: Answers['unit'] } {
  const titles = [
    sheetName,
    ...grid.slice(0, Math.max(0, table.headerRow)).flat().map(textOf),
    ...(wide ? table.header.slice(0, table.datesAcross ? 3 : 1).map(textOf) : []),
  ]
    // A line such as "Exported 2027-01-06" says when the file was made, and not when anything was picked.
    .filter((title) => !/\d[-/.]\d\d?[-/.]\d|export|print|updat|generat|creat/i.test(title));
  const years = new Set(titles.join(' ').match(/\b(?:19|20)\d\d\b/g));
  const words = wordsOf(titles.join(' '));
  const units = unitsIn(words);
  const counts = wide && units.length === 0 && /\b(?:counts?|number of)\b/.test(words);
  return {
    year: years.size === 1 ? Number([...years][0]) : undefined,
    unit: counts ? 'count' : units.length === 1 ? units[0] : undefined,
  };
}

/** Tomatoes are taken where crops are named, and everything where they aren't. */
function chooseGroups(
  entries: readonly Entry[],
  wide: boolean,
  only: string[] | undefined,
): { groups: Reading['groups']; taken: Entry[] } {
  const fold = once((cell: Entry['cells']['crop']) => foldName(textOf(cell)));
  const wanted = only && new Set(only.map(foldName));
  const byCrop = entries.some(({ cells }) => !isBlank(cells.crop));
  const namesAreCrops =
    wide && !byCrop && [...new Set(entries.map(({ cells }) => cells.variety))].some(isTomato);
  const tomato = once((name: string) =>
    byCrop ? isTomato(name) : !namesAreCrops || isTomato(name) || !isCrop(name),
  );
  const groups = new Map<string, Reading['groups'][number]>();
  const taken = entries.flatMap((entry) => {
    const { crop, variety } = entry.cells;
    const name = byCrop ? textOf(crop) || NO_CROP : textOf(variety);
    const takes = wanted
      ? wanted.has(fold(name)) || wanted.has(fold(variety))
      : name === NO_CROP || tomato(name);
    if ((byCrop || wide) && !groups.get(fold(name))?.taken) groups.set(fold(name), { name, taken: takes });
    return !takes
      ? []
      : namesAreCrops
        ? { ...entry, cells: { ...entry.cells, crop: variety, variety: undefined } }
        : entry;
  });
  return { groups: [...groups.values()], taken };
}

function columnQuestions(columns: Column[], kind: Kind): Question[] {
  const has = (...roles: Role[]): boolean => columns.some(({ role }) => role && roles.includes(role));
  const unknown = (content: Column['content']): Column[] =>
    columns.filter((column) => !column.role && column.content === content);
  const ask = (message: string): Question[] => [{ option: 'column', message }];
  if (!has('variety', 'crop', 'plant') && (kind !== 'harvests' || unknown('text').length > 0))
    return ask('Which column names the variety?');
  if (kind !== 'harvests') return [];
  if (!has('date', 'month')) return ask('Which column has the date?');
  const numbers = unknown('number');
  const weights =
    numbers.length === 1
      ? numbers
      : numbers.filter(({ sample }) => sample.some((cell) => amountsOf(cell)?.[0]?.unit));
  // The unit is then asked for, unless the cells give it, so nothing is taken for a weight unseen.
  if (!has('weight') && weights.length === 1) weights[0]!.role = 'weight';
  return has('weight') || (has('fruit', 'quantity') && numbers.length === 0)
    ? []
    : ask('Which column has the weight, and which the number of fruit?');
}

export async function readSheet(
  { name, grid }: { name: string; grid: Grid },
  answers: Answers,
): Promise<Reading> {
  const table = findTable(grid);
  const columns = readColumns(table, answers);
  const shape = table.datesAcross
    ? 'datesAcross'
    : hasVarietyColumns(table, columns, answers)
      ? 'datesDown'
      : 'rows';
  const wide = shape !== 'rows';
  const guessedKind = wide ? 'harvests' : (answers.kind ?? kindOf(columns));
  const kind = guessedKind ?? 'harvests';
  const records: Records = { harvests: [], plantings: [], seeds: [] };
  const reading: Reading = {
    kind,
    shape,
    columns,
    groups: [],
    settled: {},
    questions: [],
    records,
    skipped: [],
  };
  const questions: Question[] = !guessedKind
    ? [{ option: 'kind', message: 'Does this sheet list harvests, plantings or seeds?' }]
    : wide
      ? []
      : columnQuestions(columns, kind);
  if (questions.length > 0) return { ...reading, questions };

  await pause();
  const { entries, dateCells } = { rows: listEntries, datesDown: downEntries, datesAcross: acrossEntries }[
    shape
  ](grid, table, columns);
  await pause();
  const { groups, taken } = chooseGroups(entries, wide, answers.only);
  const hints = titleHints(grid, table, name, wide);
  const column = (role: Role): Column | undefined => columns.find((each) => each.role === role);
  const { dates, order, year, questions: dateQuestions } = readDates(dateCells, answers, hints.year);
  if (answers.fillDates) dates.forEach((date, index) => (dates[index] = date ?? dates[index - 1] ?? null));
  await pause();
  const figures = readFigures(kind === 'harvests' ? taken : [], answers, {
    titleUnit: hints.unit,
    heaviestUnit: column('heaviest')?.unit,
  });
  const years = new Set(dates.flatMap((date) => (typeof date === 'string' ? Number(date.slice(0, 4)) : [])));
  const sheetYear = answers.year ?? (years.size === 1 ? [...years][0] : hints.year);
  questions.push(...dateQuestions, ...figures.questions);
  if (kind === 'plantings' && years.size === 0 && !sheetYear && !column('year') && questions.length === 0) {
    questions.push({ option: 'year', message: 'Which year were these planted in?' });
  }
  const settled = {
    unit: figures.unit,
    decimal: figures.decimal,
    dates: order,
    year: kind === 'plantings' && years.size === 0 ? sheetYear : year,
  };
  if (questions.length > 0) return { ...reading, groups, settled, questions };

  const namesCrops = groups.some((group) => group.name === NO_CROP);
  const check = harvestCheck({ count: true, weight: true });
  function take(entry: Entry): void {
    const written = dates[entry.dateIndex] ?? null;
    const date: IsoDate | null =
      written === null || typeof written === 'string' ? written : refuse(written.fault);
    // It may be a tomato or not, so it is listed rather than passed over.
    if (namesCrops && !answers.only && isBlank(entry.cells.crop)) refuse('It names no crop');
    if (kind === 'seeds') records.seeds.push(seedLotOf(entry, date, column('quantity')?.header ?? ''));
    else if (kind === 'plantings') records.plantings.push(plantingOf(entry, date, sheetYear));
    else
      records.harvests.push({
        ...placeOf(entry),
        ...check({ date: date ?? refuse(NO_DATE), ...figures.of(entry), notes: notesOf(entry) }),
      });
  }
  const skipped = new Map<string, Skipped>();
  for (const [index, entry] of taken.entries()) {
    if (index % ROWS_BETWEEN_PAUSES === 0) await pause();
    try {
      take(entry);
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      skipped.set(`${entry.row} ${error.message}`, { row: entry.row, reason: error.message });
    }
  }
  return { ...reading, groups, settled, skipped: [...skipped.values()] };
}
