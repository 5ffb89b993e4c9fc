/** Where encrypted photos and clips are kept, by `users/HASH/media/ID.EXT`. A refusal is thrown as `StoreError`. */
export interface MediaStore {
  put(remoteKey: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Null when it has not been uploaded. */
  get(remoteKey: string): Promise<Uint8Array<ArrayBuffer> | null>;
  delete(remoteKey: string): Promise<void>;
  /** Deletes every file of the account. */
  erase(): Promise<void>;
}

export class StoreError extends Error {
  readonly status: number;

  constructor(status: number) {
    super(
      status === 413
        ? 'The file is too large, or your space on the server is full.'
        : `The server answered with error ${status}.`,
    );
    this.status = status;
  }
}

const TIMEOUT_MS = 20_000;

/** The app's own backend: each transfer asks it for a signed address, and then uses that. */
export function signedUrlStore(backend: string, token: string): MediaStore {
  async function call(url: string, init: RequestInit): Promise<Uint8Array<ArrayBuffer>> {
    const response = await fetch(url, {
      ...init,
      credentials: 'omit',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new StoreError(response.status);
    return new Uint8Array(await response.arrayBuffer());
  }
  const authorization = `Bearer ${token}`;

  async function transfer(
    op: 'put' | 'get' | 'delete',
    key: string,
    body?: Uint8Array<ArrayBuffer>,
  ): Promise<Uint8Array<ArrayBuffer>> {
    const reply = await call(`${backend}/v1/sign`, {
      method: 'POST',
      headers: { authorization, 'content-type': 'application/json' },
      body: JSON.stringify({ op, key, size: body?.length }),
    });
    const { url, headers } = JSON.parse(new TextDecoder().decode(reply)) as {
      url: string;
      headers: Record<string, string>;
    };
    return call(url, { method: op.toUpperCase(), headers, body });
  }

  return {
    put: async (key, bytes) => void (await transfer('put', key, bytes)),
    get: (key) =>
      transfer('get', key).catch((error: unknown) =>
        error instanceof StoreError && error.status === 404 ? null : Promise.reject(error),
      ),
    delete: async (key) => void (await transfer('delete', key)),
    erase: async () =>
      void (await call(`${backend}/v1/media`, { method: 'DELETE', headers: { authorization } })),
  };
}
