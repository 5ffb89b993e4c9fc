import type { IsoDate } from '../domain/dates';
import { harvestCheck } from '../domain/harvest';
import { refuse, Refused } from '../domain/refusal';
import { isBlank } from './cells';
import { chooseGroups, type Group, NO_CROP } from './choose-groups';
import type { Column } from './columns';
import { readDates } from './date-cells';
import type { Entry } from './entries';
import { readFigures } from './figures';
import { findTables } from './find-tables';
import { entriesOf, type Layout, layoutsOf } from './read-tables';
import { notesOf, placeOf, plantingOf, seedLotOf } from './records';
import type { Answers, Grid, Kind, Question, Records, Role, Skipped } from './types';

/** What was understood of a sheet. While there are questions, there are no records. */
export interface Reading {
  kind: Kind;
  shape: Layout['shape'];
  columns: Column[];
  /** The crops or the varieties' columns that the sheet has, and whether each is taken. */
  groups: Group[];
  /** What was settled where the cells alone don't say, for the grower to see and change. */
  settled: Pick<Answers, 'unit' | 'year' | 'dates' | 'decimal'>;
  questions: Question[];
  records: Records;
  skipped: Skipped[];
}

export const NO_DATE = 'It has no date';
const ROWS_BETWEEN_PAUSES = 4000;

/** Lets the screen draw during a long job. */
const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

export async function readSheet(
  { name, grid }: { name: string; grid: Grid },
  answers: Answers,
): Promise<Reading> {
  const { main, layouts, skipped: otherTables } = layoutsOf(findTables(grid), name, answers);
  const { kind, shape, columns, hints, question } = main;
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
  if (question) return { ...reading, questions: [question] };

  await pause();
  const { entries, dateCells } = entriesOf(layouts);
  await pause();
  const { groups, taken } = chooseGroups(entries, shape !== 'rows', answers.only);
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
  const questions = [...dateQuestions, ...figures.questions];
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
    if (entry.fault) refuse(entry.fault);
    const written = dates[entry.dateIndex] ?? null;
    const date: IsoDate | null =
      written === null || typeof written === 'string' ? written : refuse(written.fault);
    // It may be a tomato or not, so it is listed rather than passed over.
    if (namesCrops && !answers.only && isBlank(entry.cells.crop)) refuse('It names no crop');
    if (kind === 'seeds') records.seeds.push(seedLotOf(entry, date, column('quantity')?.header ?? ''));
    else if (kind === 'plantings') records.plantings.push(plantingOf(entry, date, sheetYear));
    else {
      const facts = check({ date: date ?? refuse(NO_DATE), notes: notesOf(entry), ...figures.of(entry) });
      // Several times faster than spreading both.
      records.harvests.push(Object.assign(placeOf(entry), facts));
    }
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
  return {
    ...reading,
    groups,
    settled,
    skipped: [...otherTables, ...skipped.values()].sort((a, b) => a.row - b.row),
  };
}
