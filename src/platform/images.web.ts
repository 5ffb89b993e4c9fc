import { fitWithin, type Jpeg, type PickedImage } from '@/core/media/photos';

import { chooseFiles } from './choose-files.web';

async function takenAt(file: File): Promise<string | undefined> {
  const { load } = await import('exifreader');
  return load(await file.arrayBuffer()).DateTimeOriginal?.description;
}

export async function pickImages(
  source: 'camera' | 'library',
  limit: number,
): Promise<PickedImage[] | 'denied'> {
  const files = await chooseFiles({
    accept: 'image/*,.heic',
    ...(source === 'camera' ? { capture: 'environment' } : { multiple: limit > 1 }),
  });
  return files.map((file) => {
    const uri = URL.createObjectURL(file);
    return {
      uri,
      name: file.name,
      size: file.size,
      takenAt: () => takenAt(file),
      release: () => URL.revokeObjectURL(uri),
    };
  });
}

/** A browser keeps nothing of a picker whose page has gone. */
export const interruptedImages = async (): Promise<PickedImage[]> => [];

export async function encodeJpegs(uri: string, longSides: readonly number[]): Promise<Jpeg[]> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const jpegs: Jpeg[] = [];
  for (const longSide of longSides) {
    const { width, height } = fitWithin(image, longSide);
    const canvas = new OffscreenCanvas(width, height);
    const context = Object.assign(canvas.getContext('2d')!, {
      fillStyle: 'white',
      imageSmoothingQuality: 'high',
    });
    // JPEG has no transparency, and would turn a screenshot's clear parts black.
    context.fillRect(0, 0, width, height);
    context.drawImage(image, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.82 });
    jpegs.push({ bytes: new Uint8Array(await blob.arrayBuffer()), width, height });
  }
  return jpegs;
}
