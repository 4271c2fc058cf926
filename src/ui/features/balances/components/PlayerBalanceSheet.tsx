import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectRefundRows } from '@domain/balances';
import type { PlayerBalance, Squad } from '@domain/contracts';
import { Button, CardList, IconTile, Notice, Sheet } from '@ui/shared/components';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';

import { describeBalance } from '../describeBalance';
import { useSharePaymentRequest } from '../hooks/useSharePaymentRequest';
import { OwedFixtures } from './OwedFixtures';
import { PlayerBalanceHeader } from './PlayerBalanceHeader';
import { RefundRow } from './RefundRow';

type PlayerBalanceSheetProps = { squad: Squad; balance: PlayerBalance | null; onClose: () => void };

export function PlayerBalanceSheet({
  squad,
  balance,
  onClose,
}: PlayerBalanceSheetProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const sharePaymentRequest = useSharePaymentRequest(squad);
  return (
    <Sheet isOpen={balance !== null} label={balance?.name ?? ''} onClose={onClose}>
      {balance && (
        <>
          <PlayerBalanceHeader balance={balance} />
          {balance.owedPence > 0 ? (
            <>
              <OwedFixtures
                key={balance.id}
                squadId={squad.id}
                balance={balance}
                onAllPaid={onClose}
              />
              <Button
                label={t('balances.shareRequest')}
                icon="share-variant-outline"
                variant="secondary"
                onPress={() => sharePaymentRequest(balance)}
              />
            </>
          ) : (
            <Notice
              icon="check-circle-outline"
              title={t('balances.nothingOwed')}
              message={describeBalance(balance, now)}
            />
          )}
          {selectRefundRows(balance).map(row => (
            <CardList key={row.id}>
              <RefundRow
                squadId={squad.id}
                balance={balance}
                row={row}
                title={t('balances.toRefund')}
                leading={<IconTile icon="cash-refund" tone="warning" />}
              />
            </CardList>
          ))}
        </>
      )}
    </Sheet>
  );
}
