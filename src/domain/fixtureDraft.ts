import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import type { FixtureChanges, FixtureSummary, NewFixture, Squad } from './contracts';

export const CAPACITY_RANGE = { min: 2, max: 40 };
export const DURATION_RANGE = { min: 5, max: 720 };
export const DEFAULT_DURATION_MIN = 60;
const DEFAULT_KICKOFF_HOUR = 19;
const NOTIFYING_FIELDS = ['venueName', 'venueAddress', 'kickoffAt', 'feePence'] as const;

/** The fields of a fixture that its organiser sets. */
export type FixtureDraft = Required<Omit<NewFixture, 'id'>>;

type NotifyingFields = Pick<FixtureDraft, (typeof NOTIFYING_FIELDS)[number]>;

/** Returns the first weekly repeat of `lastFixture` after `now`, or else tomorrow evening. */
function calculateDefaultKickoff(lastFixture: FixtureSummary | undefined, now: number): number {
  if (lastFixture === undefined) {
    return setHours(startOfDay(addDays(now, 1)), DEFAULT_KICKOFF_HOUR).getTime();
  }
  const elapsedWeekCount = Math.max(0, differenceInWeeks(now, lastFixture.kickoffAt));
  return addWeeks(lastFixture.kickoffAt, elapsedWeekCount + 1).getTime();
}

/** Returns the defaults of a new fixture. `fixtures` must be ordered latest first. */
export function buildDefaultDraft(
  squad: Squad,
  fixtures: FixtureSummary[],
  now: number,
): FixtureDraft {
  const lastFixture = fixtures.find(({ status }) => status !== 'cancelled');
  return {
    venueName: lastFixture?.venueName ?? '',
    venueAddress: lastFixture?.venueAddress ?? '',
    lat: lastFixture?.lat ?? null,
    lng: lastFixture?.lng ?? null,
    kickoffAt: calculateDefaultKickoff(lastFixture, now),
    durationMin: lastFixture?.durationMin ?? DEFAULT_DURATION_MIN,
    feePence: squad.defaultFeePence,
    capacity: lastFixture?.capacity ?? null,
    notes: '',
  };
}

/** Returns the fields of `draft` that differ from `original`, with `lat` and `lng` as a pair. */
export function getDraftChanges(original: FixtureDraft, draft: FixtureDraft): FixtureChanges {
  const originalValues = new Map(Object.entries(original));
  const changes = Object.fromEntries(
    Object.entries(draft).filter(([name, value]) => value !== originalValues.get(name)),
  );
  const isPinChanged = 'lat' in changes || 'lng' in changes;
  return isPinChanged ? { ...changes, lat: draft.lat, lng: draft.lng } : changes;
}

/** Returns whether the server notifies the players when `original` is changed to `draft`. */
export function hasNotifyingChange(original: NotifyingFields, draft: NotifyingFields): boolean {
  return NOTIFYING_FIELDS.some(name => draft[name] !== original[name]);
}
