import { router, useLocalSearchParams } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';

import { performanceBy } from '@/core/queries/figures';
import { plantDetail } from '@/core/queries/plants';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';

import { TotalsCards } from '../harvests/totals-cards';
import { PlantTasting } from '../journal/plant-tasting';
import { PlantTimeline } from '../journal/plant-timeline';
import { PlantPhotos } from '../photos/plant-photos';
import { ArchivedNotice } from '../shell/archived-notice';
import { withoutRecord } from '../shell/missing-screen';
import { useEdit } from '../shell/use-edit';
import { useLive } from '../shell/use-live';
import { PlantFacts } from './plant-facts';
import { PlantHarvests } from './plant-harvests';
import { PlantMenu } from './plant-menu';

export function PlantScreen(): ReactElement | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const plant = useLive(plantDetail, id);
  const figures = useLive(performanceBy<'plantId'>, ['plantId'], { plantId: id })?.[0];
  const edit = useEdit(plant?.season);
  if (!plant) return withoutRecord(plant, 'plant');

  return (
    <Screen
      title={plant.label}
      subtitle={[plant.varietyName, plant.regionName, plant.season.name].filter(Boolean).join(' · ')}
      actions={
        <>
          <IconButton
            label="Edit plant"
            icon={Pencil}
            onPress={() => edit(() => router.push(`/plant/${id}/edit`))}
          />
          <PlantMenu plant={plant} harvests={figures?.harvests ?? 0} />
        </>
      }
      footer={
        <Row wrap>
          <Button
            grow
            label="Add journal entry"
            text="Journal entry"
            icon={NotebookPen}
            onPress={() =>
              edit(() => router.push(`/journal/write?seasonId=${plant.seasonId}&plantIds=${id}`))
            }
          />
          <Button
            grow
            kind="primary"
            label="Log harvest"
            icon={ShoppingBasket}
            onPress={() => edit(() => router.push(`/harvest/new?plantId=${id}`))}
          />
        </Row>
      }
    >
      <ArchivedNotice season={plant.season} />
      <Column gap="md">
        {figures && <TotalsCards totals={figures} />}
        <PlantFacts plant={plant} figures={figures} />
        <PlantTasting plant={plant} />
      </Column>
      <PlantPhotos plant={plant} />
      {figures && <PlantHarvests plantId={id} count={figures.harvests} />}
      <PlantTimeline plant={plant} />
    </Screen>
  );
}
