import { foldName } from '../../domain/names';
import { defineTable, field } from '../table';

/** Picks out the entries that give a score or name a problem. */
export const JUDGES_PLANTS = "(flavour is not null or problems != '[]')";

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
    indexes: ['seasonId, date, createdAt', `seasonId, flavour, problems, plantIds where ${JUDGES_PLANTS}`],
  },
);
