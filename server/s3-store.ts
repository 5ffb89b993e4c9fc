import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';

import { type BlobStore, SIGNED_FOR_SECONDS } from './blob-store';

export interface S3Settings {
  /** The bucket's address, such as https://s3.example.com/tomatoes. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

interface Listing {
  ListBucketResult: {
    Contents?: { Key: string; Size: string }[];
    IsTruncated: string;
    NextContinuationToken?: string;
  };
}

const xml = new XMLParser({ parseTagValue: false, isArray: (tag) => tag === 'Contents' });

/** Holds no state, so any number of servers can share the bucket. */
export function s3Store({ bucketUrl, ...credentials }: S3Settings): BlobStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  const bucket = bucketUrl.replace(/\/$/, '');

  async function call(method: string, url: string): Promise<string> {
    const response = await client.fetch(url, { method });
    if (!response.ok) throw new Error(`The bucket answered ${method} with ${response.status}`);
    return response.text();
  }

  return {
    async sign({ op, key, size }) {
      const headers: Record<string, string> = size === undefined ? {} : { 'content-length': String(size) };
      // Without `allHeaders` the length isn't signed, and a client could send any amount.
      return (
        await client.sign(`${bucket}/${key}?X-Amz-Expires=${SIGNED_FOR_SECONDS}`, {
          method: op.toUpperCase(),
          headers,
          aws: { signQuery: true, allHeaders: true },
        })
      ).url;
    },
    async *list(prefix) {
      for (let token: string | undefined; ;) {
        const query = new URLSearchParams({
          'list-type': '2',
          prefix,
          ...(token && { 'continuation-token': token }),
        });
        const page = (xml.parse(await call('GET', `${bucket}?${query}`)) as Listing).ListBucketResult;
        for (const { Key, Size } of page.Contents ?? []) yield { key: Key, size: Number(Size) };
        token = page.NextContinuationToken;
        if (page.IsTruncated !== 'true' || !token) return;
      }
    },
    remove: async (key) => void (await call('DELETE', `${bucket}/${key}`)),
  };
}
