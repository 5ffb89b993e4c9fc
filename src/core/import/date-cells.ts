import { addDays, isDate, type IsoDate } from '../domain/dates';
import { once, textOf, wordsOf } from './cells';
import type { Answers, Cell, Question } from './types';

/** English, German, French, Spanish, Italian, Dutch and Portuguese, in full and cut short. */
const MONTHS = [
  'january januar janvier enero gennaio januari janeiro janner',
  'february februar fevrier febrero febbraio februari fevereiro',
  'march marz mrz mars marzo maart mrt marco',
  'april avril abril aprile',
  'may mai mayo maggio mei maio',
  'june juni juin junio giugno junho',
  'july juli juillet julio luglio julho',
  'august aout agosto augustus',
  'september septembre septiembre settembre setembro',
  'october oktober octobre octubre ottobre outubro',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dicembre dezembro',
].map((names) => names.split(' '));

const WEEKDAY = /\b(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b\.?/;
const TIME = /(?:t|,?\s+(?:at\s+)?)\d{1,2}:\d\d.*$/;

/** With `open`, the two numbers are as written, and either may be the month. */
interface Written {
  year: number | null;
  month: number;
  day: number;
  open?: true;
}

function fullYear(digits: string | undefined): number | null {
  return digits ? Number(digits) + (digits.length <= 2 ? 2000 : 0) : null;
}

function monthOf(word: string): number {
  return MONTHS.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;
}

export function isMonthName(cell: Cell | undefined): boolean {
  const word = wordsOf(cell);
  return word.length >= 3 && !/\d/.test(textOf(cell)) && monthOf(word) > 0;
}

export const isWeekday = (cell: Cell): boolean => wordsOf(cell).replace(WEEKDAY, '') === '';

function withMonthName(text: string): Written | null {
  const parts =
    text
      .replace(/(\d)(?:st|nd|rd|th|er)\b/, '$1')
      .replace(/\b(?:of|de)\b/g, ' ')
      .match(/[a-z]+|\d+/g) ?? [];
  const [word, ...otherWords] = parts.filter((part) => part >= 'a');
  const numbers = parts.filter((part) => part < 'a');
  const month = word && word.length >= 3 && otherWords.length === 0 ? monthOf(word) : 0;
  const [day, year, extra] = numbers[0]?.length === 4 ? [numbers[1], numbers[0], numbers[2]] : numbers;
  return month && day && day.length <= 2 && !extra && year?.length !== 3
    ? { year: fullYear(year), month, day: Number(day) }
    : null;
}

/** `bare` also takes what could as well be a number: a serial date, 20260805, or 5.8. */
export function writtenDate(cell: Cell | undefined, bare = false): Written | null {
  const text = textOf(cell)
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‐-―]/g, '-')
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/^(?:mo|di|mi|do|fr|sa|so)[., ]+(?=\d)/, '')
    .replace(/^(?:week (?:of|ending|beginning|commencing|starting)|w\/[ce]) /, '')
    .replace(/^[\s,']+|[\s,()]+$/g, '');
  if (text.length > 40) return null;
  if (bare && /^[2-7]\d{4}(?:[.,]\d+)?$/.test(text))
    return writtenDate(addDays('1899-12-30', parseInt(text, 10)));
  const yearFirst =
    /^(\d{4})[-/.年 ] ?(\d\d?)[-/.月 ] ?(\d\d?)[.日]?$/.exec(text) ??
    (bare ? /^(\d{4})(\d\d)(\d\d)$/.exec(text) : null);
  if (yearFirst)
    return { year: Number(yearFirst[1]), month: Number(yearFirst[2]), day: Number(yearFirst[3]) };
  const yearLast = /^(\d\d?)[-/.] ?(\d\d?)(?:\.|[-/.] ?(\d{4}|\d\d))?$/.exec(text);
  if (!yearLast) return withMonthName(text);
  // A workbook's 5.1 may have been typed as 5.10.
  if (/^\d+\.\d+$/.test(text) && (!bare || typeof cell === 'number')) return null;
  return { year: fullYear(yearLast[3]), month: Number(yearLast[1]), day: Number(yearLast[2]), open: true };
}

/** Whether dates such as 26-07-20 begin with the year: their first number stays while their last one moves. */
function beginWithYear(dates: readonly Written[]): boolean {
  const [firsts, lasts] = [new Set(dates.map(({ month }) => month)), new Set(dates.map(({ year }) => year))];
  return (
    dates.every(({ month, day, year }) => month > 12 && day <= 12 && year !== null && year <= 2031) &&
    lasts.size > Math.max(2, firsts.size)
  );
}

/** Whether the months run on across New Year with none in the middle of the year, as a southern season's do. */
function isSouthern(months: readonly number[]): boolean {
  const crosses = months.some((month, at) => at > 0 && Math.abs(month - months[at - 1]!) >= 9);
  return crosses && !months.some((month) => month === 7 || month === 8);
}

export interface DateColumn {
  /** For each cell: its date, a fault, or null when it is empty. */
  dates: (IsoDate | { fault: string } | null)[];
  questions: Question[];
  /** What was settled, where the cells left it open. */
  order?: Answers['dates'];
  year?: number;
}

/** Reads a column of dates, settling the order of day and month, and any missing year, from all of its cells. */
export function readDates(
  cells: readonly (Cell | undefined)[],
  answers: Answers,
  titleYear: number | undefined,
): DateColumn {
  const parse = once((cell: Cell | undefined) => writtenDate(cell, true));
  const short = [...new Set(cells)].filter((cell) => parse(cell)?.open);
  const yearFirst =
    !answers.dates &&
    short.every((cell) => /\D\d\d?\D\d\d$/.test(textOf(cell))) &&
    beginWithYear(short.map((cell) => parse(cell)!));
  const written = cells.map(
    yearFirst ? once((cell) => parse(parse(cell)?.open ? `20${textOf(cell)}` : cell)) : parse,
  );
  const distinct = [...new Set(written)].filter((date) => date !== null);
  const questions: Question[] = [];
  const example = (date: Written): string => `“${textOf(cells[written.indexOf(date)])}”`;

  const open = distinct.filter((date) => date.open);
  const dayFirst = open.some(({ month, day }) => month > 12 && month <= 31 && day <= 12);
  const monthFirst = open.some(({ month, day }) => day > 12 && day <= 31 && month <= 12);
  const order = answers.dates ?? (dayFirst === monthFirst ? undefined : dayFirst ? 'dmy' : 'mdy');
  const doubtful = open.find(({ month, day }) => month !== day);
  if (!order && doubtful)
    questions.push({
      option: 'dates',
      message: `Does the day or the month come first in ${example(doubtful)}?`,
    });

  const inOrder = ({ month, day, open }: Written): [month: number, day: number] =>
    open && order === 'dmy' ? [day, month] : [month, day];
  const southern = isSouthern(distinct.map((date) => inOrder(date)[0]));
  const yearsOn = (date: Written): number => (southern && inOrder(date)[0] < 7 ? 1 : 0);
  const years = new Set(distinct.flatMap((date) => (date.year === null ? [] : date.year - yearsOn(date))));
  const yearless = distinct.find((date) => date.year === null);
  const firstYear =
    answers.year ?? (years.size === 1 ? [...years][0] : years.size === 0 ? titleYear : undefined);
  if (yearless && !firstYear)
    questions.push({ option: 'year', message: `Which year is ${example(yearless)} in?` });

  let year = firstYear ?? 2000;
  let lastMonth = 0;
  const exists = once((iso: string) => isDate(iso) && iso >= '1900' && iso < '2200');
  const dates = written.map((date, index) => {
    if (!date) return textOf(cells[index]) ? { fault: `“${textOf(cells[index])}” is not a date` } : null;
    const [month, day] = inOrder(date);
    // A log that is kept all year runs on across New Year, in either direction.
    if (date.year === null && !southern)
      year += lastMonth === 12 && month === 1 ? 1 : lastMonth === 1 && month === 12 ? -1 : 0;
    if (month <= 12) lastMonth = month;
    const iso = `${date.year ?? year + yearsOn(date)}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
    return exists(iso) ? iso : { fault: `“${textOf(cells[index])}” is not a date` };
  });
  return {
    dates,
    questions,
    order: open.length > 0 ? order : undefined,
    year: yearless && firstYear ? firstYear : undefined,
  };
}
