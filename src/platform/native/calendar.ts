import type CalendarEvents from 'react-native-calendar-events';

import type { Calendar } from '../types';

export function createCalendar(calendarEvents: typeof CalendarEvents): Calendar {
  // Without a calendarId, Android writes to calendar 1, which may be missing or read-only.
  async function findWritableCalendarId(): Promise<string> {
    const calendars = await calendarEvents.findCalendars();
    const writableCalendars = calendars.filter(calendar => calendar.allowsModifications);
    const selectedCalendar =
      writableCalendars.find(calendar => calendar.isPrimary) ?? writableCalendars[0];
    if (!selectedCalendar) {
      throw new Error(`No writable calendar exists: calendarCount=${calendars.length}`);
    }
    return selectedCalendar.id;
  }

  return {
    // Android rejects when the permission dialog is dismissed.
    requestPermission: () =>
      calendarEvents.requestPermissions().then(
        status => status === 'authorized',
        () => false,
      ),

    async saveEvent(event, existingEventId) {
      // An update of a deleted event writes nothing.
      const existingEvent =
        existingEventId === null ? null : await calendarEvents.findEventById(existingEventId);
      const target = existingEvent
        ? { id: existingEvent.id }
        : { calendarId: await findWritableCalendarId() };
      return calendarEvents.saveEvent(event.title, {
        ...target,
        startDate: new Date(event.startsAt).toISOString(),
        endDate: new Date(event.endsAt).toISOString(),
        location: event.location,
        // iOS reads `notes` and Android reads `description`.
        notes: event.notes,
        description: event.notes,
      });
    },
  };
}
