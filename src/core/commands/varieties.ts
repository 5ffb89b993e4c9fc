import * as v from 'valibot';

import { MAX_NAME_LENGTH, optionalText, wholeNumber } from '../domain/inputs';
import { countOf } from '../domain/numbers';
import { found, refuse, validate } from '../domain/refusal';
import { FRUIT_COLORS, FRUIT_TYPES, GROWTH_HABITS } from '../domain/vocabulary';
import { varietyById, varietyNamed, varietyReferences } from '../queries/varieties';
import { defineCommand } from '../store/command';
import { varietyNameInput } from './ensure-varieties';

const changesSchema = v.partial(
  v.object({
    name: varietyNameInput,
    breeder: optionalText(2 * MAX_NAME_LENGTH),
    series: optionalText(2 * MAX_NAME_LENGTH),
    catalogDaysToMaturity: v.nullable(wholeNumber(1, 365, 'Enter a whole number of days, up to 365')),
    fruitColor: v.nullable(v.picklist(FRUIT_COLORS)),
    fruitType: v.nullable(v.picklist(FRUIT_TYPES)),
    growthHabit: v.nullable(v.picklist(GROWTH_HABITS)),
    notes: optionalText(),
  }),
);

/** Varieties of one name read as one, so with `merge`, taking another's name joins the two and their histories. */
export const editVariety = defineCommand({
  access: 'gated',
  async run(
    tx,
    { id, merge, ...input }: v.InferInput<typeof changesSchema> & { id: string; merge?: boolean },
  ) {
    const current = found(await varietyById(tx.db, id), 'variety');
    const changes = Object.fromEntries(
      Object.entries(validate(changesSchema, input)).filter(([name]) => name in input),
    );
    const namesake = input.name === undefined ? null : await varietyNamed(tx.db, input.name);
    const other = namesake?.id === current.id ? null : namesake;
    if (other && !merge) refuse(`You already have a variety called ${other.name}`, 'name');
    await tx.update('variety', { id, ...changes, ...(other && { name: other.name }) });
  },
});

export const deleteVariety = defineCommand({
  access: 'exempt',
  async run(tx, id: string) {
    const variety = found(await varietyById(tx.db, id), 'variety');
    const { plants, seedLots, awards } = await varietyReferences(tx.db, variety.id);
    const uses = [
      plants && countOf(plants, 'plant'),
      seedLots && countOf(seedLots, 'seed lot'),
      awards && countOf(awards, 'award'),
    ].filter(Boolean);
    if (uses.length > 0) refuse(`${variety.name} can’t be deleted while it has ${uses.join(' and ')}.`);
    await tx.remove('variety', id);
  },
});
