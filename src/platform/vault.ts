import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** Passwords and secrets, as JSON, in the phone's keychain. They stay out of the database and so out of every backup. */
export const vault = {
  get: async <Value>(key: string): Promise<Value | null> =>
    JSON.parse((await getItemAsync(key)) ?? 'null') as Value | null,
  set: (key: string, value: unknown): Promise<void> =>
    value === null
      ? deleteItemAsync(key)
      : setItemAsync(key, JSON.stringify(value), { keychainAccessible: AFTER_FIRST_UNLOCK }),
};
