import type { Reminder, ReminderLog } from '@domain/contracts';

import { NOW } from './builders';

/** Returns a manual payment reminder that was pushed. */
export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: 1,
    attendeeId: 'attendee-dan',
    userId: 'user-dan',
    name: 'Dan Hughes',
    kind: 'payment',
    channel: 'push',
    trigger: 'manual',
    offsetHours: null,
    outcome: 'sent',
    failureReason: null,
    previousRemindedAt: null,
    createdAt: NOW,
    sentAt: NOW,
    ...overrides,
  };
}

/** Returns an empty log whose schedule has finished. */
export function buildReminderLog(overrides: Partial<ReminderLog> = {}): ReminderLog {
  return {
    nextReminderAt: null,
    nextRecipientCount: 0,
    nextSuppressedCount: 0,
    schedule: [],
    reminders: [],
    ...overrides,
  };
}
