import { hasNativeModule, unavailable } from './native-module';

export const readPhotoText: ((uri: string) => Promise<string>) | null = async (uri) => {
  if (!hasNativeModule('ExpoTextExtractor')) unavailable('Reading a photo');
  const { extractTextFromImage } = await import('expo-text-extractor');
  return (await extractTextFromImage(uri)).join('\n');
};
