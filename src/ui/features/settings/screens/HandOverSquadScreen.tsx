import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembers } from '@data/queries/members';
import { useSquad } from '@data/queries/squads';
import type { Member, Squad } from '@domain/contracts';
import type { ScreenProps } from '@ui/app/navigation/types';
import { InviteSheet } from '@ui/features/members/components/InviteSheet';
import { MemberList } from '@ui/features/members/components/MemberList';
import { MemberRow } from '@ui/features/members/components/MemberRow';
import { MembersFallback } from '@ui/features/members/components/MembersFallback';
import { Button, Column, EmptyState, Screen, ScreenScrollView, Text } from '@ui/shared/components';

import { HandOverSheet } from '../components/HandOverSheet';

function NoPlayersState({ squad }: { squad: Squad }): ReactNode {
  const { t } = useTranslation();
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  return (
    <ScreenScrollView>
      <EmptyState
        icon="account-switch-outline"
        title={t('settings.handOver.emptyTitle')}
        message={t('settings.handOver.emptyMessage')}
      >
        <Button
          label={t('members.invite.title')}
          icon="account-plus-outline"
          onPress={() => setIsInviteOpen(true)}
        />
      </EmptyState>
      <InviteSheet squad={squad} isOpen={isInviteOpen} onClose={() => setIsInviteOpen(false)} />
    </ScreenScrollView>
  );
}

function OrganiserPicker({ squadId }: { squadId: string }): ReactNode {
  const { t } = useTranslation();
  const squadQuery = useSquad(squadId);
  const membersQuery = useMembers(squadId);
  const [newOrganiser, setNewOrganiser] = useState<Member | null>(null);
  const squad = squadQuery.data;
  const players = membersQuery.data?.filter(({ role }) => role === 'player');

  if (squad === undefined || players === undefined) {
    return <MembersFallback queries={[squadQuery, membersQuery]} />;
  }
  if (players.length === 0) {
    return <NoPlayersState squad={squad} />;
  }
  return (
    <>
      <MemberList
        members={players}
        header={
          <Column gap="xs">
            <Text variant="title" role="heading">
              {t('settings.handOver.heading')}
            </Text>
            <Text color="textSecondary">{t('settings.handOver.explanation')}</Text>
          </Column>
        }
        renderRow={member => <MemberRow member={member} onPress={() => setNewOrganiser(member)} />}
      />
      <HandOverSheet
        squad={squad}
        newOrganiser={newOrganiser}
        onClose={() => setNewOrganiser(null)}
      />
    </>
  );
}

export function HandOverSquadScreen({ route }: ScreenProps<'HandOverSquad'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.handOver.action')}>
      <OrganiserPicker squadId={route.params.squadId} />
    </Screen>
  );
}
