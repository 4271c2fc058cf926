import { t } from 'i18next';

import type { LedgerAttendee, PaymentEvent } from '@domain/contracts';
import type { FeeTerms } from '@domain/ledger';
import { formatPence } from '@domain/money';
import type { PaymentOperation } from '@domain/paymentOperations';
import type { RefundGroup } from '@domain/refunds';
import { formatDayPhrase, formatElapsedTime } from '@ui/shared/format/dates';

export function joinDetails(details: (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

function describeReply(fixture: FeeTerms, attendee: LedgerAttendee): string {
  if (attendee.isRemoved) {
    return t('ledger.row.removed');
  }
  if (fixture.status === 'cancelled') {
    return t(`ledger.formerAvailability.${attendee.availability}`);
  }
  // A guest is pending only if the fixture was full when their row was created.
  if (attendee.isGuest && attendee.availability === 'pending') {
    return t('ledger.row.noPlace');
  }
  return t(`ledger.availability.${attendee.availability}`);
}

/** Returns `In`, `Guest · In` or `Was out`. */
export function describeAvailability(fixture: FeeTerms, attendee: LedgerAttendee): string {
  return joinDetails([
    attendee.isGuest ? t('ledger.row.guest') : null,
    describeReply(fixture, attendee),
  ]);
}

/** Returns the last reminded time, or else the day of payment. */
export function describeActivity(attendee: LedgerAttendee, now: number): string | null {
  if (attendee.lastRemindedAt !== null) {
    return t('ledger.row.reminded', {
      elapsedTime: formatElapsedTime(attendee.lastRemindedAt, now),
    });
  }
  return describePaymentDay(attendee, now);
}

function describePaymentDay({ paidAt }: LedgerAttendee, now: number): string | null {
  return paidAt === null ? null : t('ledger.row.paid', { day: formatDayPhrase(paidAt, now) });
}

export function describeReference({ reference }: LedgerAttendee): string | null {
  return reference === null ? null : t('ledger.row.reference', { reference });
}

/** Returns what identifies the payment on a bank statement or, without one, the availability. */
export function describeRefundRow(
  fixture: FeeTerms,
  attendee: LedgerAttendee,
  now: number,
): string {
  const paymentDetail =
    attendee.payment === 'claimed'
      ? describeReference(attendee)
      : describePaymentDay(attendee, now);
  return paymentDetail ?? describeAvailability(fixture, attendee);
}

export function describeRefundGroup({ status, attendees, amountPence }: RefundGroup): string {
  return t(`ledger.cancelled.${status}`, {
    count: attendees.length,
    amount: formatPence(amountPence),
  });
}

export function describeOperation(operation: PaymentOperation, attendee: LedgerAttendee): string {
  return t(`ledger.operations.${operation}`, { refundDue: formatPence(attendee.refundDuePence) });
}

export function describePaymentEvent({
  previousPayment,
  payment,
}: Pick<PaymentEvent, 'previousPayment' | 'payment'>): string {
  if (payment === 'claimed' && previousPayment !== 'unpaid') {
    return t('ledger.history.claimRestored');
  }
  if (payment === 'unpaid' && previousPayment === 'claimed') {
    return t('ledger.history.claimRejected');
  }
  return t(`ledger.history.${payment}`);
}
