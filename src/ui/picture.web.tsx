import type { ReactElement } from 'react';

import type { PictureProps } from './picture';

const FILL = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
} as const;

/** react-native-web's Image draws itself three times and loads its file twice, which a grid of them makes slow. */
export function Picture({ uri, fit }: PictureProps): ReactElement {
  return <img alt="" src={uri} decoding="async" style={{ ...FILL, objectFit: fit }} />;
}
