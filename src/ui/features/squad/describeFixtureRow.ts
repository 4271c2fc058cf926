import { t } from 'i18next';

import type { Attendee, Availability, FixtureSummary, LedgerSummary } from '@domain/contracts';
import { formatPence } from '@domain/money';
import type { BadgeProps } from '@ui/shared/components';
import { describePayment } from '@ui/shared/components/payments/PaymentBadge';

// Only the organiser receives `ledgerSummary`, so a fixture without it is described for a player.

const REPLY_STYLES: Record<Availability, Omit<BadgeProps, 'label'>> = {
  in: { icon: 'check', tone: 'success' },
  out: { icon: 'close', tone: 'neutral' },
  pending: { icon: 'help-circle-outline', tone: 'warning' },
};

export function describeReply({ availability, isRemoved }: Attendee): BadgeProps {
  return isRemoved
    ? { label: t('squad.reply.removed') }
    : { label: t(`squad.reply.${availability}`), ...REPLY_STYLES[availability] };
}

/** Returns null if `attendee` has no charge and no payment. */
export function describeOwnPayment(attendee: Attendee): BadgeProps | null {
  const { payment, owedPence, refundDuePence } = attendee;
  if (refundDuePence > 0) {
    return { label: t('squad.refundDue', { amount: formatPence(refundDuePence) }) };
  }
  if (payment === 'unpaid') {
    const label = t('squad.toPay', { amount: formatPence(owedPence) });
    return owedPence > 0 ? { label, tone: 'warning' } : null;
  }
  const isSettled = owedPence === 0 && payment !== 'claimed';
  return { label: describePayment(attendee), tone: isSettled ? 'success' : 'warning' };
}

function describeCollection({ owedPence, collectedPence }: LedgerSummary): BadgeProps | null {
  if (owedPence > 0) {
    return { label: t('squad.owed', { amount: formatPence(owedPence) }), tone: 'warning' };
  }
  return collectedPence > 0 ? { label: t('squad.allPaid'), tone: 'success' } : null;
}

/** Returns the badge of a fixture that has ended or been cancelled. */
export function describeClosedStatus(fixture: FixtureSummary): BadgeProps | null {
  const { status, feePence, ledgerSummary, ownAttendee } = fixture;
  if (status === 'cancelled') {
    return { label: t('squad.cancelled'), tone: 'error' };
  }
  if (feePence === 0) {
    return { label: t('fixture.free') };
  }
  return ledgerSummary
    ? describeCollection(ledgerSummary)
    : ownAttendee && describeOwnPayment(ownAttendee);
}

/** Returns the subtitle of a fixture that has ended or been cancelled. */
export function describeClosedFixture(fixture: FixtureSummary): string {
  const { status, venueName, inCount, ledgerSummary, ownAttendee } = fixture;
  if (ledgerSummary?.refundDuePence) {
    return t('squad.toRefund', { amount: formatPence(ledgerSummary.refundDuePence) });
  }
  const playerRow = ledgerSummary ? null : ownAttendee;
  if (status === 'cancelled') {
    return playerRow?.refundDuePence
      ? t('squad.refundDue', { amount: formatPence(playerRow.refundDuePence) })
      : venueName;
  }
  return playerRow
    ? t(`squad.pastReply.${playerRow.availability}`)
    : t('squad.played', { count: inCount });
}
