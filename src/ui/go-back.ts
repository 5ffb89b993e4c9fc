import { router } from 'expo-router';

/** Goes back, or to the Garden when this screen was opened by its address. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
