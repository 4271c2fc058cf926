import { formatCoordinates, getVenuePin } from './coordinates';
import type { MapsScheme, Venue } from './types';

// Parentheses delimit the label in a `geo:` query, and `encodeURIComponent` leaves them unchanged.
function encodeQueryValue(text: string): string {
  return encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

/** Returns the link that opens the maps app at the venue's pin, or else at its address. */
export function buildDirectionsUrl(venue: Venue, scheme: MapsScheme): string {
  const pin = getVenuePin(venue);
  const destination = pin ? formatCoordinates(pin, ',') : encodeQueryValue(venue.venueAddress);
  if (scheme === 'maps') {
    return `maps://?daddr=${destination}`;
  }
  const label = pin ? `(${encodeQueryValue(venue.venueName)})` : '';
  return `geo:0,0?q=${destination}${label}`;
}
