import { useTranslation } from 'react-i18next';

import { sumMarkPaidPence } from '@domain/balances';
import type { BalanceRow, PlayerBalance } from '@domain/contracts';
import { formatPence } from '@domain/money';
import { getRefundOperation, OPERATION_PAYMENTS } from '@domain/paymentOperations';
import { type PaymentRow, usePaymentChanges } from '@ui/features/ledger/hooks/usePaymentChanges';

type BalancePayments = {
  markPaid: (rows: BalanceRow[]) => void;
  markUnpaid: (row: BalanceRow) => void;
  markRefunded: (row: BalanceRow) => void;
};

export function useBalancePayments(squadId: string, { name }: PlayerBalance): BalancePayments {
  const { t } = useTranslation();
  const setPayments = usePaymentChanges();

  function buildPaymentRow(row: BalanceRow): PaymentRow {
    return {
      fixture: { id: row.fixtureId, squadId, feePence: row.feePence },
      attendee: { ...row, name },
    };
  }

  return {
    markPaid: rows => {
      const amount = formatPence(sumMarkPaidPence(rows));
      setPayments(rows.map(buildPaymentRow), 'paid', t('balances.markedPaid', { name, amount }));
    },
    markUnpaid: row => {
      setPayments([buildPaymentRow(row)], 'unpaid', t('balances.markedUnpaid', { name }));
    },
    markRefunded: row => {
      const message = t('balances.markedRefunded', { name });
      const operation = getRefundOperation({ ...row, status: row.fixtureStatus }, row);
      setPayments([buildPaymentRow(row)], OPERATION_PAYMENTS[operation], message);
    },
  };
}
