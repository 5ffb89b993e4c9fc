import { File, FileMode } from 'expo-file-system';

import type { PickedFile } from '@/core/import/picked-file';

import { hasNativeModule, unavailable } from './native-module';

/** Null when the grower backs out. Any type is allowed, because providers label a CSV in many ways. */
export async function pickFile(): Promise<PickedFile | null> {
  if (!hasNativeModule('ExpoDocumentPicker')) unavailable('Choosing a file');
  const { getDocumentAsync } = await import('expo-document-picker');
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}
