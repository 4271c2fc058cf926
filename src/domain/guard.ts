import { millisecondsInHour } from 'date-fns/constants';

import type { LedgerAttendee } from './contracts';

/** The server enforces the guard. The app needs its length to draw it. */
export const REMINDER_GUARD_MS = 12 * millisecondsInHour;

export function canRemindNow(attendee: LedgerAttendee, now: number): boolean {
  return attendee.reminderKind !== null && (attendee.reminderAvailableAt ?? now) <= now;
}
