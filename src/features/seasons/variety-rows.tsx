import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { VarietyInSeason } from '@/core/queries/season-figures';
import { type Figure, FigureRow, SomeRows } from '@/ui/figure-table';
import { TomatoMark } from '@/ui/tomato-mark';

/** Some figures for each variety, in rows that lead to its page. */
export function VarietyRows({
  varieties,
  figures,
}: {
  varieties: readonly VarietyInSeason[];
  figures: readonly Figure<VarietyInSeason>[];
}): ReactElement {
  return (
    <SomeRows
      items={varieties}
      render={(variety) => (
        <FigureRow
          key={variety.varietyId}
          item={variety}
          figures={figures}
          leading={<TomatoMark color={variety.fruitColor} size={24} />}
          onPress={() => router.push(`/variety/${variety.varietyId}`)}
        />
      )}
    />
  );
}
