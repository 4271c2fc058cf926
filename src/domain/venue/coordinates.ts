import type { Coordinates, Venue } from './types';

/** About 10 cm. JavaScript prints any smaller number with an exponent, which maps apps reject. */
const MAX_FRACTION_DIGITS = 6;

export function getVenuePin({ lat, lng }: Venue): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(MAX_FRACTION_DIGITS));
}

/** Returns `53.8155, -1.6017`. */
export function formatCoordinates({ lat, lng }: Coordinates, separator = ', '): string {
  return [lat, lng].map(roundDegrees).join(separator);
}

/** Returns the latitude and longitude captured by the first of `patterns` that matches `text`. */
export function matchCoordinates(text: string, patterns: RegExp[]): Coordinates | null {
  const match = patterns.map(pattern => pattern.exec(text)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}
