import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on, where the device allows it, and returns the way to stop. */
export function keepAwake(tag: string): () => void {
  const ignore = (): void => {};
  const activated = activateKeepAwakeAsync(tag);
  activated.catch(ignore);
  return () => void activated.then(() => deactivateKeepAwake(tag)).catch(ignore);
}
