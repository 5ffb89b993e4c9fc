import { cacheFile as mockCacheFile, device as mockDevice } from '../device';

jest.mock('expo-audio', () => {
  const recorder = {
    uri: null,
    prepareToRecordAsync: async () => {},
    record() {},
    getStatus: () => ({ durationMillis: 3000 }),
    stop: async () => void (recorder.uri = mockCacheFile('a clip')),
  };
  return {
    RecordingPresets: { HIGH_QUALITY: {} },
    requestRecordingPermissionsAsync: async () => ({ granted: !mockDevice.denied.has('microphone') }),
    setAudioModeAsync: async () => {},
    useAudioRecorder: () => recorder,
    useAudioRecorderState: () => ({ durationMillis: 1000, metering: -20 }),
    useAudioPlayer: () => ({}),
    useAudioPlayerStatus: () => ({ playing: false, currentTime: 0, error: null }),
  };
});
