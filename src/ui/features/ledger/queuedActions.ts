import type { PendingAction } from '@data/actions/types';
import type { LedgerAttendee } from '@domain/contracts';

function isAffectedBy(attendee: LedgerAttendee, { action, createdAt }: PendingAction): boolean {
  if (action.type === 'remindFixture') {
    // A queued reminder sets `lastRemindedAt` of its recipients to its own `createdAt`.
    return attendee.lastRemindedAt === createdAt;
  }
  return 'attendeeId' in action && action.attendeeId === attendee.id;
}

export function hasQueuedAction(attendee: LedgerAttendee, queuedActions: PendingAction[]): boolean {
  return queuedActions.some(queuedAction => isAffectedBy(attendee, queuedAction));
}

export function hasQueuedReminder(
  attendee: LedgerAttendee,
  queuedActions: PendingAction[],
): boolean {
  const reminders = queuedActions.filter(
    ({ action }) => action.type === 'remindAttendee' || action.type === 'remindFixture',
  );
  return hasQueuedAction(attendee, reminders);
}
