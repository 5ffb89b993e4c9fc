import type { Clip } from './read-clip';

export async function readClip(uri: string): Promise<Clip> {
  const blob = await (await fetch(uri)).blob();
  return {
    bytes: new Uint8Array(await blob.arrayBuffer()),
    format: blob.type.includes('mp4') ? 'm4a' : 'webm',
  };
}
