import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Share } from 'react-native';

import { hasNativeModule, unavailable } from './native-module';

export type Write = (bytes: Uint8Array<ArrayBuffer>) => Promise<void>;

/** Writes a file a part at a time, so that it may be larger than memory, and opens the share sheet with it. */
export async function shareFile(
  name: string,
  type: string,
  fill: (write: Write) => Promise<void>,
): Promise<void> {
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
    await fill((bytes) => handle.writeBytes(bytes));
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}

export async function shareText(title: string, text: string): Promise<void> {
  await Share.share({ title, message: text });
}
