import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBalances } from '@data/queries/balances';
import { useSquad } from '@data/queries/squads';
import type { Balances, Squad } from '@domain/contracts';
import type { ScreenProps } from '@ui/app/navigation/types';
import {
  Button,
  EmptyState,
  ListSkeleton,
  QueryFallback,
  Screen,
  ScreenScrollView,
  Skeleton,
} from '@ui/shared/components';

import { BalanceList } from '../components/BalanceList';
import { PlayerBalanceSheet } from '../components/PlayerBalanceSheet';
import { useExportLedger } from '../hooks/useExportLedger';

type LoadedBalancesProps = ScreenProps<'Balances'> & { squad: Squad; balances: Balances };

function LoadedBalances({ navigation, route, squad, balances }: LoadedBalancesProps): ReactNode {
  const { t } = useTranslation();
  const exportLedger = useExportLedger(squad);
  const isEmpty = balances.players.length === 0 && balances.collectedPence === 0;
  return (
    <Screen
      title={t('balances.title')}
      action={{ icon: 'tray-arrow-up', label: t('balances.export'), onPress: exportLedger }}
    >
      {isEmpty ? (
        <ScreenScrollView>
          <EmptyState
            icon="cash-multiple"
            title={t('balances.emptyTitle')}
            message={t('balances.emptyMessage')}
          >
            <Button
              label={t('balances.goToMembers')}
              icon="account-group-outline"
              onPress={() => navigation.popTo('Squad', { squadId: squad.id, screen: 'Members' })}
            />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <BalanceList
          squadId={squad.id}
          balances={balances}
          onSelectPlayer={playerId => navigation.setParams({ playerId })}
        />
      )}
      <PlayerBalanceSheet
        squad={squad}
        balance={balances.players.find(({ id }) => id === route.params.playerId) ?? null}
        onClose={() => navigation.setParams({ playerId: undefined })}
      />
    </Screen>
  );
}

export function BalancesScreen(props: ScreenProps<'Balances'>): ReactNode {
  const { t } = useTranslation();
  const { squadId } = props.route.params;
  const squadQuery = useSquad(squadId);
  const balancesQuery = useBalances(squadId);

  if (squadQuery.data && balancesQuery.data) {
    return <LoadedBalances {...props} squad={squadQuery.data} balances={balancesQuery.data} />;
  }
  return (
    <Screen title={t('balances.title')}>
      <ScreenScrollView>
        <QueryFallback queries={[squadQuery, balancesQuery]}>
          <Skeleton height={82} />
          <ListSkeleton rowCount={7} />
        </QueryFallback>
      </ScreenScrollView>
    </Screen>
  );
}
