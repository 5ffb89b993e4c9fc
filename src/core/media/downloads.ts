import type { Db } from '../store/database';
import { mediaFileName, type MediaFiles } from './files';
import type { Remote } from './remote';
import type { Sha256 } from './store-media';

const PARALLEL = 3;

/** Fetches files as they are asked for, the latest request first, since that is what is on screen. It resolves to whether the file came. */
export function createDownloader(
  db: Db,
  files: MediaFiles,
  remote: Remote,
  sha256: Sha256,
): (mediaId: string) => Promise<boolean> {
  const underWay = new Map<string, Promise<boolean>>();
  const waiting: (() => void)[] = [];
  let running = 0;

  async function fetchFile(id: string): Promise<boolean> {
    const media = await db
      .selectFrom('media')
      .innerJoin('receipt', 'mediaId', 'media.id')
      .select(['media.id', 'format', 'sha256', 'remoteKey'])
      .where('media.id', '=', id)
      .executeTakeFirst();
    const bytes = media && (await remote.download(media.remoteKey));
    if (!media || !bytes || (await sha256(bytes)) !== media.sha256) return false;
    await files.write(mediaFileName(media), bytes);
    return true;
  }

  async function inTurn(id: string): Promise<boolean> {
    if (running < PARALLEL) running++;
    else await new Promise<void>((resolve) => waiting.push(resolve));
    const came = await fetchFile(id).catch(() => false);
    underWay.delete(id);
    const next = waiting.pop();
    if (next) next();
    else running--;
    return came;
  }

  return (id) => underWay.get(id) ?? underWay.set(id, inTurn(id)).get(id)!;
}
