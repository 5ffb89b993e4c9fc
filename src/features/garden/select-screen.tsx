import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Fence from 'lucide-react-native/icons/fence';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement, useState } from 'react';

import { movePlants } from '@/core/commands/many-plants';
import { setPlantsArchived } from '@/core/commands/plants';
import { countOf } from '@/core/domain/numbers';
import { garden, type GardenPlant } from '@/core/queries/garden';
import type { Season } from '@/core/queries/seasons';
import type { Outcome } from '@/core/store/journal';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { goBack } from '@/ui/go-back';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { CheckRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { OptionsSheet } from '@/ui/select';
import { space } from '@/ui/tokens';
import { TomatoMark } from '@/ui/tomato-mark';

import { useLive } from '../shell/use-live';
import { useRun } from '../shell/use-run';
import { withSeason } from '../shell/with-season';
import { type GardenItem, gardenItems } from './garden-items';
import { statusWords } from './plant-status';
import { RegionHeading } from './region-heading';

/** Chooses several plants, to move, archive or write about together. */
export const SelectScreen = withSeason(function SelectPlants({ season }: { season: Season }): ReactElement {
  const { archived: showArchived } = useLocalSearchParams<{ archived?: string }>();
  const regions = useLive(garden, season.id);
  const run = useRun();
  const [search, setSearch] = useState('');
  const [selected, setSelected] = useState<ReadonlySet<string>>(new Set());
  const [moving, setMoving] = useState(false);
  const plants = regions?.flatMap((region) => region.plants.filter((plant) => selected.has(plant.id))) ?? [];
  const ids = plants.map((plant) => plant.id);
  const these = countOf(ids.length, 'plant');
  const archived = plants.length === 0 || plants.some((plant) => plant.status !== 'archived');
  const leave = (outcome: Outcome<void>): void => void (outcome.ok && goBack());

  function select(some: readonly GardenPlant[], on: boolean): void {
    const next = new Set(selected);
    for (const { id } of some) next[on ? 'add' : 'delete'](id);
    setSelected(next);
  }

  function renderItem({ item }: { item: GardenItem }): ReactElement {
    if (item.type === 'plant') {
      const { plant } = item;
      const hint = [plant.varietyName, statusWords(plant)].filter(Boolean).join(' · ');
      return (
        <CheckRow
          label={plant.label}
          hint={hint}
          leading={<TomatoMark color={plant.fruitColor} size={28} />}
          value={selected.has(plant.id)}
          onChange={(on) => select([plant], on)}
        />
      );
    }
    const all = item.plants.every((plant) => selected.has(plant.id));
    const text = all ? 'Select none' : 'Select all';
    return (
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <RegionHeading name={item.name} plants={item.plants} />
        <Button
          kind="quiet"
          label={`${text} in ${item.name}`}
          text={text}
          onPress={() => select(item.plants, !all)}
        />
      </Row>
    );
  }

  const action = { grow: true, disabled: ids.length === 0, style: { paddingHorizontal: space.sm } };
  return (
    <Screen
      title={ids.length > 0 ? `${these} selected` : 'Select plants'}
      scroll={false}
      footer={
        <Row wrap>
          <Button {...action} label="Move" icon={Fence} onPress={() => setMoving(true)} />
          <Button
            {...action}
            label={archived ? 'Archive' : 'Return'}
            icon={Archive}
            onPress={() =>
              void run(
                setPlantsArchived,
                { ids, archived },
                `${archived ? 'Archived' : 'Returned'} ${these}`,
              ).then(leave)
            }
          />
          <Button
            {...action}
            label="Journal"
            icon={NotebookPen}
            onPress={() => router.replace(`/journal/new?seasonId=${season.id}&plantIds=${ids.join(',')}`)}
          />
        </Row>
      }
    >
      <Column style={{ paddingHorizontal: space.lg }}>
        <SearchField label="Search plants" value={search} onChange={setSearch} />
      </Column>
      {regions && (
        <List
          data={gardenItems(regions, search, showArchived === 'true')}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          ListEmptyComponent={
            <EmptyState
              title="No plants to select"
              message="Search looks at labels and variety names, archived plants too."
            />
          }
        />
      )}
      {moving && (
        <OptionsSheet
          label={`Move ${these} to`}
          value={undefined}
          options={(regions ?? []).map(({ id, name }) => ({ value: id, label: name }))}
          onChange={(regionId = null) =>
            void run(movePlants, { seasonId: season.id, ids, regionId }, `Moved ${these}`).then(leave)
          }
          onClose={() => setMoving(false)}
        />
      )}
    </Screen>
  );
});
