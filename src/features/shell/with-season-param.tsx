import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { type Season, seasonById } from '@/core/queries/seasons';

import { withoutRecord } from './missing-screen';
import { useLive } from './use-live';

/** Makes a screen about the season that its address names. */
export function withSeasonParam(Screen: ComponentType<{ season: Season }>): () => ReactElement | null {
  return function SeasonScreen() {
    const season = useLive(seasonById, useLocalSearchParams<{ seasonId?: string }>().seasonId ?? '');
    return season ? <Screen season={season} /> : withoutRecord(season, 'season');
  };
}
