import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import type { FixtureChanges, FixtureSummary, NewFixture, Squad } from './contracts';
import { buildRepeatedFixture } from './fixtureList';

export const CAPACITY_RANGE = { min: 2, max: 40 };
export const DURATION_RANGE = { min: 5, max: 720 };
export const DEFAULT_DURATION_MIN = 60;
const DEFAULT_KICKOFF_HOUR = 19;
const NOTIFYING_FIELDS = ['venueName', 'venueAddress', 'kickoffAt', 'feePence'] as const;

/** The fields of a fixture that its organiser sets. */
export type FixtureDraft = Required<Omit<NewFixture, 'id'>>;

type NotifyingFields = Pick<FixtureDraft, (typeof NOTIFYING_FIELDS)[number]>;

/** Returns the weekly repeat of the squad's last fixture, or else a blank one tomorrow evening. */
export function buildDefaultDraft(
  squad: Squad,
  fixtures: FixtureSummary[],
  now: number,
): FixtureDraft {
  return {
    venueName: '',
    venueAddress: '',
    lat: null,
    lng: null,
    kickoffAt: setHours(startOfDay(addDays(now, 1)), DEFAULT_KICKOFF_HOUR).getTime(),
    durationMin: DEFAULT_DURATION_MIN,
    capacity: null,
    ...buildRepeatedFixture(fixtures, now),
    feePence: squad.defaultFeePence,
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
