import { takeFile } from './temporary-file';

export interface Clip {
  bytes: Uint8Array<ArrayBuffer>;
  format: 'm4a' | 'webm';
}

/** Takes a finished recording out of the recorder's temporary place. */
export async function readClip(uri: string): Promise<Clip> {
  return { bytes: await takeFile(uri), format: 'm4a' };
}
