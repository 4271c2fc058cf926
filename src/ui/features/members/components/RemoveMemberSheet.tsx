import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveMember } from '@data/queries/members';
import type { PlayerBalance } from '@domain/contracts';
import { sumUpcomingOwedPence } from '@domain/members';
import {
  CardList,
  ConfirmSheet,
  Icon,
  ListRow,
  Touchable,
  useShowToast,
} from '@ui/shared/components';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';

import { DebtNotice } from './DebtNotice';

type RegenerateCheckboxProps = { isChecked: boolean; onChange: (isChecked: boolean) => void };

function RegenerateCheckbox({ isChecked, onChange }: RegenerateCheckboxProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={t('members.remove.regenerate')}
      onPress={() => onChange(!isChecked)}
    >
      <CardList>
        <ListRow
          title={t('members.remove.regenerate')}
          subtitle={t('members.remove.regenerateHint')}
          leading={
            <Icon
              name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
              size={26}
              color={isChecked ? 'primary' : 'iconMuted'}
            />
          }
        />
      </CardList>
    </Touchable>
  );
}

type RemoveMemberSheetProps = {
  squadId: string;
  player: PlayerBalance | null;
  onClose: () => void;
};

export function RemoveMemberSheet({ squadId, player, onClose }: RemoveMemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const showToast = useShowToast();
  const removal = useRemoveMember(squadId);
  const [shouldRegenerateInvite, setShouldRegenerateInvite] = useState(true);
  const name = player?.name ?? '';

  function closeSheet(): void {
    onClose();
    removal.reset();
    setShouldRegenerateInvite(true);
  }

  function handleRemoved(): void {
    closeSheet();
    showToast({ message: t('members.remove.done', { name }) });
  }

  return (
    <ConfirmSheet
      isOpen={player !== null}
      isDestructive
      icon="account-remove-outline"
      title={t('members.remove.title', { name })}
      message={t('members.remove.message')}
      confirmLabel={t('members.remove.action')}
      isBusy={removal.isPending}
      error={removal.error}
      onConfirm={() =>
        player &&
        removal.mutate({ userId: player.id, shouldRegenerateInvite }, { onSuccess: handleRemoved })
      }
      onClose={closeSheet}
    >
      {player && (
        <DebtNotice
          debtor="member"
          owedPence={player.owedPence}
          upcomingOwedPence={sumUpcomingOwedPence(player.rows, now)}
        />
      )}
      <RegenerateCheckbox isChecked={shouldRegenerateInvite} onChange={setShouldRegenerateInvite} />
    </ConfirmSheet>
  );
}
