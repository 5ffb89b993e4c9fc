import type { IsoDate } from '../domain/dates';
import type { HarvestFacts } from '../domain/harvest';
import type { FieldsOf } from '../store/tables';

/** A workbook's numbers stay numbers, since they have no decimal mark to doubt. */
export type Cell = string | number;
export type Grid = Cell[][];

export const ROLES = [
  'date',
  'crop',
  'variety',
  'plant',
  'region',
  'fruit',
  'weight',
  'unit',
  'heaviest',
  'notes',
  'plants',
  'source',
  'vendor',
  'quantity',
  'packed',
  'year',
  'month',
  'day',
  'ignore',
] as const;
export const KINDS = ['harvests', 'plantings', 'seeds'] as const;
export const UNITS = ['g', 'kg', 'oz', 'lb'] as const;

export type Role = (typeof ROLES)[number];
export type Kind = (typeof KINDS)[number];
export type Unit = (typeof UNITS)[number];

/** What the grower has said about a file. Each answer overrules what the file suggests. */
export interface Answers {
  /** `count` says that a table's figures are numbers of fruit. */
  unit?: Unit | 'count';
  year?: number;
  dates?: 'dmy' | 'mdy';
  decimal?: 'point' | 'comma';
  kind?: Kind;
  /** By column, counted from 0. */
  columns?: Record<number, Role>;
  /** The crops, or the varieties' columns, to take. */
  only?: string[];
  /** A row with no date has the date of the row above. */
  fillDates?: boolean;
}

export interface Question {
  option: 'unit' | 'year' | 'dates' | 'decimal' | 'kind' | 'column';
  message: string;
}

/** Rows count from 1, as a spreadsheet shows them. */
export interface Skipped {
  row: number;
  reason: string;
}

interface Placed {
  row: number;
  /** Empty when the row names none. */
  variety: string;
  label: string;
  region: string;
}

export type HarvestRecord = Placed & HarvestFacts;
/** `date` places it in a season. `transplantDate` is null when the file gives only the year. */
export type PlantingRecord = Placed & {
  date: IsoDate;
  transplantDate: IsoDate | null;
  count: number;
  died: boolean;
  notes: string | null;
};
export type SeedRecord = { row: number; variety: string } & Omit<
  FieldsOf<'seedLot'>,
  'varietyId' | 'createdAt'
>;

export interface Records {
  harvests: HarvestRecord[];
  plantings: PlantingRecord[];
  seeds: SeedRecord[];
}

export const UNNAMED_VARIETY = 'Unnamed variety';
