import type { Venue } from './types';

const MAX_RECENT_VENUE_COUNT = 6;

export function isSameVenueName(firstName: string, secondName: string): boolean {
  return firstName.trim().toLowerCase() === secondName.trim().toLowerCase();
}

/** Returns the first venue of each name. `venues` must be ordered latest first. */
export function listRecentVenues(venues: Venue[]): Venue[] {
  return venues
    .filter(
      (venue, index) =>
        venues.findIndex(({ venueName }) => isSameVenueName(venueName, venue.venueName)) === index,
    )
    .slice(0, MAX_RECENT_VENUE_COUNT);
}
