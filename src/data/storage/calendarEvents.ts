import type { Database } from '@platform/types';

/** Returns the id of the event that the app saved in the device's calendar for `fixtureId`. */
export async function readCalendarEventId(
  database: Database,
  fixtureId: string,
): Promise<string | null> {
  const [row] = await database.execute(
    'SELECT event_id FROM calendar_events WHERE fixture_id = ?',
    [fixtureId],
  );
  return row ? String(row.event_id) : null;
}

export async function writeCalendarEventId(
  database: Database,
  fixtureId: string,
  eventId: string,
): Promise<void> {
  await database.execute('REPLACE INTO calendar_events (fixture_id, event_id) VALUES (?, ?)', [
    fixtureId,
    eventId,
  ]);
}
