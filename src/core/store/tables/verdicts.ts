import { VERDICTS } from '../../domain/vocabulary';
import { defineTable, field } from '../table';

/** Whether the grower will grow a variety again. */
export const verdict = defineTable(
  {
    varietyId: field.text,
    choice: field.oneOf(VERDICTS, null),
    reason: field.optionalText,
    date: field.optionalText,
  },
  {
    parent: 'varietyId',
    indexes: ['varietyId'],
    twinKey: ({ varietyId }, canonical) => canonical(varietyId),
    twinTexts: { reason: '\n\n' },
  },
);
