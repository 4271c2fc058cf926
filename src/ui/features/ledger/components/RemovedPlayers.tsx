import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionQueue } from '@data/actions/hooks';
import { useRemovedPlayers } from '@data/queries/ledger';
import type { Fixture, RemovedPlayer } from '@domain/contracts';
import { Avatar, CardList, ListRow, TextButton, useShowToast } from '@ui/shared/components';

import { getAttendeeTarget } from '../actionTargets';

type RemovedPlayersProps = { fixture: Fixture; onRestore: () => void };

export function RemovedPlayers({ fixture, onRestore }: RemovedPlayersProps): ReactNode {
  const { t } = useTranslation();
  const actionQueue = useActionQueue();
  const showToast = useShowToast();
  const { data: players = [] } = useRemovedPlayers(fixture.id);

  function restorePlayer(player: RemovedPlayer): void {
    const target = getAttendeeTarget(fixture, player);
    actionQueue.enqueueAction({ type: 'setAvailability', ...target, availability: 'pending' });
    showToast({ message: t('ledger.removedPlayers.restored', { name: player.name }) });
    onRestore();
  }

  if (players.length === 0) {
    return null;
  }
  return (
    <CardList>
      {players.map(player => (
        <ListRow
          key={player.id}
          title={player.name}
          subtitle={t('ledger.removedPlayers.status')}
          leading={<Avatar id={player.userId} name={player.name} />}
          control={
            <TextButton
              label={t('ledger.removedPlayers.restore')}
              accessibilityLabel={`${t('ledger.removedPlayers.restore')}, ${player.name}`}
              onPress={() => restorePlayer(player)}
            />
          }
        />
      ))}
    </CardList>
  );
}
