import { millisecondsInHour } from 'date-fns/constants';

import { REMINDER_GUARD_MS } from './guard';

export const MAX_LEAD_TIME_COUNT = 5;
export const MAX_LEAD_HOURS = 168;

/** Returns the distinct values of `leadHours` in the order in which their reminders are due. */
export function normaliseLeadHours(leadHours: number[]): number[] {
  return [...new Set(leadHours)].sort((first, second) => second - first);
}

/** Returns the consecutive lead times whose gap does not exceed the guard. */
export function findGuardConflicts(
  leadHours: number[],
): { earlierHours: number; laterHours: number }[] {
  return normaliseLeadHours(leadHours).flatMap((earlierHours, index, sortedHours) => {
    const laterHours = sortedHours[index + 1];
    const isConflict =
      laterHours !== undefined &&
      (earlierHours - laterHours) * millisecondsInHour <= REMINDER_GUARD_MS;
    return isConflict ? [{ earlierHours, laterHours }] : [];
  });
}
