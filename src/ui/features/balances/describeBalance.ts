import { t } from 'i18next';

import { countClaims, selectOwedRows } from '@domain/balances';
import type { BalanceRow, PlayerBalance } from '@domain/contracts';
import { formatPence } from '@domain/money';
import type { BadgeProps } from '@ui/shared/components';
import { describePayment } from '@ui/shared/components/payments/PaymentBadge';
import {
  formatDayAndMonth,
  formatElapsedTime,
  formatRelativeDateTime,
} from '@ui/shared/format/dates';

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

/** Returns the fixtures that `balance` owes for, or its paid total when there are none. */
export function describeBalance(balance: PlayerBalance, now: number): string {
  const owedRows = selectOwedRows(balance);
  const [oldestRow] = owedRows;
  if (oldestRow === undefined) {
    return balance.paidPence > 0
      ? t('balances.paidInTotal', { amount: formatPence(balance.paidPence) })
      : t('balances.noPayments');
  }
  if (owedRows.length > 1) {
    const date = formatDayAndMonth(oldestRow.kickoffAt);
    return t('balances.fixturesSince', { fixtureCount: owedRows.length, date });
  }
  const kickoff = formatRelativeDateTime(oldestRow.kickoffAt, now);
  return balance.isGuest ? t('balances.guestFixture', { kickoff }) : kickoff;
}

/** Returns the payment state of `row`, or its reminders while it is unpaid. */
export function describeOwedRow(row: BalanceRow, now: number): string {
  if (row.payment !== 'unpaid' || row.lastRemindedAt === null) {
    return describePayment(row);
  }
  return row.fixtureStatus === 'completed' && row.reminderCount > 1
    ? t('balances.remindedTimes', { reminderCount: row.reminderCount })
    : t('balances.reminded', { elapsedTime: formatElapsedTime(row.lastRemindedAt, now) });
}

export function describeRefundReason(row: BalanceRow): string {
  if (row.fixtureStatus === 'cancelled') {
    return t('balances.refundReasons.cancelled');
  }
  return t(`balances.refundReasons.${row.availability === 'in' ? 'overpaid' : 'out'}`);
}
