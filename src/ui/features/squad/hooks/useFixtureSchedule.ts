import { useUnsyncedActions } from '@data/actions/hooks';
import type { FixtureSummary, NewFixture } from '@domain/contracts';
import {
  buildRepeatedFixture,
  type FixtureGroups,
  groupFixtures,
  type RepeatedFixture,
} from '@domain/fixtureList';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';

export type FixtureSchedule = FixtureGroups & {
  unsyncedFixtures: NewFixture[];
  repeatedFixture: RepeatedFixture | null;
  hasFixtures: boolean;
};

/** Combines the server's `fixtures` with the squad's creates that are waiting to sync. */
export function useFixtureSchedule(squadId: string, fixtures: FixtureSummary[]): FixtureSchedule {
  const now = useCurrentTime();
  const unsyncedFixtures = useUnsyncedActions()
    .flatMap(({ action }) =>
      action.type === 'createFixture' && action.squadId === squadId ? [action.fixture] : [],
    )
    // After a lost response, a create is both stored and still queued.
    .filter(({ id }) => fixtures.every(fixture => fixture.id !== id));
  const allFixtures = [...fixtures, ...unsyncedFixtures];
  return {
    ...groupFixtures(fixtures, now),
    unsyncedFixtures,
    repeatedFixture: buildRepeatedFixture(allFixtures, now),
    hasFixtures: allFixtures.length > 0,
  };
}
