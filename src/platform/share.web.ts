import type { Write } from './share';

const DOWNLOAD_START_MS = 60_000;

function download(file: File): true {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return true;
}

/** Shares where the browser can, and otherwise downloads: it refuses once the tap is a few seconds old. */
async function offer(data: ShareData, file: File): Promise<boolean> {
  if (!navigator.canShare?.(data)) return download(file);
  return navigator.share(data).then(
    () => true,
    (error: DOMException) => error.name !== 'AbortError' && download(file),
  );
}

export async function shareFile(
  name: string,
  type: string,
  fill: (write: Write) => Promise<void>,
): Promise<boolean> {
  // Written to disk as it comes, so that a large backup is never held in memory.
  const handle = await (await navigator.storage.getDirectory()).getFileHandle('sharing', { create: true });
  const stream = await handle.createWritable();
  try {
    await fill((bytes) => stream.write(bytes));
    await stream.close();
  } catch (error) {
    await stream.abort().catch(() => {});
    throw error;
  }
  const file = new File([await handle.getFile()], name, { type });
  return offer({ files: [file] }, file);
}

export async function shareText(title: string, text: string): Promise<void> {
  await offer({ title, text }, new File([text], `${title}.txt`, { type: 'text/plain' }));
}
