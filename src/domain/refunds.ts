import type { Attendee, LedgerAttendee } from './contracts';
import { getPaidPence, sumPence } from './ledger';

const REFUND_STATUSES = ['refundDue', 'claimed', 'settled'] as const;

export type RefundStatus = (typeof REFUND_STATUSES)[number];

export type RefundGroup = {
  status: RefundStatus;
  attendees: LedgerAttendee[];
  amountPence: number;
};

/** Returns the status that the row has once its fixture is cancelled. */
export function getRefundStatus(attendee: Attendee): RefundStatus {
  if (getPaidPence(attendee) > 0) {
    return 'refundDue';
  }
  return attendee.payment === 'claimed' ? 'claimed' : 'settled';
}

/** Returns the non-empty groups in the order of `REFUND_STATUSES`. */
export function groupByRefundStatus(allAttendees: LedgerAttendee[]): RefundGroup[] {
  return REFUND_STATUSES.map(status => {
    const attendees = allAttendees.filter(attendee => getRefundStatus(attendee) === status);
    const amountPence = sumPence(attendees, attendee => attendee.paymentAmountPence ?? 0);
    return { status, attendees, amountPence };
  }).filter(group => group.attendees.length > 0);
}
