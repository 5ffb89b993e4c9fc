import { requireOptionalNativeModule } from 'expo';
import { getLocales } from 'expo-localization';
import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

type Recognizer = typeof ExpoSpeechRecognitionModule;

const ANDROID_13 = 33;
const ANDROID_ON_DEVICE_SERVICE = 'com.google.android.as';

const recognizer = (): Recognizer | null => requireOptionalNativeModule<Recognizer>('ExpoSpeechRecognition');
const language = (): string => getLocales()[0].languageTag;

/** The library falls back to a server without saying so, so it is used only where it surely needn't. */
export async function canDictate(): Promise<boolean> {
  const speech = recognizer();
  if (!speech?.supportsOnDeviceRecognition()) return false;
  if (Platform.OS !== 'android') return true;
  if (Platform.Version < ANDROID_13) return false;
  const locales = await speech
    .getSupportedLocales({ androidRecognitionServicePackage: ANDROID_ON_DEVICE_SERVICE })
    .catch(() => null);
  return locales?.installedLocales.includes(language()) ?? false;
}

/** The words in a recorded clip (16 kHz, mono). `names` are words that it is likely to hear. */
export async function transcribe(uri: string, names: string[]): Promise<string> {
  const speech = recognizer();
  if (!speech || !(await canDictate()))
    throw new Error('this device can’t do it without sending the recording away');
  if (Platform.OS === 'ios' && !(await speech.requestSpeechRecognizerPermissionsAsync()).granted)
    throw new Error('speech recognition is turned off for this app in Settings');
  const sentences: string[] = [];
  let fault: string | null = null;
  return new Promise((resolve, reject) => {
    const listeners = [
      speech.addListener(
        'result',
        ({ isFinal, results }) =>
          void (isFinal && results[0] && sentences.push(results[0].transcript.trim())),
      ),
      speech.addListener('error', ({ message, error }) => void (fault = message || error)),
      speech.addListener('end', () => {
        for (const listener of listeners) listener.remove();
        if (sentences.length > 0) resolve(sentences.join(' '));
        else reject(new Error(fault ?? 'no words were heard'));
      }),
    ];
    speech.start({
      lang: language(),
      requiresOnDeviceRecognition: true,
      continuous: true,
      addsPunctuation: true,
      contextualStrings: names.slice(0, 100),
      audioSource: { uri, audioChannels: 1, sampleRate: 16_000 },
    });
  });
}
