import type { Shown } from '../store/schema';
import type { Account } from './accounts';
import { mediaFileName } from './files';
import type { MediaStore } from './media-store';

type Bytes = Uint8Array<ArrayBuffer>;

/** AES-256-GCM. What it seals is a 12-byte nonce, the cipher text, and a 16-byte tag. */
export interface Cipher {
  seal(key: Uint8Array, bytes: Bytes): Promise<Bytes>;
  open(key: Uint8Array, sealed: Bytes): Promise<Bytes>;
}

/** The grower's media on the server, which sees only sealed bytes. */
export interface Remote {
  /** Returns the key that it was stored under. */
  upload(media: Pick<Shown<'media'>, 'id' | 'format'>, bytes: Bytes): Promise<string>;
  download(remoteKey: string): Promise<Bytes | null>;
  delete(remoteKey: string): Promise<void>;
  erase(): Promise<void>;
}

/** Two devices may each have made a secret. A key names its account, so each file is opened with the right one. */
export function sealedRemote(
  accounts: readonly Account[],
  storeFor: (account: Account) => MediaStore,
  cipher: Cipher,
): Remote {
  function ownerOf(remoteKey: string): Account {
    const account = accounts.find(({ hash }) => remoteKey.startsWith(`users/${hash}/`));
    if (!account) throw new Error('The key to this file has not reached this device yet.');
    return account;
  }
  return {
    async upload(media, bytes) {
      const account = accounts[0]!;
      const remoteKey = `users/${account.hash}/media/${mediaFileName(media)}`;
      await storeFor(account).put(remoteKey, await cipher.seal(account.key, bytes));
      return remoteKey;
    },
    async download(remoteKey) {
      const sealed = await storeFor(ownerOf(remoteKey)).get(remoteKey);
      return sealed && cipher.open(ownerOf(remoteKey).key, sealed);
    },
    delete: async (remoteKey) => storeFor(ownerOf(remoteKey)).delete(remoteKey),
    async erase() {
      for (const account of accounts) await storeFor(account).erase();
    },
  };
}
