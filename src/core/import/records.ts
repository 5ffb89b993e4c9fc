import type { IsoDate } from '../domain/dates';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../domain/inputs';
import { tidyName } from '../domain/names';
import { refuse } from '../domain/refusal';
import { textOf, wordsOf } from './cells';
import { writtenDate } from './date-cells';
import type { Entry } from './entries';
import { countIn } from './figures';
import type { Cell, PlantingRecord, SeedRecord } from './types';
import { varietyInCrop } from './vocabulary';

const MOST_PLANTS_IN_A_ROW = 1000;

function nameIn(cell: Cell | undefined): string {
  const name = cell === undefined ? '' : tidyName(textOf(cell));
  return name.length > MAX_NAME_LENGTH ? refuse(`A name is longer than ${MAX_NAME_LENGTH} characters`) : name;
}

export function notesOf({ cells }: Entry): string | null {
  const notes = textOf(cells.notes);
  return notes.length > MAX_NOTES_LENGTH
    ? refuse('The note is longer than 20,000 characters')
    : notes || null;
}

export function placeOf({ row, cells }: Entry): Pick<PlantingRecord, 'row' | 'variety' | 'label' | 'region'> {
  return {
    row,
    variety: nameIn(cells.variety) || nameIn(varietyInCrop(textOf(cells.crop))),
    label: nameIn(cells.plant),
    region: nameIn(cells.region),
  };
}

function yearIn(cell: Cell | undefined): number | null {
  if (cell === undefined) return null;
  const year =
    writtenDate(cell)?.year ??
    Number(
      /^'?(\d\d)$|\b((?:19|20)\d\d)\b/
        .exec(textOf(cell).replace(/^([12])[.,\s](?=\d{3}$)/, '$1'))
        ?.slice(1)
        .join(''),
    );
  return year < 100 ? year + 2000 : year || refuse(`“${textOf(cell)}” is not a year`);
}

export function plantingOf(
  entry: Entry,
  transplantDate: IsoDate | null,
  sheetYear: number | undefined,
): PlantingRecord {
  const count = countIn(entry.cells.plants ?? entry.cells.quantity) ?? 1;
  if (!Number.isInteger(count) || count < 1 || count > MOST_PLANTS_IN_A_ROW)
    refuse('The number of plants must be a whole number from 1 to 1,000');
  const date = transplantDate ?? `${yearIn(entry.cells.year) ?? sheetYear ?? refuse('It has no date')}-07-01`;
  const notes = notesOf(entry);
  // Only a note that plainly says so. "One died" and "nearly died" stay notes.
  return {
    ...placeOf(entry),
    date,
    transplantDate,
    count,
    notes,
    died: /^(?:all )?(?:died|dead)\b(?! back)/.test(wordsOf(notes ?? '')),
  };
}

const SOURCES: [SeedRecord['source'], RegExp][] = [
  ['purchased', /^(?:purchased?|bought|buy)$/],
  ['saved', /^(?:(?:self|home) )?(?:saved?|own)(?: seeds?)?$/],
  ['traded', /^(?:seed )?(?:traded?|swap(?:ped)?|exchanged?)$/],
  ['gifted', /^(?:gift(?:ed)?|given|free)$/],
];

export function seedLotOf(entry: Entry, acquiredDate: IsoDate | null, quantityHeader: string): SeedRecord {
  const { cells } = entry;
  const source = SOURCES.find(([, pattern]) => pattern.test(wordsOf(cells.source)))?.[0] ?? null;
  const quantity = countIn(cells.quantity);
  if (quantity !== null && (!Number.isInteger(quantity) || quantity < 0))
    refuse('The quantity must be a whole number');
  const unitWords = wordsOf(cells.unit) || wordsOf(cells.quantity) || wordsOf(quantityHeader);
  return {
    row: entry.row,
    variety: placeOf(entry).variety,
    source,
    // A source that is none of the four is the name of a seller or a friend.
    vendor: [nameIn(cells.vendor), source ? '' : nameIn(cells.source)].filter(Boolean).join(', ') || null,
    quantity,
    unit: /pack|pkt/.test(unitWords) ? 'packets' : 'seeds',
    acquiredDate,
    yearPacked: yearIn(cells.packed ?? cells.year),
    notes: notesOf(entry),
  };
}
