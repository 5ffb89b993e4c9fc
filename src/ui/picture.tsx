import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

export interface PictureProps {
  uri: string;
  fit: 'contain' | 'cover';
}

/** An image that fills its parent, which carries the label. */
export function Picture({ uri, fit }: PictureProps): ReactElement {
  return (
    <Image aria-hidden source={{ uri }} resizeMode={fit} fadeDuration={0} style={StyleSheet.absoluteFill} />
  );
}
