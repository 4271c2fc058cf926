// Every function formats in the device's time zone.
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { t } from 'i18next';

/** Returns `19:00`. */
export function formatTime(timestamp: number): string {
  return format(timestamp, 'HH:mm');
}

/** Returns `14 Jan`. */
export function formatDayAndMonth(timestamp: number): string {
  return format(timestamp, 'd MMM');
}

/** Returns `Thu 14 Jan`. */
export function formatDate(timestamp: number): string {
  return format(timestamp, 'EEE d MMM');
}

/** Returns `Thu 14 Jan, 19:00`, for text that is read later. */
export function formatDateTime(timestamp: number): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

function getAdjacentDayName(timestamp: number, now: number): string | null {
  switch (differenceInCalendarDays(timestamp, now)) {
    case -1:
      return t('dates.yesterday');
    case 0:
      return t('dates.today');
    case 1:
      return t('dates.tomorrow');
    default:
      return null;
  }
}

/** Returns `Today, 19:00` or `Thu 14 Jan, 19:00`. */
export function formatRelativeDateTime(timestamp: number, now: number): string {
  return `${getAdjacentDayName(timestamp, now) ?? formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** Returns `Today, 19:00` or `Thursday, 19:00`, for use beside a `DateTile`. */
export function formatWeekdayTime(timestamp: number, now: number): string {
  const day = getAdjacentDayName(timestamp, now) ?? format(timestamp, 'EEEE');
  return `${day}, ${formatTime(timestamp)}`;
}

/** Returns `yesterday`, `Tuesday` or `29 Dec`, for use inside a sentence. */
export function formatDayPhrase(timestamp: number, now: number): string {
  const isWithinWeek = Math.abs(differenceInCalendarDays(timestamp, now)) < 7;
  return (
    getAdjacentDayName(timestamp, now)?.toLowerCase() ??
    (isWithinWeek ? format(timestamp, 'EEEE') : formatDayAndMonth(timestamp))
  );
}

/** Returns `at 21:30` for today, or else `tomorrow at 09:30`, for use inside a sentence. */
export function formatTimePhrase(timestamp: number, now: number): string {
  const time = formatTime(timestamp);
  return differenceInCalendarDays(timestamp, now) === 0
    ? t('dates.atTime', { time })
    : t('dates.dayAtTime', { day: formatDayPhrase(timestamp, now), time });
}

/** Returns `just now`, `5 min ago`, `3 h ago` or `2 days ago`. */
export function formatElapsedTime(timestamp: number, now: number): string {
  const minutes = Math.floor((now - timestamp) / millisecondsInMinute);
  const hours = Math.floor((now - timestamp) / millisecondsInHour);
  if (minutes < 1) {
    return t('dates.justNow');
  }
  if (hours < 1) {
    return t('dates.minutesAgo', { minutes });
  }
  return hours < 48
    ? t('dates.hoursAgo', { hours })
    : t('dates.daysAgo', { days: Math.floor(hours / 24) });
}
