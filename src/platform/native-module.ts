import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { refuse } from '@/core/domain/refusal';

/**
 * Ask this before importing a library. Most throw as they load when their native module is missing,
 * and Metro makes that fatal before any `catch` sees it. In a browser they need no such module.
 */
export function hasNativeModule(name: string): boolean {
  return Platform.OS === 'web' || Boolean(requireOptionalNativeModule(name));
}

export function unavailable(feature: string): never {
  refuse(`${feature} is unavailable in this build of the app.`);
}
