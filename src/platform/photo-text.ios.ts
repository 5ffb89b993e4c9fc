import { requireOptionalNativeModule } from 'expo';

export const readPhotoText: ((uri: string) => Promise<string>) | null = requireOptionalNativeModule(
  'ExpoTextExtractor',
)
  ? async (uri) => (await (await import('expo-text-extractor')).extractTextFromImage(uri)).join('\n')
  : null;
