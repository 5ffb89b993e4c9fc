import { type ReactElement, useState } from 'react';

import { countOf } from '@/core/domain/numbers';
import { harvestLog } from '@/core/queries/harvests';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

import { HarvestRow } from '../harvests/harvest-row';
import { useLive } from '../shell/use-live';

const FIRST_SHOWN = 5;
const PAGE = 50;

export function PlantHarvests({ plantId, count }: { plantId: string; count: number }): ReactElement {
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const harvests = useLive(harvestLog, { plantId }, limit) ?? [];
  return (
    <Section title="Harvests">
      {count === 0 && (
        <Text tone="muted">Nothing picked yet. Log a harvest when the first fruit is ripe.</Text>
      )}
      <Column>
        {harvests.map((harvest) => (
          <HarvestRow key={harvest.id} harvest={harvest} ofPlant />
        ))}
      </Column>
      {count > limit && (
        <Button
          kind="quiet"
          label={`Show ${countOf(Math.min(PAGE, count - limit), 'earlier harvest')}`}
          onPress={() => setLimit(limit + PAGE)}
        />
      )}
    </Section>
  );
}
