import { get, set } from 'idb-keyval';

/** A browser has no keychain, so these are in this site's own storage, apart from the journal. */
export const vault = {
  get: async <Value>(key: string): Promise<Value | null> => (await get<Value>(key)) ?? null,
  set: (key: string, value: unknown): Promise<void> => set(key, value),
};
