import type { AttendeeTarget, FixtureTarget } from '@data/actions/types';
import type { FixtureSummary, LedgerAttendee } from '@domain/contracts';

type FixtureIds = Pick<FixtureSummary, 'id' | 'squadId'>;

export function getFixtureTarget(fixture: FixtureIds): FixtureTarget {
  return { squadId: fixture.squadId, fixtureId: fixture.id };
}

export function getAttendeeTarget(
  fixture: FixtureIds,
  attendee: Pick<LedgerAttendee, 'id' | 'name'>,
): AttendeeTarget {
  return { ...getFixtureTarget(fixture), attendeeId: attendee.id, attendeeName: attendee.name };
}
