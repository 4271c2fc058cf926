import { canViewPaymentDetails, isFixtureFull } from './attendance';
import type { Attendee, FixtureSummary } from './contracts';
import { isUnderpaid } from './ledger';

/** The reason that a player cannot change their availability. */
export type ReplyRestriction = 'cancelled' | 'notInvited' | 'removed' | 'kickedOff';

export type PlayerPaymentStatus =
  | 'unpaid'
  | 'payableInAdvance'
  | 'underpaid'
  | 'claimed'
  | 'claimedBelowFee'
  | 'claimedWithoutCharge'
  | 'paid'
  | 'refundDue'
  | 'waived'
  | 'out'
  | 'pendingWhileFull'
  | 'pendingAfterKickoff';

export function getReplyRestriction(
  { status, ownAttendee, kickoffAt }: FixtureSummary,
  now: number,
): ReplyRestriction | null {
  if (status === 'cancelled') {
    return 'cancelled';
  }
  if (ownAttendee === null) {
    return 'notInvited';
  }
  if (ownAttendee.isRemoved) {
    return 'removed';
  }
  return status === 'completed' || now >= kickoffAt ? 'kickedOff' : null;
}

export function isPayable(fixture: FixtureSummary): boolean {
  return fixture.feePence > 0 && canViewPaymentDetails(fixture);
}

function getClaimStatus(fixture: FixtureSummary, attendee: Attendee): PlayerPaymentStatus {
  if (!isPayable(fixture) || attendee.availability === 'out') {
    return 'claimedWithoutCharge';
  }
  return (attendee.paymentAmountPence ?? 0) < fixture.feePence ? 'claimedBelowFee' : 'claimed';
}

function getUnpaidStatus(
  fixture: FixtureSummary,
  { availability }: Attendee,
  now: number,
): PlayerPaymentStatus {
  if (availability !== 'pending') {
    return availability === 'in' ? 'unpaid' : 'out';
  }
  if (getReplyRestriction(fixture, now) === 'kickedOff') {
    return 'pendingAfterKickoff';
  }
  return isFixtureFull(fixture) ? 'pendingWhileFull' : 'payableInAdvance';
}

/** Returns null if the user cannot pay for `fixture` and has sent no money for it. */
export function getPlayerPaymentStatus(
  fixture: FixtureSummary,
  now: number,
): PlayerPaymentStatus | null {
  const attendee = fixture.ownAttendee;
  if (attendee === null) {
    return null;
  }
  if (attendee.refundDuePence > 0) {
    return 'refundDue';
  }
  if (attendee.payment === 'claimed') {
    return getClaimStatus(fixture, attendee);
  }
  if (!isPayable(fixture)) {
    return null;
  }
  if (attendee.payment === 'unpaid') {
    return getUnpaidStatus(fixture, attendee, now);
  }
  return isUnderpaid(attendee) ? 'underpaid' : attendee.payment;
}

/** Returns the part of `feePence` that `attendee` has neither paid nor claimed. */
export function getRemainderPence({ feePence }: FixtureSummary, attendee: Attendee): number {
  return Math.max(0, feePence - (attendee.paymentAmountPence ?? 0));
}
