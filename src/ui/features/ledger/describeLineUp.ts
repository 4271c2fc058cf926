import { t } from 'i18next';

import type { Fixture, LedgerAttendee } from '@domain/contracts';
import { filterAttendees } from '@domain/ledgerFilters';
import { describeFee } from '@ui/features/fixture/describeFixture';
import { formatDateTime } from '@ui/shared/format/dates';

import { joinDetails } from './describeAttendee';

/** Returns who is in, as a message for a group chat. It holds no payment state or bank details. */
export function describeLineUp(fixture: Fixture, attendees: LedgerAttendee[]): string {
  const attendeesIn = filterAttendees(attendees, 'in');
  const lines = [
    fixture.squadName,
    joinDetails([formatDateTime(fixture.kickoffAt), describeFee(fixture)]),
    fixture.venueName,
    fixture.venueAddress,
    '',
    t(attendeesIn.length === 0 ? 'ledger.lineUp.empty' : 'ledger.lineUp.heading'),
    ...attendeesIn.map(({ name, isGuest }, index) =>
      t(isGuest ? 'ledger.lineUp.guest' : 'ledger.lineUp.player', { number: index + 1, name }),
    ),
    '',
  ];
  if (fixture.status !== 'scheduled') {
    return [...lines, fixture.url].join('\n');
  }
  if (fixture.capacity !== null) {
    const count = Math.max(0, fixture.capacity - attendeesIn.length);
    lines.push(t('ledger.lineUp.placesLeft', { count }));
  }
  return [...lines, t('ledger.lineUp.link', { url: fixture.url })].join('\n');
}
