import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBalances } from '@data/queries/balances';
import { useMembers } from '@data/queries/members';
import type { PlayerBalance } from '@domain/contracts';
import { useOpenInviteSheet } from '@ui/features/squad/SquadContext';
import { EmptyState, Sheet } from '@ui/shared/components';

import { MemberDetails } from './MemberDetails';
import { MemberList } from './MemberList';
import { MemberRow } from './MemberRow';
import { MembersFallback } from './MembersFallback';
import { MembersHeader } from './MembersHeader';
import { RemoveMemberSheet } from './RemoveMemberSheet';

export function OrganiserMembers({ squadId }: { squadId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membersQuery = useMembers(squadId);
  const balancesQuery = useBalances(squadId);
  const openInviteSheet = useOpenInviteSheet();
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const [playerToRemove, setPlayerToRemove] = useState<PlayerBalance | null>(null);
  const members = membersQuery.data;

  if (members === undefined || balancesQuery.data === undefined) {
    return <MembersFallback queries={[membersQuery, balancesQuery]} />;
  }

  const balancesById = new Map(balancesQuery.data.players.map(balance => [balance.id, balance]));
  const selectedMember = members.find(({ userId }) => userId === selectedUserId);
  const selectedBalance = selectedMember && balancesById.get(selectedMember.userId);

  function openBalance({ id: playerId }: PlayerBalance): void {
    setSelectedUserId(null);
    navigation.navigate('Balances', { squadId, playerId });
  }

  function confirmRemoval(player: PlayerBalance): void {
    setSelectedUserId(null);
    setPlayerToRemove(player);
  }

  return (
    <>
      <MemberList
        members={members}
        header={<MembersHeader memberCount={members.length} onInvite={openInviteSheet} />}
        footer={
          members.length === 1 && (
            <EmptyState
              icon="account-plus-outline"
              title={t('members.emptyTitle')}
              message={t('members.emptyMessage')}
            />
          )
        }
        renderRow={member => {
          const balance = balancesById.get(member.userId);
          return (
            <MemberRow
              member={member}
              balance={balance}
              onPress={balance && (() => setSelectedUserId(member.userId))}
            />
          );
        }}
      />
      <Sheet
        isOpen={selectedBalance !== undefined}
        label={selectedMember?.name ?? ''}
        onClose={() => setSelectedUserId(null)}
      >
        {selectedBalance && (
          <MemberDetails
            member={selectedMember}
            balance={selectedBalance}
            onOpenBalance={() => openBalance(selectedBalance)}
            onRemove={() => confirmRemoval(selectedBalance)}
          />
        )}
      </Sheet>
      <RemoveMemberSheet
        squadId={squadId}
        player={playerToRemove}
        onClose={() => setPlayerToRemove(null)}
      />
    </>
  );
}
