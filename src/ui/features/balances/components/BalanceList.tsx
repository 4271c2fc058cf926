import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Balances } from '@domain/contracts';
import { Avatar, CardSectionList, SectionTitle } from '@ui/shared/components';

import { type BalanceItem, groupBalances } from '../groupBalances';
import { BalanceTotals } from './BalanceTotals';
import { PlayerBalanceRow } from './PlayerBalanceRow';
import { RefundRow } from './RefundRow';

type BalanceListProps = {
  squadId: string;
  balances: Balances;
  onSelectPlayer: (playerId: string) => void;
};

export function BalanceList({ squadId, balances, onSelectPlayer }: BalanceListProps): ReactNode {
  const { t } = useTranslation();
  const { debtors, refunds, settledPlayers } = groupBalances(balances.players);

  function renderItem({ balance, refundRow }: BalanceItem): ReactNode {
    if (refundRow === undefined) {
      return <PlayerBalanceRow balance={balance} onPress={() => onSelectPlayer(balance.id)} />;
    }
    return (
      <RefundRow
        squadId={squadId}
        balance={balance}
        row={refundRow}
        title={balance.name}
        leading={<Avatar id={balance.id} name={balance.name} />}
      />
    );
  }

  return (
    <CardSectionList
      sections={[
        { items: debtors },
        { header: <SectionTitle title={t('balances.toRefund')} />, items: refunds },
        { header: <SectionTitle title={t('balances.paidUp')} />, items: settledPlayers },
      ]}
      renderItem={renderItem}
      ListHeaderComponent={<BalanceTotals balances={balances} />}
    />
  );
}
