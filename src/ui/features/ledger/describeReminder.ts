import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { t } from 'i18next';

import type { ActionOutcome } from '@data/actions/types';
import type { LedgerAttendee, RemindFixtureResult } from '@domain/contracts';
import { canRemindNow } from '@domain/guard';
import { formatPence } from '@domain/money';
import { formatElapsedTime, formatTimePhrase } from '@ui/shared/format/dates';
import { describeError } from '@ui/shared/format/errors';

/** Returns `9 h` or, in the last hour, `25 m`. */
export function describeRemainingTime(remainingMs: number): string {
  const minutes = Math.ceil(remainingMs / millisecondsInMinute);
  return minutes < minutesInHour
    ? t('ledger.remind.minutesLeft', { minutes })
    : t('ledger.remind.hoursLeft', { hours: Math.round(minutes / minutesInHour) });
}

/** Returns the caption of Remind now: the last reminder, then the guard's expiry or the request. */
export function describeReminderStatus(attendee: LedgerAttendee, now: number): string {
  const { lastRemindedAt, reminderAvailableAt, reminderKind, owedPence } = attendee;
  const sentences: string[] = [];
  if (lastRemindedAt !== null) {
    sentences.push(
      t('ledger.remind.lastSent', { elapsedTime: formatElapsedTime(lastRemindedAt, now) }),
    );
  }
  if (reminderAvailableAt !== null && reminderAvailableAt > now) {
    sentences.push(
      t('ledger.remind.available', { time: formatTimePhrase(reminderAvailableAt, now) }),
    );
  } else if (reminderKind !== null) {
    sentences.push(t(`ledger.remind.kinds.${reminderKind}`, { amount: formatPence(owedPence) }));
  }
  return sentences.join(' ');
}

/** Returns the label of Remind all eligible, or the reason that it is disabled. */
export function describeRemindAll(attendees: LedgerAttendee[], now: number): string {
  const eligibleAttendees = attendees.filter(({ reminderKind }) => reminderKind !== null);
  if (eligibleAttendees.length === 0) {
    return t('ledger.remindAll.nobody');
  }
  const count = eligibleAttendees.filter(attendee => canRemindNow(attendee, now)).length;
  if (count > 0) {
    return t('ledger.remindAll.button', { count });
  }
  const guardExpiries = eligibleAttendees.flatMap(attendee => attendee.reminderAvailableAt ?? []);
  return t('ledger.remindAll.guarded', { time: formatTimePhrase(Math.min(...guardExpiries), now) });
}

export function describeNextReminder(nextReminderAt: number | null, now: number): string {
  return nextReminderAt === null
    ? t('ledger.remindAll.noneScheduled')
    : t('ledger.remindAll.next', { time: formatTimePhrase(nextReminderAt, now) });
}

function describeReservation({ reservedCount, suppressedCount }: RemindFixtureResult): string {
  const reservedText = t('ledger.remindAll.reserved', { count: reservedCount });
  return suppressedCount === 0
    ? reservedText
    : `${reservedText} ${t('ledger.remindAll.suppressed', { count: suppressedCount })}`;
}

/** Returns the toast for a reminder action. `name` is the recipient of Remind now. */
export function describeReminderOutcome(
  outcome: ActionOutcome,
  name = '',
): { message: string; isError: boolean } {
  if (outcome.status === 'refused') {
    return { message: describeError(outcome.error), isError: true };
  }
  const result = outcome.status === 'sent' ? outcome.result : null;
  if (result === null) {
    return { message: t('ledger.remind.queued'), isError: false };
  }
  if ('outcome' in result) {
    const message = t(`ledger.remind.outcomes.${result.outcome}`, { name });
    return { message, isError: result.outcome !== 'sent' };
  }
  return { message: describeReservation(result), isError: result.reservedCount === 0 };
}
