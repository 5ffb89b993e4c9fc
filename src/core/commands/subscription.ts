import type { IsoDate } from '../domain/dates';
import { defineCommand } from '../store/command';

/** Only ever moves the date on: a store that is offline, or signed in as someone else, can answer with nothing. */
export const recordSubscription = defineCommand({
  access: 'exempt',
  async run(tx, { store, subscribedUntil }: { store: string; subscribedUntil: IsoDate }) {
    const id = `subscription:${store}`;
    const held = await tx.db
      .selectFrom('entitlement')
      .select('subscribedUntil')
      .where('id', '=', id)
      .executeTakeFirst();
    if (subscribedUntil > (held?.subscribedUntil ?? ''))
      await tx.create('entitlement', { id, store, subscribedUntil });
  },
});
