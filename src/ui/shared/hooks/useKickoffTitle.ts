import { format } from 'date-fns/format';

import { formatTime, formatWeekdayTime } from '@ui/shared/format/dates';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';

import { useIsNarrowScreen } from './useIsNarrowScreen';

/** Returns `Thursday, 19:00`, or `Thu, 19:00` where that would not fit beside an amount. */
export function useKickoffTitle(kickoffAt: number): string {
  const now = useCurrentTime();
  return useIsNarrowScreen()
    ? `${format(kickoffAt, 'EEE')}, ${formatTime(kickoffAt)}`
    : formatWeekdayTime(kickoffAt, now);
}
