import { defineTable, field } from '../table';

export const harvest = defineTable(
  {
    plantId: field.text,
    date: field.text,
    fruitCount: field.optionalNumber,
    totalWeightG: field.optionalNumber,
    heaviestFruitG: field.optionalNumber,
    notes: field.optionalText,
    /** What an imported harvest is known by, so that a second import doesn't count it again. */
    importKey: field.optionalText,
    createdAt: field.instant,
  },
  {
    parent: 'plantId',
    // Holds all that the sums and rankings read, so that they never visit the table.
    indexes: ['plantId, date, createdAt, totalWeightG, fruitCount, heaviestFruitG'],
  },
);
