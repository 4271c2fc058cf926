import type { FixtureSummary } from '../contracts';

export type Coordinates = { lat: number; lng: number };

/** The URL scheme of the platform's maps app: `maps` on iOS, `geo` on Android. */
export type MapsScheme = 'maps' | 'geo';

export type Venue = Pick<FixtureSummary, 'venueName' | 'venueAddress' | 'lat' | 'lng'>;
