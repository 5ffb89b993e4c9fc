import { hasNativeModule } from './native-module';

/** Keeps the screen on, where the device allows it, and returns the way to stop. */
export function keepAwake(tag: string): () => void {
  const ignore = (): void => {};
  if (!hasNativeModule('ExpoKeepAwake')) return ignore;
  const library = import('expo-keep-awake');
  const activated = library.then(({ activateKeepAwakeAsync }) => activateKeepAwakeAsync(tag));
  activated.catch(ignore);
  return () => void activated.then(async () => (await library).deactivateKeepAwake(tag)).catch(ignore);
}
