import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount } from '@data/queries/accountDeletion';
import { useSquads } from '@data/queries/squads';
import { formatPence } from '@domain/money';
import { ActionRow, ConfirmSheet, Notice, useShowToast } from '@ui/shared/components';

import { OrganisedSquadsSheet } from './OrganisedSquadsSheet';

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deletion = useDeleteAccount(() => showToast({ message: t('profile.deletion.done') }));
  // If the squads have not loaded, the server still refuses to delete an organiser.
  const { data: squads = [] } = useSquads();
  const organisedSquads = squads.filter(({ role }) => role === 'organiser');
  const owedPence = squads
    .filter(({ role }) => role === 'player')
    .reduce((sum, squad) => sum + squad.owedPence, 0);

  function closeSheet(): void {
    setIsSheetOpen(false);
    deletion.reset();
  }

  return (
    <>
      <ActionRow
        icon="trash-can-outline"
        label={t('profile.deletion.action')}
        variant="destructive"
        onPress={() => setIsSheetOpen(true)}
      />
      <OrganisedSquadsSheet
        squads={organisedSquads}
        isOpen={isSheetOpen && organisedSquads.length > 0}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={isSheetOpen && organisedSquads.length === 0}
        isDestructive
        icon="trash-can-outline"
        title={t('profile.deletion.title')}
        message={t('profile.deletion.message')}
        confirmLabel={t('profile.deletion.confirm')}
        cancelLabel={t('profile.deletion.cancel')}
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
        onClose={closeSheet}
      >
        {owedPence > 0 && (
          <Notice
            icon="cash-clock"
            tone="warning"
            message={t('profile.deletion.owed', { amount: formatPence(owedPence) })}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
