import { isDate, type IsoDate } from '../domain/dates';

export const PHOTO_SIDE = 2048;
export const THUMBNAIL_SIDE = 400;
export const MAX_PHOTO_BYTES = 50 * 2 ** 20;

export interface PickedImage {
  uri: string;
  name: string;
  size: number;
  /** As the camera wrote it: "2026:07:20 18:04:11". */
  takenAt(): Promise<string | undefined>;
  release(): void;
}

export interface Size {
  width: number;
  height: number;
}

export type Jpeg = Size & { bytes: Uint8Array<ArrayBuffer> };

export function fitWithin({ width, height }: Size, longSide: number): Size {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** The day on the camera's clock, unless it is missing or plainly wrong. */
export function dayTaken(takenAt: string | undefined, today: IsoDate): IsoDate {
  const day = String(takenAt).slice(0, 10).replace(/:/g, '-');
  return isDate(day) && day > '1990' && day <= today ? day : today;
}
