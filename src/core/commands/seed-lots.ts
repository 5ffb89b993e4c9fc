import * as v from 'valibot';

import { MAX_NAME_LENGTH, optionalDate, optionalText, wholeNumber } from '../domain/inputs';
import { found, validate } from '../domain/refusal';
import { SEED_SOURCES, SEED_UNITS } from '../domain/vocabulary';
import { seedLots } from '../queries/seed-lots';
import { defineCommand } from '../store/command';
import { ensureVarieties, varietyNameInput } from './ensure-varieties';

const lotSchema = v.object({
  varietyName: varietyNameInput,
  source: v.nullish(v.picklist(SEED_SOURCES), null),
  vendor: optionalText(2 * MAX_NAME_LENGTH),
  quantity: v.nullish(wholeNumber(0, 1_000_000, 'Enter a whole number'), null),
  unit: v.optional(v.picklist(SEED_UNITS), 'seeds'),
  acquiredDate: optionalDate,
  yearPacked: v.nullish(wholeNumber(1900, 2199, 'Enter a year, such as 2026'), null),
  notes: optionalText(),
});

/** Creates a lot, and its variety if that is new. With an id, it edits one. */
export const saveSeedLot = defineCommand({
  access: 'gated',
  async run(tx, { id, ...changes }: Partial<v.InferInput<typeof lotSchema>> & { id?: string }) {
    const current = id ? found((await seedLots(tx.db, { id }))[0], 'seed lot') : null;
    const { varietyName, ...lot } = validate(lotSchema, { varietyName: '', ...current, ...changes });
    const varietyId = (await ensureVarieties(tx, [varietyName]))(varietyName);
    if (id) await tx.update('seedLot', { id, ...lot, varietyId });
    return id ?? tx.create('seedLot', { ...lot, varietyId });
  },
});

export const deleteSeedLot = defineCommand({
  access: 'exempt',
  run: (tx, id: string) => tx.remove('seedLot', id),
});
