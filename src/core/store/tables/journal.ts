import { foldName } from '../../domain/names';
import { defineTable, field } from '../table';

export const entry = defineTable(
  {
    seasonId: field.text,
    date: field.text,
    text: field.text,
    /** A deleted plant stays listed and is passed over when reading, so restoring it restores the link. */
    plantIds: field.list,
    /** From 1 to 10. */
    flavour: field.optionalNumber,
    problems: field.list,
    createdAt: field.instant,
  },
  {
    parent: 'seasonId',
    derived: { textKey: ({ text }) => foldName(text) },
    indexes: ['seasonId, date, createdAt'],
  },
);
