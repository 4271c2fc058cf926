import { t } from 'i18next';

import { countClaims, selectOwedRows } from '@domain/balances';
import type { PlayerBalance } from '@domain/contracts';
import { formatPence } from '@domain/money';
import type { BadgeProps } from '@ui/shared/components';

export function describeBalanceStatus(balance: PlayerBalance): BadgeProps {
  if (balance.owedPence > 0) {
    const isFullyClaimed = countClaims(balance) === selectOwedRows(balance).length;
    const label = isFullyClaimed
      ? t('common.payment.claimed')
      : t('balances.owes', { amount: formatPence(balance.owedPence) });
    return { label, tone: 'warning' };
  }
  if (balance.refundDuePence > 0) {
    return { label: t('balances.refund', { amount: formatPence(balance.refundDuePence) }) };
  }
  return { label: t('balances.paidUp'), tone: 'success' };
}
