import { roundDegrees } from './coordinates';
import { findLinkPin, findLinkViewportCentre, isShortLink } from './mapsLinks';
import { findTypedCoordinates } from './typedCoordinates';
import type { Coordinates } from './types';

type PinError = 'required' | 'shortLink' | 'linkWithoutCoordinates' | 'unrecognised' | 'outOfRange';

/** `isApproximate` means that `pin` is the centre of a link's viewport, not a marked position. */
export type PinParseResult = { pin: Coordinates; isApproximate: boolean } | { error: PinError };

/** A top-level domain followed by a path or a query, with or without a scheme. */
const LINK_PATTERN = /\.[a-z]{2,}[/?]/i;

function validatePin({ lat, lng }: Coordinates, isApproximate: boolean): PinParseResult {
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) {
    return { error: 'outOfRange' };
  }
  return { pin: { lat: roundDegrees(lat), lng: roundDegrees(lng) }, isApproximate };
}

/** Parses coordinates or a maps link, either of which may be surrounded by other text. */
export function parsePin(text: string): PinParseResult {
  // Share sheets wrap text in invisible direction marks.
  const words = text.split(/[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069]+/).filter(Boolean);
  if (words.length === 0) {
    return { error: 'required' };
  }
  const links = words.filter(word => LINK_PATTERN.test(word));
  const plainText = words.filter(word => !links.includes(word)).join(' ');
  const pin = links.map(findLinkPin).find(Boolean) ?? findTypedCoordinates(plainText);
  const position = pin ?? links.map(findLinkViewportCentre).find(Boolean);
  if (position) {
    return validatePin(position, pin === null);
  }
  if (links.some(isShortLink)) {
    return { error: 'shortLink' };
  }
  return { error: links.length > 0 ? 'linkWithoutCoordinates' : 'unrecognised' };
}
