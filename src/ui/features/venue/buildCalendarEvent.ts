import { millisecondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';

import type { Fixture } from '@domain/contracts';
import { formatPence } from '@domain/money';
import type { CalendarEvent } from '@platform/types';

export function buildCalendarEvent(fixture: Fixture): CalendarEvent {
  const fee =
    fixture.feePence === 0
      ? t('venue.calendar.free')
      : t('venue.calendar.fee', { amount: formatPence(fixture.feePence) });
  return {
    title: fixture.squadName,
    location: `${fixture.venueName}, ${fixture.venueAddress}`,
    notes: [fee, fixture.notes, fixture.url].filter(Boolean).join('\n\n'),
    startsAt: fixture.kickoffAt,
    endsAt: fixture.kickoffAt + fixture.durationMin * millisecondsInMinute,
  };
}
