import { foldName, sortKey } from '../../domain/names';
import { FRUIT_COLORS, FRUIT_TYPES, GROWTH_HABITS, SEED_SOURCES, SEED_UNITS } from '../../domain/vocabulary';
import { defineTable, field } from '../table';

export const variety = defineTable(
  {
    name: field.text,
    breeder: field.optionalText,
    series: field.optionalText,
    catalogDaysToMaturity: field.optionalNumber,
    fruitColor: field.oneOf(FRUIT_COLORS, null),
    fruitType: field.oneOf(FRUIT_TYPES, null),
    growthHabit: field.oneOf(GROWTH_HABITS, null),
    notes: field.optionalText,
  },
  {
    derived: { nameKey: ({ name }) => foldName(name), sortKey: ({ name }) => sortKey(name) },
    indexes: ['nameKey'],
    twinKey: ({ name }) => foldName(name),
    twinTexts: { breeder: ' / ', series: ' / ', notes: '\n\n' },
  },
);

export const seedLot = defineTable(
  {
    varietyId: field.text,
    source: field.oneOf(SEED_SOURCES, null),
    vendor: field.optionalText,
    quantity: field.optionalNumber,
    unit: field.oneOf(SEED_UNITS, 'seeds'),
    acquiredDate: field.optionalText,
    yearPacked: field.optionalNumber,
    notes: field.optionalText,
    createdAt: field.instant,
  },
  { indexes: ['varietyId'] },
);
