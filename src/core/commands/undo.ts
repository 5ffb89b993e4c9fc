import { defineCommand } from '../store/command';
import type { Draft } from '../store/transaction';

/** Writes back what a command found, as new versions, so that the undoing syncs like any other change. */
export const undo = defineCommand({
  access: 'exempt',
  overridesArchive: true,
  run: (tx, before: readonly Draft[]) => tx.put(before),
});
