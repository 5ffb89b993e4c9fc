import { foldName } from '../../domain/names';
import { RECIPE_CATEGORIES } from '../../domain/vocabulary';
import { defineTable, field } from '../table';

export const recipe = defineTable(
  {
    title: field.text,
    category: field.oneOf(RECIPE_CATEGORIES, 'other'),
    body: field.text,
    cooked: field.flag,
    lastCookedDate: field.optionalText,
    rating: field.optionalNumber,
    createdAt: field.instant,
  },
  { derived: { textKey: ({ title, body }) => foldName(`${title} ${body}`) } },
);
