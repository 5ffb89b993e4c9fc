import * as v from 'valibot';

/** Why a change was not saved, in words for the grower. */
export interface Refusal {
  kind: 'invalid' | 'missing' | 'accessClosed' | 'seasonArchived' | 'storage';
  message: string;
  /** A message for each field at fault, to show beside it. */
  fields?: Record<string, string>;
}

/** Carries a refusal out of a transaction, which rolls back. Callers of the journal get it as a value. */
export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(refusal.message);
    this.refusal = refusal;
  }
}

export function refuse(message: string, field?: string): never {
  throw new Refused({ kind: 'invalid', message, fields: field ? { [field]: message } : undefined });
}

/** The thing, or a refusal that says it has gone. */
export function found<T>(thing: T | undefined | null, name: string): T {
  if (thing == null)
    throw new Refused({ kind: 'missing', message: `This ${name} is no longer in the journal.` });
  return thing;
}

export function validate<Schema extends v.GenericSchema>(
  schema: Schema,
  input: v.InferInput<Schema>,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input);
  if (result.success) return result.output;
  const fields: Record<string, string> = {};
  for (const issue of result.issues) {
    const field = issue.path?.[0]?.key;
    if (typeof field === 'string') fields[field] ??= issue.message;
  }
  throw new Refused({ kind: 'invalid', message: result.issues[0].message, fields });
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function refusalOf(error: unknown): Refusal {
  if (error instanceof Refused) return error.refusal;
  const cause = messageOf(error);
  return {
    kind: 'storage',
    message: /\bfull\b|quota|ENOSPC|(no|out of|enough) space/i.test(cause)
      ? 'This device’s storage is full, so nothing was saved. Free some space and try again.'
      : `Nothing was saved, because the journal could not be written to (${cause}). Try again.`,
  };
}
