import { hasNativeModule, unavailable } from './native-module';

const keychain = (): Promise<typeof import('expo-secure-store')> =>
  hasNativeModule('ExpoSecureStore') ? import('expo-secure-store') : unavailable('Keeping a login');

/** Passwords and secrets, as JSON, in the phone's keychain. They stay out of the database and so out of every backup. */
export const vault = {
  get: async <Value>(key: string): Promise<Value | null> =>
    JSON.parse((await (await keychain()).getItemAsync(key)) ?? 'null') as Value | null,
  async set(key: string, value: unknown): Promise<void> {
    const { AFTER_FIRST_UNLOCK, deleteItemAsync, setItemAsync } = await keychain();
    if (value === null) await deleteItemAsync(key);
    else await setItemAsync(key, JSON.stringify(value), { keychainAccessible: AFTER_FIRST_UNLOCK });
  },
};
