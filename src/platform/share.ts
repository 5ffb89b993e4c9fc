import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';

import { hasNativeModule, unavailable } from './native-module';
import { discard } from './temporary-file';

export type Write = (bytes: Uint8Array<ArrayBuffer>) => Promise<void>;

/**
 * Writes a file a part at a time, so that it may be larger than memory, and opens the share sheet with it.
 * Returns false when it is known that the grower cancelled, which a phone's sheet doesn't say.
 */
export async function shareFile(
  name: string,
  type: string,
  fill: (write: Write) => Promise<void>,
): Promise<boolean> {
  if (!hasNativeModule('ExpoSharing')) unavailable('Sharing a file');
  const { shareAsync } = await import('expo-sharing');
  // Another app may still be reading the last file when the sheet closes, so that goes only now.
  const folder = new Directory(Paths.cache, 'sharing');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    await fill((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
  } catch (error) {
    // It may be what filled the phone.
    discard(file);
    throw error;
  }
  // iOS goes by the name. Given a type, it adds that type's usual ending to a name that has another.
  await shareAsync(file.uri, { dialogTitle: name, ...(Platform.OS === 'android' && { mimeType: type }) });
  return true;
}

export async function shareText(title: string, text: string): Promise<void> {
  await Share.share({ title, message: text });
}
