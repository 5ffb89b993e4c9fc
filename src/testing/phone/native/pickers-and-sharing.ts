import { cacheFile as mockCacheFile, device as mockDevice } from '../device';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    assets: mockDevice.picked && [{ name: 'picked', uri: mockCacheFile(mockDevice.picked) }],
  }),
}));

jest.mock('expo-image-picker', () => {
  const photo = async () => ({
    assets: [{ uri: mockCacheFile('a photo'), exif: { DateTimeOriginal: '2026:07:04 09:00:00' } }],
  });
  return {
    requestCameraPermissionsAsync: async () => ({ granted: !mockDevice.denied.has('camera') }),
    launchCameraAsync: photo,
    launchImageLibraryAsync: () =>
      mockDevice.denied.has('library')
        ? Promise.reject({ code: 'ERR_MISSING_PHOTO_LIBRARY_PERMISSION' })
        : photo(),
  };
});

jest.mock('expo-image-manipulator', () => {
  const image = ({ width, height }) => ({
    width,
    height,
    release() {},
    saveAsync: async () => ({ width, height, uri: mockCacheFile(`JPEG ${width}x${height}`) }),
  });
  const context = (size) => ({ resize: context, renderAsync: async () => image(size) });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: {
      manipulate: (source) => context(source.width ? source : { width: 4000, height: 3000 }),
    },
  };
});

jest.mock('expo-sharing', () => ({
  shareAsync: async (uri, { mimeType }) =>
    void mockDevice.shared.push({
      mimeType,
      bytes: require('node:fs').readFileSync(uri.replace('file://', '')),
    }),
}));

// On iOS it gives a bare path.
jest.mock('react-native-view-shot', () => ({
  captureRef: async () => mockCacheFile('PNG').replace('file://', ''),
  releaseCapture() {},
}));

jest.mock('expo-text-extractor', () => ({ extractTextFromImage: async () => ['Six tomatoes', 'One onion'] }));
