import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSquad } from '@data/queries/squads';
import { InviteSheet } from '@ui/features/members/components/InviteSheet';
import { Button, MessageCard } from '@ui/shared/components';

export function InvitePlayersCard({ squadId }: { squadId: string }): ReactNode {
  const { t } = useTranslation();
  const squad = useSquad(squadId).data;
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  return (
    <MessageCard
      icon="account-group-outline"
      title={t('ledger.empty.title')}
      message={t('ledger.empty.message')}
    >
      {squad && (
        <>
          <Button
            label={t('ledger.empty.invite')}
            icon="account-plus-outline"
            onPress={() => setIsInviteOpen(true)}
          />
          <InviteSheet squad={squad} isOpen={isInviteOpen} onClose={() => setIsInviteOpen(false)} />
        </>
      )}
    </MessageCard>
  );
}
