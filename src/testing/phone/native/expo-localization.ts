import { device as mockDevice } from '../device';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: mockDevice.language ?? 'en-GB', languageCode: 'en', regionCode: 'GB' }],
}));
