import { AWARDS } from '../../domain/vocabulary';
import { defineTable, field } from '../table';

export const highlight = defineTable(
  {
    seasonId: field.text,
    award: field.oneOf(AWARDS, null),
    plantId: field.optionalText,
    varietyId: field.optionalText,
    note: field.optionalText,
  },
  {
    parent: 'seasonId',
    indexes: ['seasonId'],
    twinKey: ({ seasonId, award }, canonical) => `${canonical(seasonId)}/${award}`,
    twinTexts: { note: '\n\n' },
  },
);
