import type { Db } from '../store/database';
import type { Shown } from '../store/schema';
import { UPLOAD_STATE } from './media';

export async function uploadsStopped(db: Db): Promise<boolean> {
  return (await db.selectFrom('uploadPolicy').select('stopped').executeTakeFirst())?.stopped === 1;
}

export interface UploadSummary {
  stopped: boolean;
  uploaded: number;
  pending: number;
  failed: (Pick<Shown<'media'>, 'id' | 'kind' | 'date'> & { failure: string | null })[];
}

export async function uploadSummary(db: Db): Promise<UploadSummary> {
  const counts = await db
    .selectFrom('media')
    .select(({ fn }) => [UPLOAD_STATE.as('state'), fn.countAll<number>().as('count')])
    .groupBy('state')
    .execute();
  const countOf = (state: string): number => counts.find((row) => row.state === state)?.count ?? 0;
  const failed = await db
    .selectFrom('upload')
    .innerJoin('media', 'media.id', 'mediaId')
    .select(['media.id', 'kind', 'date', 'failure'])
    .where(UPLOAD_STATE, '=', 'failed')
    .execute();
  return {
    stopped: await uploadsStopped(db),
    uploaded: countOf('uploaded'),
    pending: countOf('pending'),
    failed,
  };
}
