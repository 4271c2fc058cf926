import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectOwedRows } from '@domain/balances';
import type { Balances } from '@domain/contracts';
import { sumPence } from '@domain/ledger';
import { formatPence } from '@domain/money';
import type { PaymentRequest } from '@ui/features/balances/describePaymentRequest';
import { ActionRow, CardList } from '@ui/shared/components';

import type { AttendeeProps } from '../../types';

type AttendeeLinksProps = AttendeeProps & {
  balances: Balances | undefined;
  onSharePaymentRequest: (request: PaymentRequest) => void;
  onShowHistory: () => void;
  onClose: () => void;
};

export function AttendeeLinks({
  fixture,
  attendee,
  balances,
  onSharePaymentRequest,
  onShowHistory,
  onClose,
}: AttendeeLinksProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, reference, owedPence } = attendee;
  const balance = balances?.players.find(({ id }) => id === attendee.userId);
  const otherOwedRows = balance
    ? selectOwedRows(balance).filter(row => row.fixtureId !== fixture.id)
    : [];

  function openBalance(): void {
    onClose();
    navigation.navigate('Balances', { squadId: fixture.squadId, playerId: balance?.id });
  }

  return (
    <CardList>
      {otherOwedRows.length > 0 && (
        <ActionRow
          icon="cash-multiple"
          label={t('ledger.sheet.alsoOwes', {
            amount: formatPence(sumPence(otherOwedRows, row => row.owedPence)),
          })}
          value={t('ledger.sheet.fixtureCount', { count: otherOwedRows.length })}
          trailingIcon="chevron-right"
          onPress={openBalance}
        />
      )}
      {attendee.isGuest && owedPence > 0 && (
        <ActionRow
          icon="share-variant-outline"
          label={t('ledger.sheet.sharePaymentRequest')}
          onPress={() =>
            onSharePaymentRequest({
              name,
              reference,
              rows: [{ kickoffAt: fixture.kickoffAt, owedPence }],
            })
          }
        />
      )}
      <ActionRow
        icon="history"
        label={t('ledger.history.title')}
        trailingIcon="chevron-right"
        onPress={onShowHistory}
      />
    </CardList>
  );
}
