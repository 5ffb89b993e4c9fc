export const SIGNED_FOR_SECONDS = 300;

export type Operation = 'put' | 'get' | 'delete';

export interface Signing {
  op: Operation;
  key: string;
  /** The exact length of a `put`. */
  size?: number;
  /** Where the caller reached this server. */
  origin: string;
}

/** Where media is kept. Clients move the bytes themselves, through the addresses that it signs. */
export interface BlobStore {
  sign(signing: Signing): Promise<string>;
  list(prefix: string): AsyncIterable<{ key: string; size: number }>;
  remove(key: string): Promise<void>;
}

export const KEY_PATTERN =
  /^users\/([0-9a-f]{64})\/media\/[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}\.(?:jpg|m4a|webm)$/;
