import * as v from 'valibot';

import type { Award } from '../domain/awards';
import { optionalText } from '../domain/inputs';
import { validate } from '../domain/refusal';
import type { MediaChanges } from '../media/store-media';
import { defineCommand } from '../store/command';
import { deletedWith } from '../store/records';
import { changeMedia } from './media';

const highlightSchema = v.object({
  varietyId: v.string('Choose a variety'),
  plantId: v.nullish(v.string(), null),
  note: optionalText(500),
});

interface HighlightInput extends MediaChanges {
  seasonId: string;
  award: Award;
  varietyId?: string | null;
  plantId?: string | null;
  note?: string | null;
}

/** An award's id comes from its season and its name, so two devices that both give it fill one slot. */
export const setHighlight = defineCommand({
  access: 'gated',
  async run(tx, { seasonId, award, addMedia, removeMediaIds, ...changes }: HighlightInput) {
    const current = await tx.db
      .selectFrom('highlight')
      .selectAll()
      .where('seasonId', '=', seasonId)
      .where('award', '=', award)
      .executeTakeFirst();
    const highlight = validate(highlightSchema, { varietyId: null, ...current, ...changes } as v.InferInput<
      typeof highlightSchema
    >);
    if (current) await tx.update('highlight', { id: current.id, ...highlight });
    const ownerId =
      current?.id ??
      (await tx.create('highlight', { id: `${award}:${seasonId}`, seasonId, award, ...highlight }));
    // An award that was cleared and is given afresh shares its id with the old one, but not its photo.
    if (!current)
      await tx.put(
        (await deletedWith(tx.db, ownerId)).map((row) => ({
          ...row,
          payload: { ...row.payload, deletedWith: undefined },
        })),
      );
    await changeMedia(tx, { ownerType: 'highlight', ownerId }, { addMedia, removeMediaIds });
  },
});

export const clearHighlight = defineCommand({
  access: 'exempt',
  run: (tx, id: string) => tx.remove('highlight', id),
});
