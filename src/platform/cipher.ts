import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Cipher } from '@/core/media/remote';

export const cipher: Cipher = {
  seal: async (key, bytes) =>
    new Uint8Array(await (await aesEncryptAsync(bytes, await AESEncryptionKey.import(key))).combined()),
  open: async (key, sealed) =>
    new Uint8Array(
      await aesDecryptAsync(AESSealedData.fromCombined(sealed), await AESEncryptionKey.import(key)),
    ),
};
