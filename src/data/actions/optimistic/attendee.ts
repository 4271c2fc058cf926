import type { Attendee, LedgerAttendee } from '@domain/contracts';
import { canRemindNow, REMINDER_GUARD_MS } from '@domain/guard';
import { calculateAttendeeBalance, type FeeTerms } from '@domain/ledger';

import type { PendingAction } from '../types';

function getAttendeeChanges(
  attendee: Attendee,
  fixture: FeeTerms,
  { action, createdAt }: PendingAction,
): Partial<Attendee> {
  if (!('attendeeId' in action) || action.attendeeId !== attendee.id) {
    return {};
  }
  switch (action.type) {
    case 'setAvailability':
    case 'setOwnAvailability':
      return { availability: action.availability, isRemoved: false };
    case 'removeAttendee':
      return { availability: 'out', isRemoved: true };
    case 'claimPayment':
      return attendee.payment === 'unpaid'
        ? { payment: 'claimed', paymentAmountPence: fixture.feePence }
        : {};
    case 'setPayment':
      return {
        payment: action.payment,
        paymentAmountPence: action.amountPence,
        paidAt: action.payment === 'paid' ? createdAt : null,
      };
    default:
      return {};
  }
}

export function applyActionsToAttendee<Row extends Attendee>(
  attendee: Row,
  fixture: FeeTerms,
  pendingActions: PendingAction[],
): Row {
  const updatedAttendee = pendingActions.reduce<Row>(
    (row, pendingAction) => ({ ...row, ...getAttendeeChanges(row, fixture, pendingAction) }),
    attendee,
  );
  return { ...updatedAttendee, ...calculateAttendeeBalance(fixture, updatedAttendee) };
}

/** Starts the guard on `attendee` if one of its fixture's `pendingActions` reminds it. */
export function applyRemindersToAttendee(
  attendee: LedgerAttendee,
  pendingActions: PendingAction[],
): LedgerAttendee {
  const reminder = pendingActions.find(
    ({ action, createdAt }) =>
      canRemindNow(attendee, createdAt) &&
      (action.type === 'remindFixture' ||
        (action.type === 'remindAttendee' && action.attendeeId === attendee.id)),
  );
  if (!reminder) {
    return attendee;
  }
  return {
    ...attendee,
    lastRemindedAt: reminder.createdAt,
    reminderAvailableAt: reminder.createdAt + REMINDER_GUARD_MS,
  };
}
