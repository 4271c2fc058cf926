import '@ui/shared/i18n';

import { NOW } from '@dev/testing/builders';
import { buildReminder, buildReminderLog } from '@dev/testing/reminderBuilders';
import type { Reminder } from '@domain/contracts';

import {
  describeOutcomeReason,
  describeRecipients,
  describeSchedule,
  describeTrigger,
  formatStepLabel,
} from './describeReminders';

it.each([
  [0, 0, 'Nobody needs one at the moment.'],
  [1, 0, 'Goes to 1 player.'],
  [3, 1, 'Goes to 3 players. 1 was reminded too recently.'],
  [0, 2, 'Goes to nobody. 2 were reminded too recently.'],
])('describes %i recipients and %i suppressed', (recipientCount, suppressedCount, expected) => {
  expect(describeRecipients(recipientCount, suppressedCount)).toBe(expected);
});

it('describes the schedule as stopped while a cancellation is still queued', () => {
  const log = buildReminderLog({ nextReminderAt: NOW });

  expect(describeSchedule(log, true, NOW).title).toBe('Stopped');
});

it.each([
  [null, 'Sent by you'],
  [-1, '1 hour before'],
  [-48, '48 hours before'],
  [24, '1 day after'],
  [72, '3 days after'],
])('describes offsetHours=%s as "%s"', (offsetHours, expected) => {
  expect(describeTrigger(offsetHours)).toBe(expected);
});

it.each([
  [-48, false, '48 h'],
  [-168, true, '168h'],
  [48, false, 'Day 2'],
  [48, true, '+2d'],
])('labels offsetHours=%i with isCompact=%s as "%s"', (offsetHours, isCompact, expected) => {
  expect(formatStepLabel(offsetHours, isCompact)).toBe(expected);
});

it.each<[string, Partial<Reminder>]>([
  ['Payment · Push', {}],
  ['Availability · Email', { kind: 'availability', channel: 'email' }],
  ['Payment · On its way', { outcome: null, channel: null }],
  ['Payment · Email refused', { outcome: 'failed', channel: null, failureReason: 'email_refused' }],
  ['Already reminded at 12:30', { outcome: 'suppressed', channel: null, previousRemindedAt: NOW }],
])('gives the reason "%s"', (expected, overrides) => {
  expect(describeOutcomeReason(buildReminder(overrides))).toBe(expected);
});
