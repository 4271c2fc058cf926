import '@ui/shared/i18n';

import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { ApiError } from '@data/api/errors';
import { buildAttendee, NOW } from '@dev/testing/builders';

import {
  describeRemainingTime,
  describeRemindAll,
  describeReminderOutcome,
  describeReminderStatus,
} from './describeReminder';

function buildRemindedAttendee(elapsedHours: number) {
  const lastRemindedAt = NOW - elapsedHours * millisecondsInHour;
  return buildAttendee({
    lastRemindedAt,
    reminderAvailableAt: lastRemindedAt + 12 * millisecondsInHour,
  });
}

it.each([
  [540, '9 h'],
  [60, '1 h'],
  [59, '59 m'],
  [0.1, '1 m'],
])('describes %d remaining minutes as "%s"', (minutes, expectedText) => {
  expect(describeRemainingTime(minutes * millisecondsInMinute)).toBe(expectedText);
});

it.each([
  [0, 'Reminded just now. Available tomorrow at 00:30.'],
  [3, 'Reminded 3 h ago. Available at 21:30.'],
  [12, 'Reminded 12 h ago. Asks them to pay £5.00.'],
])('describes Remind now %d h after a reminder', (elapsedHours, expectedText) => {
  expect(describeReminderStatus(buildRemindedAttendee(elapsedHours), NOW)).toBe(expectedText);
});

describe('describeRemindAll', () => {
  const ineligibleAttendee = buildAttendee({ reminderKind: null });

  it('counts the eligible attendees outside the guard', () => {
    const attendees = [ineligibleAttendee, buildRemindedAttendee(3), buildRemindedAttendee(12)];

    expect(describeRemindAll(attendees, NOW)).toBe('Remind all eligible (1)');
  });

  it('gives the earliest guard expiry if every eligible attendee is guarded', () => {
    expect(describeRemindAll([3, 5].map(buildRemindedAttendee), NOW)).toBe('Remind again at 19:30');
  });

  it('reports that no attendee is eligible', () => {
    expect(describeRemindAll([ineligibleAttendee], NOW)).toBe('Nobody to remind');
  });
});

describe('describeReminderOutcome', () => {
  it.each([
    ['sent', 'Reminder sent to Dan', false],
    ['failed', "We couldn't reach Dan by push or email. Try again, or message them.", true],
    ['suppressed', 'Not sent: Dan was reminded in the last 12 hours.', true],
  ] as const)('reports outcome=%s', (outcome, message, isError) => {
    const result = { outcome, reminderAvailableAt: null };

    expect(describeReminderOutcome({ status: 'sent', result }, 'Dan')).toEqual({
      message,
      isError,
    });
  });

  it.each([
    [3, 0, 'Reminding 3 players.'],
    [1, 1, 'Reminding 1 player. 1 was reminded in the last 12 hours.'],
    [0, 2, 'No reminders sent. 2 were reminded in the last 12 hours.'],
  ])(
    'reports reservedCount=%d and suppressedCount=%d',
    (reservedCount, suppressedCount, expectedText) => {
      const result = { reservedCount, suppressedCount };

      expect(describeReminderOutcome({ status: 'sent', result }).message).toBe(expectedText);
    },
  );

  it('reports a refusal', () => {
    const error = new ApiError(409, { code: 'reminder_not_eligible', detail: '' });

    expect(describeReminderOutcome({ status: 'refused', error })).toEqual({
      message: "They don't need a reminder any more.",
      isError: true,
    });
  });
});
