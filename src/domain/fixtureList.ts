import { addWeeks } from 'date-fns/addWeeks';
import { millisecondsInMinute } from 'date-fns/constants';

import type { FixtureSummary, NewFixture } from './contracts';

export type RepeatedFixture = Omit<NewFixture, 'id'>;

export type FixtureGroups = { upcomingFixtures: FixtureSummary[]; pastFixtures: FixtureSummary[] };

function compareKickoffs(first: NewFixture, second: NewFixture): number {
  return first.kickoffAt - second.kickoffAt;
}

// `status` cannot decide this: it is `cancelled` at any time, and goes stale while offline.
function hasEnded(fixture: FixtureSummary, now: number): boolean {
  return fixture.kickoffAt + fixture.durationMin * millisecondsInMinute <= now;
}

/** Each group starts with the fixture nearest to `now`. `fixtures` is ordered latest first. */
export function groupFixtures(fixtures: FixtureSummary[], now: number): FixtureGroups {
  return {
    upcomingFixtures: fixtures.filter(fixture => !hasEnded(fixture, now)).reverse(),
    pastFixtures: fixtures.filter(fixture => hasEnded(fixture, now)),
  };
}

/** Returns the first weekly repeat of `kickoffAt`, in local time, that `isAllowed` accepts. */
function findWeeklyKickoff(kickoffAt: number, isAllowed: (time: number) => boolean): number {
  for (let weekCount = 1; ; weekCount += 1) {
    const time = addWeeks(kickoffAt, weekCount).getTime();
    if (isAllowed(time)) {
      return time;
    }
  }
}

/**
 * Copies the latest fixture that is not cancelled to its next weekly kick-off after `now`. A week
 * that was cancelled is skipped. Returns null if there is no fixture to copy.
 */
export function buildRepeatedFixture(
  fixtures: (NewFixture & Partial<Pick<FixtureSummary, 'status'>>)[],
  now: number,
): RepeatedFixture | null {
  const source = fixtures
    .filter(({ status }) => status !== 'cancelled')
    .sort(compareKickoffs)
    .at(-1);
  if (source === undefined) {
    return null;
  }
  const kickoffAt = findWeeklyKickoff(
    source.kickoffAt,
    time => time > now && fixtures.every(fixture => fixture.kickoffAt !== time),
  );
  const { venueName, venueAddress, lat, lng, durationMin, feePence, capacity, notes } = source;
  return { venueName, venueAddress, lat, lng, kickoffAt, durationMin, feePence, capacity, notes };
}
