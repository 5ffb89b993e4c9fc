import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { editSeason } from '@/core/commands/seasons';
import { type Season, seasons } from '@/core/queries/seasons';
import { DateField } from '@/ui/date-field';
import { goBack } from '@/ui/go-back';
import { TextField } from '@/ui/text-field';

import { FormScreen } from '../shell/form-screen';
import { withoutRecord } from '../shell/missing-screen';
import { useJournal } from '../shell/services';
import { type Form, useForm } from '../shell/use-form';
import { useLive } from '../shell/use-live';

export interface SeasonValues {
  name: string;
  startDate: string;
  endDate: string;
}

export function SeasonFields({ form }: { form: Pick<Form<SeasonValues>, 'field'> }): ReactElement {
  return (
    <>
      <TextField label="Season name" {...form.field('name')} />
      <DateField label="Start date" {...form.field('startDate')} />
      <DateField
        optional
        label="End date"
        hint="Without one, the season spans twelve months."
        {...form.field('endDate')}
      />
    </>
  );
}

function SeasonForm({ season }: { season: Season }): ReactElement {
  const journal = useJournal();
  const form = useForm({
    initial: { name: season.name, startDate: season.startDate, endDate: season.endDate ?? '' },
    save: (_values, { endDate, ...changed }) =>
      journal.run(editSeason, {
        id: season.id,
        ...changed,
        ...(endDate !== undefined && { endDate: endDate || null }),
      }),
    onSaved: goBack,
  });
  return (
    <FormScreen title="Edit season" form={form} saveLabel="Save season">
      <SeasonFields form={form} />
    </FormScreen>
  );
}

export function EditSeasonScreen(): ReactElement | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const all = useLive(seasons);
  const season = all && (all.find((each) => each.id === id) ?? null);
  return season ? <SeasonForm season={season} /> : withoutRecord(season, 'season');
}
