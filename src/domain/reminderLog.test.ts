import { NOW } from '@dev/testing/builders';
import { buildReminder, buildReminderLog } from '@dev/testing/reminderBuilders';

import { groupReminders, listScheduleSteps } from './reminderLog';

describe('groupReminders', () => {
  it('groups the reminders of one trigger and minute', () => {
    const reminders = [buildReminder({ createdAt: NOW + 59_000 }), buildReminder()];

    expect(groupReminders(reminders)).toMatchObject([{ reminders }]);
  });

  it('orders a group by name', () => {
    const reminders = [buildReminder({ name: 'Owen' }), buildReminder({ name: 'Dan' })];

    expect(groupReminders(reminders)[0]?.reminders.map(({ name }) => name)).toEqual([
      'Dan',
      'Owen',
    ]);
  });

  it.each([
    ['minute', { createdAt: NOW + 60_000 }],
    ['trigger', { offsetHours: -24 }],
  ])('separates reminders that differ in their %s', (_, overrides) => {
    expect(groupReminders([buildReminder(overrides), buildReminder()])).toHaveLength(2);
  });
});

describe('listScheduleSteps', () => {
  const schedule = [-48, -24, -3, 24].map(offsetHours => ({
    offsetHours,
    dueAt: NOW + offsetHours,
  }));
  const reminders = [buildReminder({ offsetHours: -24 })];

  it.each([
    ['a running schedule', NOW - 3, ['skipped', 'done', 'next', 'upcoming']],
    [
      'a schedule restarted by a later kick-off',
      NOW - 48,
      ['next', 'upcoming', 'upcoming', 'upcoming'],
    ],
    ['a finished schedule', null, ['skipped', 'done', 'skipped', 'skipped']],
  ])('returns the statuses of %s', (_, nextReminderAt, expectedStatuses) => {
    const log = buildReminderLog({ schedule, reminders, nextReminderAt });

    expect(listScheduleSteps(log).map(({ status }) => status)).toEqual(expectedStatuses);
  });
});
