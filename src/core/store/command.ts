import type { Transaction } from './transaction';

/** Something that a grower does. It changes the journal wholly or not at all. */
export interface Command<Input, Output> {
  /** Creates and edits are gated by the access window. Deleting, restoring and the app's own writes are exempt. */
  access: 'gated' | 'exempt';
  /** Lets it change an archived season. */
  overridesArchive?: true;
  run(tx: Transaction, input: Input): Promise<Output>;
}

export function defineCommand<Input, Output>(command: Command<Input, Output>): Command<Input, Output> {
  return command;
}
