import { isSameMinute } from 'date-fns/isSameMinute';

import type { Reminder, ReminderLog } from './contracts';

export type ReminderGroup = Pick<Reminder, 'createdAt' | 'offsetHours'> & { reminders: Reminder[] };

/** `skipped` is a past due time at which no reminder was logged. */
export type ScheduleStepStatus = 'done' | 'skipped' | 'next' | 'upcoming';

export type ScheduleStep = { offsetHours: number; status: ScheduleStepStatus };

type DueTime = ReminderLog['schedule'][number];

/** Groups adjacent reminders of the same trigger and minute, and orders each group by name. */
export function groupReminders(reminders: Reminder[]): ReminderGroup[] {
  const groups: ReminderGroup[] = [];
  for (const reminder of reminders) {
    const { createdAt, offsetHours } = reminder;
    const lastGroup = groups.at(-1);
    if (lastGroup?.offsetHours === offsetHours && isSameMinute(lastGroup.createdAt, createdAt)) {
      lastGroup.reminders.push(reminder);
    } else {
      groups.push({ createdAt, offsetHours, reminders: [reminder] });
    }
  }
  for (const group of groups) {
    group.reminders.sort((first, second) => first.name.localeCompare(second.name));
  }
  return groups;
}

function getStepStatus(log: ReminderLog, { dueAt, offsetHours }: DueTime): ScheduleStepStatus {
  if (log.nextReminderAt !== null && dueAt >= log.nextReminderAt) {
    return dueAt === log.nextReminderAt ? 'next' : 'upcoming';
  }
  return log.reminders.some(reminder => reminder.offsetHours === offsetHours) ? 'done' : 'skipped';
}

export function listScheduleSteps(log: ReminderLog): ScheduleStep[] {
  return log.schedule.map(dueTime => ({
    offsetHours: dueTime.offsetHours,
    status: getStepStatus(log, dueTime),
  }));
}
