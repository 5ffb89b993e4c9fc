import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';

import { countOf } from '@/core/domain/numbers';
import { messageOf, refusalOf, refuse, Refused } from '@/core/domain/refusal';
import { thumbnailFileName } from '@/core/media/files';
import { dayTaken, MAX_PHOTO_BYTES, PHOTO_SIDE, type PickedImage, THUMBNAIL_SIDE } from '@/core/media/photos';
import { type NewMedia, storeMedia } from '@/core/media/store-media';
import { encodeJpegs, pickImages } from '@/platform/images';
import { sha256 } from '@/platform/sha256';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Progress } from '@/ui/progress';
import { Sheet } from '@/ui/sheet';

import { type Permission, PermissionNotice } from '../shell/permission-notice';
import { type Services, useServices } from '../shell/services';

async function keepPhoto({ journal, files }: Services, image: PickedImage): Promise<NewMedia> {
  if (image.size > MAX_PHOTO_BYTES) refuse(`${image.name} is larger than 50 MB.`);
  const [photo, thumbnail] = await encodeJpegs(image.uri, [PHOTO_SIDE, THUMBNAIL_SIDE]).catch(
    (error: unknown) => {
      // Neither is the picture's fault.
      if (error instanceof Refused || (error as { code?: string }).code === 'ERR_IMAGE_WRITE_FAILED')
        throw error;
      refuse(
        /\.hei[cf]$/i.test(image.name)
          ? `${image.name} is a HEIC photo, which can’t be read here. Save it as a JPEG first.`
          : `${image.name} isn’t a picture that can be read.`,
      );
    },
  );
  const { bytes, width, height } = photo!;
  const id = journal.newId();
  const date = dayTaken(await image.takenAt().catch(() => undefined), journal.today());
  await files.write(thumbnailFileName(id), thumbnail!.bytes);
  return storeMedia(files, sha256, bytes, { id, kind: 'photo', format: 'jpg', date, width, height });
}

interface Request {
  title: string;
  limit: number;
  /** Called for each photo, once its file is stored. */
  onPhoto: (photo: NewMedia) => unknown;
}

/** The one way in for photos. Render `status` where its progress and its faults should show. */
export function usePhotoPicker(): { ask: (request: Request) => void; status: ReactElement } {
  const services = useServices();
  const [request, setRequest] = useState<Request | null>(null);
  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);
  const [trouble, setTrouble] = useState<{ denied?: Permission; faults?: string[] }>({});

  async function pick(source: 'camera' | 'library', { limit, onPhoto }: Request): Promise<void> {
    setTrouble({});
    const faults: string[] = [];
    // The sheet stays until the picker has closed: iOS can't present from a sheet that is going away.
    const images = await pickImages(source, limit).catch((error: unknown) => {
      faults.push(
        error instanceof Refused ? error.message : `The ${source} is unavailable (${messageOf(error)}).`,
      );
      return [];
    });
    setRequest(null);
    if (images === 'denied') return setTrouble({ denied: source });
    if (images.length > limit) faults.push(`There was room for only ${countOf(limit, 'photo')}.`);
    for (const [done, image] of images.entries()) {
      setProgress({ done, total: images.length });
      if (done < limit)
        await keepPhoto(services, image).then(onPhoto, (error: unknown) =>
          faults.push(refusalOf(error).message),
        );
      image.release();
    }
    setProgress(null);
    setTrouble({ faults: [...new Set(faults)] });
  }

  const status = (
    <>
      {progress && <Progress label="Adding photos" {...progress} />}
      {trouble.denied && <PermissionNotice denied={trouble.denied} />}
      {trouble.faults?.length ? <Notice kind="error" message={trouble.faults.join('\n')} /> : null}
      {request && (
        <Sheet title={request.title} onClose={() => setRequest(null)}>
          <Button
            kind="primary"
            label="Take a photo"
            icon={Camera}
            onPress={() => void pick('camera', request)}
          />
          <Button label="Choose from library" icon={Images} onPress={() => void pick('library', request)} />
        </Sheet>
      )}
    </>
  );
  return { ask: setRequest, status };
}
