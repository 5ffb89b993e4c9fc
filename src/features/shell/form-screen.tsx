import type { ReactElement } from 'react';

import { canAdd } from '@/core/domain/access-window';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen, type ScreenProps } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';

import { useEntitlement, useToday } from './standing';
import { confirmDiscard, type Form } from './use-form';

interface FormProps extends Omit<ScreenProps, 'footer' | 'scroll'> {
  form: Pick<Form<object>, 'failure' | 'saving' | 'submit' | 'dirty'>;
  saveLabel?: string;
  /** For a form that doesn't add to the journal, and so works after the free year too. */
  ungated?: boolean;
}

function SaveBar({
  form,
  saveLabel = 'Save',
  ungated,
}: Pick<FormProps, 'form' | 'saveLabel' | 'ungated'>): ReactElement {
  const closed = !canAdd(useEntitlement(), useToday()) && !ungated;
  return (
    <>
      {closed && !form.failure && (
        <Notice kind="warning" message="Your free year has ended, so saving needs a subscription." />
      )}
      {form.failure && <Notice kind="error" message={form.failure} />}
      <Button kind="primary" label={saveLabel} aria-busy={form.saving} onPress={form.submit} />
    </>
  );
}

export function FormScreen({ form, saveLabel, children, ...screen }: FormProps): ReactElement {
  return (
    <Screen {...screen} footer={<SaveBar form={form} saveLabel={saveLabel} />}>
      <Column gap="lg">{children}</Column>
    </Screen>
  );
}

/** A form of a field or two, over the screen that it changes. */
export function FormSheet({
  form,
  saveLabel,
  ungated,
  title,
  onClose,
  children,
}: Pick<FormProps, 'form' | 'saveLabel' | 'ungated' | 'title' | 'children'> & {
  onClose: () => void;
}): ReactElement {
  async function close(): Promise<void> {
    if (!form.dirty || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={() => void close()}
      footer={<SaveBar form={form} saveLabel={saveLabel} ungated={ungated} />}
    >
      {children}
    </Sheet>
  );
}
