import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionQueue } from '@data/actions/hooks';
import type { Squad } from '@domain/contracts';
import { MAX_LEAD_TIME_COUNT, normaliseLeadHours } from '@domain/leadTimes';
import { usePlatform } from '@platform/context';
import { useShowToast } from '@ui/shared/components';

const SUGGESTED_LEAD_HOURS = [72, 48, 24, 3];

type ScheduleEditorState = {
  leadHourOptions: number[];
  isAddSheetOpen: boolean;
  toggleLeadTime: (hours: number) => void;
  openAddSheet: () => void;
  closeAddSheet: () => void;
};

export function useScheduleEditor({ id: squadId, reminderLeadHours }: Squad): ScheduleEditorState {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const actionQueue = useActionQueue();
  const showToast = useShowToast();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  // A lead time that is turned off remains an option, so a second tap restores it.
  const [retainedHours, setRetainedHours] = useState(SUGGESTED_LEAD_HOURS);
  const leadHourOptions = normaliseLeadHours([...retainedHours, ...reminderLeadHours]);
  const isAtLimit = reminderLeadHours.length >= MAX_LEAD_TIME_COUNT;

  function showLimitToast(): void {
    const message = t('settings.schedule.limitReached', { maxCount: MAX_LEAD_TIME_COUNT });
    showToast({ message, isError: true });
  }

  function saveLeadHours(leadHours: number[]): void {
    haptics.playSelection();
    const changes = { reminderLeadHours: normaliseLeadHours(leadHours) };
    actionQueue.enqueueAction({ type: 'updateSquad', squadId, changes });
  }

  function toggleLeadTime(hours: number): void {
    if (reminderLeadHours.includes(hours)) {
      setRetainedHours(leadHourOptions);
      saveLeadHours(reminderLeadHours.filter(otherHours => otherHours !== hours));
    } else if (isAtLimit) {
      showLimitToast();
    } else {
      saveLeadHours([...reminderLeadHours, hours]);
    }
  }

  return {
    leadHourOptions,
    isAddSheetOpen,
    toggleLeadTime,
    openAddSheet: isAtLimit ? showLimitToast : () => setIsAddSheetOpen(true),
    closeAddSheet: () => setIsAddSheetOpen(false),
  };
}
