import { matchCoordinates } from './coordinates';
import type { Coordinates } from './types';

const DEGREES = '(-?\\d+(?:\\.\\d+)?)';
const PAIR = `[+ ]*${DEGREES},[+ ]*${DEGREES}(?!\\.?\\w|[+ ]\\w)`;
/** In order of precedence: Google's older links use `ll` for the viewport and `q` for the pin. */
const PIN_PARAMETERS = ['coordinate', 'destination', 'daddr', 'query', 'q', 'll'];
const PIN_PATTERNS = [
  // A Google link can list earlier searches before the selected place, so the last pair is used.
  new RegExp(`^.*!3d${DEGREES}!4d${DEGREES}`),
  ...PIN_PARAMETERS.map(name => new RegExp(`[?&]${name}=(?:loc:)?${PAIR}`)),
  new RegExp(`/(?:place|search)/${PAIR}`),
];
const VIEWPORT_PATTERN = new RegExp(`/@${PAIR}`);
const SHORT_LINK_PATTERN = /\b(goo\.gl|g\.co|share\.google|maps\.apple(\.com)?\/p)\//i;

// `decodeURIComponent` throws on a truncated link, and coordinates need only ASCII.
function decodeAsciiEscapes(link: string): string {
  return link.replace(/%[2-7][\da-f]/gi, escape => decodeURIComponent(escape));
}

/** Returns the position that a Google Maps or Apple Maps link marks. */
export function findLinkPin(link: string): Coordinates | null {
  return matchCoordinates(decodeAsciiEscapes(link), PIN_PATTERNS);
}

export function findLinkViewportCentre(link: string): Coordinates | null {
  return matchCoordinates(decodeAsciiEscapes(link), [VIEWPORT_PATTERN]);
}

export function isShortLink(link: string): boolean {
  return SHORT_LINK_PATTERN.test(link);
}
