import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readCalendarEventId, writeCalendarEventId } from '@data/storage/calendarEvents';
import type { Fixture } from '@domain/contracts';
import { usePlatform } from '@platform/context';
import { useShowToast } from '@ui/shared/components';

import { buildCalendarEvent } from '../buildCalendarEvent';

/** Returns a handler that adds `fixture` to the calendar, or updates the event added before. */
export function useAddToCalendar(fixture: Fixture): () => void {
  const { t } = useTranslation();
  const { calendar, database } = usePlatform();
  const showToast = useShowToast();

  async function saveEvent(): Promise<'added' | 'updated' | 'denied'> {
    if (!(await calendar.requestPermission())) {
      return 'denied';
    }
    const existingEventId = await readCalendarEventId(database, fixture.id);
    const eventId = await calendar.saveEvent(buildCalendarEvent(fixture), existingEventId);
    await writeCalendarEventId(database, fixture.id, eventId);
    return eventId === existingEventId ? 'updated' : 'added';
  }

  const { mutate } = useMutation({
    mutationFn: saveEvent,
    // Mutations in one scope run serially, so the second tap of a double tap finds the event.
    scope: { id: 'calendar' },
    onSuccess: outcome =>
      showToast({ message: t(`venue.calendar.${outcome}`), isError: outcome === 'denied' }),
    onError: () => showToast({ message: t('venue.calendar.failed'), isError: true }),
  });
  return () => mutate();
}
