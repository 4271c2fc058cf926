import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionRow,
  Button,
  CardList,
  CentredHeading,
  DiscardChangesSheet,
  Sheet,
} from '@ui/shared/components';

import { useNameForm } from '../hooks/useNameForm';
import { NameField } from './NameField';

export function NameCard({ displayName }: { displayName: string }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'edit' | 'discard' | null>(null);
  const { form, submitForm } = useNameForm(() => setOpenSheet(null));
  const { isDirty, isSubmitting } = form.formState;

  function startEditing(): void {
    form.reset({ displayName });
    setOpenSheet('edit');
  }

  return (
    <>
      <CardList>
        <ActionRow
          icon="account-edit-outline"
          label={t('profile.name.label')}
          value={displayName}
          trailingIcon="chevron-right"
          onPress={startEditing}
        />
      </CardList>
      <Sheet
        isOpen={openSheet === 'edit'}
        label={t('profile.name.title')}
        onClose={() => setOpenSheet(isDirty && !isSubmitting ? 'discard' : null)}
      >
        <CentredHeading title={t('profile.name.title')} message={t('profile.name.message')} />
        <NameField form={form} onSubmit={submitForm} />
        <Button label={t('common.save')} isBusy={isSubmitting} onPress={submitForm} />
      </Sheet>
      <DiscardChangesSheet
        isOpen={openSheet === 'discard'}
        onConfirm={() => setOpenSheet(null)}
        onClose={() => setOpenSheet('edit')}
      />
    </>
  );
}
