import { File } from 'expo-file-system';

/** A failure to tidy up must not fail the work, or hide the fault that ended it. */
export function discard(entry: Pick<File, 'delete'>): void {
  try {
    entry.delete();
  } catch {}
}

/** Reads a file that a library left in the cache, and deletes it. */
export async function takeFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const file = new File(uri);
  return file.bytes().finally(() => discard(file));
}
