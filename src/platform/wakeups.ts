import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls back when the app comes to the front or the device comes back online. Returns the way to stop. */
export function onWakeup(listener: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && listener()),
    addNetworkStateListener(({ isConnected }) => isConnected && listener()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
