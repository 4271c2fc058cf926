import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHandOverSquad } from '@data/queries/squadAccess';
import type { Member, Squad } from '@domain/contracts';
import { ConfirmSheet, Notice, useShowToast } from '@ui/shared/components';

type HandOverSheetProps = { squad: Squad; newOrganiser: Member | null; onClose: () => void };

export function HandOverSheet({ squad, newOrganiser, onClose }: HandOverSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const handover = useHandOverSquad(squad.id);
  const names = { name: newOrganiser?.name ?? '', squadName: squad.name };

  function closeSheet(): void {
    onClose();
    handover.reset();
  }

  function handleHandedOver(): void {
    navigation.goBack();
    showToast({ message: t('settings.handOver.done', names) });
  }

  return (
    <ConfirmSheet
      isOpen={newOrganiser !== null}
      icon="account-switch-outline"
      title={t('settings.handOver.title', names)}
      message={t('settings.handOver.message', names)}
      confirmLabel={t('settings.handOver.action')}
      isBusy={handover.isPending}
      error={handover.error}
      onConfirm={() =>
        newOrganiser &&
        handover.mutate({ userId: newOrganiser.userId }, { onSuccess: handleHandedOver })
      }
      onClose={closeSheet}
    >
      <Notice
        icon="bank-off-outline"
        tone="warning"
        title={t('settings.handOver.paymentDetailsTitle')}
        message={t('settings.handOver.paymentDetailsMessage')}
      />
    </ConfirmSheet>
  );
}
