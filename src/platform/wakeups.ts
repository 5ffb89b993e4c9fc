import { AppState } from 'react-native';

import { hasNativeModule } from './native-module';

/** Calls back when the app comes to the front or the device comes back online. Returns the way to stop. */
export function onWakeup(listener: () => void): () => void {
  const subscriptions = [AppState.addEventListener('change', (state) => state === 'active' && listener())];
  if (hasNativeModule('ExpoNetwork')) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import() would cost a browser a request at launch.
    const { addNetworkStateListener } = require('expo-network') as typeof import('expo-network');
    subscriptions.push(addNetworkStateListener(({ isConnected }) => isConnected && listener()));
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
