import { createContext, type ReactElement, type ReactNode, use } from 'react';

import type { Entitlement } from '@/core/domain/access-window';
import { entitlement } from '@/core/queries/entitlement';
import { type Season, selectedSeason } from '@/core/queries/seasons';

import { usePreferences } from './preferences';
import { useLiveWhile } from './use-live';

const SeasonContext = createContext<Season | null>(null);
const EntitlementContext = createContext<Entitlement>({ firstUseDate: null, subscribedUntil: null });

/** Holds the two facts that nearly every screen needs, so that none waits for them. */
export function StandingProvider({ children }: { children: ReactNode }): ReactElement | null {
  const season = useLiveWhile(
    true,
    selectedSeason,
    usePreferences((preferences) => preferences.seasonId),
  );
  const held = useLiveWhile(true, entitlement);
  if (season === undefined || held === undefined) return null;
  return (
    <SeasonContext value={season}>
      <EntitlementContext value={held}>{children}</EntitlementContext>
    </SeasonContext>
  );
}

/** The season that this device shows. Null when the journal has none. */
export function useSeason(): Season | null {
  return use(SeasonContext);
}

export function useEntitlement(): Entitlement {
  return use(EntitlementContext);
}
