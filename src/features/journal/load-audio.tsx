import type { ReactElement } from 'react';

import { Notice } from '@/ui/notice';
import { onDemand } from '@/ui/on-demand';

function Unavailable(): ReactElement {
  return <Notice message="Recordings are unavailable on this device." />;
}

// The audio library throws as it loads when its native module is missing.
const audio = (): Promise<typeof import('./audio') | null> => import('./audio').catch(() => null);

export const ClipPlayer = onDemand(async () => (await audio())?.ClipPlayer ?? Unavailable);
export const ClipRecorder = onDemand(async () => (await audio())?.ClipRecorder ?? Unavailable);
