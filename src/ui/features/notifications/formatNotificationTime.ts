import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { formatDayAndMonth, formatTime } from '@ui/shared/format/dates';

/** Returns `09:00` for today, `Tue` for the six days before it, or else `3 Jan`. */
export function formatNotificationTime(createdAt: number, now: number): string {
  const elapsedDays = differenceInCalendarDays(now, createdAt);
  if (elapsedDays <= 0) {
    return formatTime(createdAt);
  }
  return elapsedDays < daysInWeek ? format(createdAt, 'EEE') : formatDayAndMonth(createdAt);
}
