import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookOpen from 'lucide-react-native/icons/book-open';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { deletePlant, setPlantsArchived } from '@/core/commands/plants';
import { countOf } from '@/core/domain/numbers';
import type { PlantDetail } from '@/core/queries/plants';
import { confirm } from '@/ui/confirm';
import { goBack } from '@/ui/go-back';
import { Menu } from '@/ui/menu';

import { useEdit } from '../shell/use-edit';
import { useRun } from '../shell/use-run';

export function PlantMenu({ plant, harvests }: { plant: PlantDetail; harvests: number }): ReactElement {
  const run = useRun();
  const edit = useEdit(plant.season);
  const { id, label, archived } = plant;

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: `Delete ${label}?`,
      message: `This also deletes its photos and ${countOf(harvests, 'harvest')}. Journal entries stay. To keep it in your yields, archive it instead.`,
      confirmLabel: 'Delete plant',
      destructive: true,
    });
    if (sure && (await run(deletePlant, id, `Deleted ${label}`)).ok) goBack();
  }

  return (
    <Menu
      label="Plant actions"
      items={[
        {
          label: `About ${plant.varietyName}`,
          icon: BookOpen,
          onPress: () => router.push(`/variety/${plant.varietyId}`),
        },
        { label: 'Share', icon: Share, onPress: () => router.push(`/post?plantId=${id}`) },
        {
          label: archived ? 'Return to the Garden' : 'Archive',
          icon: archived ? ArchiveRestore : Archive,
          onPress: () =>
            edit(
              () =>
                void run(
                  setPlantsArchived,
                  { ids: [id], archived: !archived },
                  `${archived ? 'Returned' : 'Archived'} ${label}`,
                ),
            ),
        },
        { label: 'Delete', icon: Trash, destructive: true, onPress: () => void remove() },
      ]}
    />
  );
}
