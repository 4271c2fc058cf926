import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildPaidRow, mergeRows, selectOwedRows, sumMarkPaidPence } from '@domain/balances';
import type { BalanceRow, PlayerBalance } from '@domain/contracts';
import { formatPence } from '@domain/money';
import { Button, CardList } from '@ui/shared/components';

import { useBalancePayments } from '../hooks/useBalancePayments';
import { OwedFixtureRow } from './OwedFixtureRow';

type OwedFixturesProps = { squadId: string; balance: PlayerBalance; onAllPaid: () => void };

export function OwedFixtures({ squadId, balance, onAllPaid }: OwedFixturesProps): ReactNode {
  const { t } = useTranslation();
  const { markPaid, markUnpaid } = useBalancePayments(squadId, balance);
  // The server omits settled rows. Keeping them stops the list from shifting between two taps.
  const [paidRows, setPaidRows] = useState<BalanceRow[]>([]);
  const owedRows = selectOwedRows(balance);

  function handleMarkPaid(rows: BalanceRow[]): void {
    markPaid(rows);
    setPaidRows([...paidRows, ...rows.map(buildPaidRow)]);
    if (rows.length === owedRows.length) {
      onAllPaid();
    }
  }

  return (
    <>
      <CardList>
        {mergeRows([...paidRows, ...owedRows]).map(row => (
          <OwedFixtureRow
            key={row.id}
            row={row}
            onMarkPaid={() => handleMarkPaid([row])}
            onMarkUnpaid={() => markUnpaid(row)}
          />
        ))}
      </CardList>
      <Button
        label={t('balances.markAllPaid', {
          count: owedRows.length,
          amount: formatPence(sumMarkPaidPence(owedRows)),
        })}
        icon="check-all"
        onPress={() => handleMarkPaid(owedRows)}
      />
    </>
  );
}
