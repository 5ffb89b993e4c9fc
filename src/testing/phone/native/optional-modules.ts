import { TurboModuleRegistry } from 'react-native';

import { device as mockDevice } from '../device';

const get = TurboModuleRegistry.get;
jest.spyOn(TurboModuleRegistry, 'get').mockImplementation((name) => {
  if (mockDevice.missing?.has(name)) return null;
  return ['CloudStorageCloudKit', 'RNViewShot'].includes(name) ? {} : get(name);
});

jest.mock('expo', () => {
  const events = new (require('node:events').EventEmitter)();
  const speech = {
    supportsOnDeviceRecognition: () => mockDevice.onDeviceSpeech,
    getSupportedLocales: async () => ({ installedLocales: ['en-GB'] }),
    requestSpeechRecognizerPermissionsAsync: async () => ({ granted: true }),
    requestMicrophonePermissionsAsync: async () => ({ granted: !mockDevice.denied.has('microphone') }),
    addListener: (name, listener) => (
      events.on(name, listener),
      { remove: () => events.off(name, listener) }
    ),
    start(options) {
      mockDevice.speechStarted.push(options);
      // When iOS can't make its recognizer, no `end` follows.
      if (mockDevice.speechFault)
        return void events.emit('error', { error: 'not-allowed', message: mockDevice.speechFault });
      events.emit('result', { isFinal: false, results: [{ transcript: 'First' }] });
      events.emit('result', { isFinal: true, results: [{ transcript: 'First truss has set.' }] });
      events.emit('end');
    },
  };
  const modules = { ExpoSpeechRecognition: speech, ExpoTextExtractor: {}, ExpoIap: {} };
  const actual = jest.requireActual('expo');
  const optional = (name) =>
    mockDevice.missing?.has(name) ? null : (modules[name] ?? actual.requireOptionalNativeModule(name));
  return new Proxy(actual, {
    get: (target, name) => (name === 'requireOptionalNativeModule' ? optional : target[name]),
  });
});

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const owner = { productId: 'yearly', bundleId: 'example.garden' };
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: { version: '0.0.0', scheme: 'test', extra: { owner } } },
  };
});

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockDevice.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockDevice.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockDevice.keychain.delete(key),
}));

jest.mock('expo-network', () => ({
  addNetworkStateListener: (listener) => (
    mockDevice.networkListeners.add(listener),
    { remove: () => mockDevice.networkListeners.delete(listener) }
  ),
}));
