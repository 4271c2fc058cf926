import { t } from 'i18next';

import type { Reminder, ReminderLog } from '@domain/contracts';
import { formatRelativeDateTime, formatTime } from '@ui/shared/format/dates';

const HOURS_IN_DAY = 24;

type ScheduleDescription = { label: string; title: string; message: string };

export function describeRecipients(recipientCount: number, suppressedCount: number): string {
  const recipients = t('reminders.recipients', { count: recipientCount });
  if (suppressedCount === 0) {
    return recipients;
  }
  const suppressed = t('reminders.suppressed', { count: suppressedCount });
  return `${recipientCount === 0 ? t('reminders.allSuppressed') : recipients} ${suppressed}`;
}

export function describeSchedule(
  log: ReminderLog,
  isCancelled: boolean,
  now: number,
): ScheduleDescription {
  if (isCancelled || log.nextReminderAt === null) {
    const cause = isCancelled ? 'cancelled' : 'finished';
    return {
      label: t('reminders.endedLabel'),
      title: t(`reminders.${cause}Title`),
      message: t(`reminders.${cause}Message`),
    };
  }
  return {
    label: t('reminders.nextLabel'),
    title: formatRelativeDateTime(log.nextReminderAt, now),
    message: describeRecipients(log.nextRecipientCount, log.nextSuppressedCount),
  };
}

/** Returns `24 hours before`, `2 days after` or, for a null `offsetHours`, `Sent by you`. */
export function describeTrigger(offsetHours: number | null): string {
  if (offsetHours === null) {
    return t('reminders.manual');
  }
  return offsetHours < 0
    ? t('reminders.hoursBefore', { count: -offsetHours })
    : t('reminders.daysAfter', { count: offsetHours / HOURS_IN_DAY });
}

/** Returns `48 h` or `Day 2` or, if `isCompact`, `48h` or `+2d`. */
export function formatStepLabel(offsetHours: number, isCompact: boolean): string {
  const suffix = isCompact ? 'Compact' : '';
  return offsetHours < 0
    ? t(`reminders.step.hours${suffix}`, { hours: -offsetHours })
    : t(`reminders.step.day${suffix}`, { day: offsetHours / HOURS_IN_DAY });
}

function describeDelivery({ channel, failureReason }: Reminder): string {
  if (failureReason !== null) {
    return t(`reminders.failureReason.${failureReason}`);
  }
  return channel === null ? t('reminders.delivering') : t(`reminders.channel.${channel}`);
}

export function describeOutcomeReason(reminder: Reminder): string {
  if (reminder.outcome === 'suppressed' && reminder.previousRemindedAt !== null) {
    return t('reminders.alreadyReminded', { time: formatTime(reminder.previousRemindedAt) });
  }
  return `${t(`reminders.kind.${reminder.kind}`)} · ${describeDelivery(reminder)}`;
}
