import { matchCoordinates } from './coordinates';
import type { Coordinates } from './types';

const NUMBER = '[-+]?\\d+(?:\\.\\d+)?';
const DECIMAL = '[-+]?\\d+\\.\\d+';
/** Has too many fraction digits to be a price or a time. */
const PRECISE_DECIMAL = '[-+]?\\d+\\.\\d{3,}';

/** The notations that name each axis: `53.8 N 1.6 W`, `N53.8 W1.6` and `lat: 53.8 long: -1.6`. */
const LABELLED_PATTERNS = [
  { lat: `${DECIMAL} *(N|S|north|south)\\b`, lng: `${DECIMAL} *(E|W|east|west)\\b` },
  { lat: `\\b[NS] *${DECIMAL}`, lng: `\\b[EW] *${DECIMAL}` },
  { lat: `\\blat(itude)?[ :="]*${NUMBER}`, lng: `\\b(lng|lon|long|longitude)[ :="]*${NUMBER}` },
];
const NEGATIVE_HEMISPHERE_PATTERN = /(^|[^a-z])[SW]/i;

/** Any two numbers on their own, or two precise ones inside other text. */
const PAIR_PATTERNS = [
  new RegExp(`^[ ([]*(${NUMBER})[ ,;/]+(${NUMBER})[ )\\].]*$`),
  new RegExp(`(${PRECISE_DECIMAL})[ ,;/]+(${PRECISE_DECIMAL})`),
];

const SEXAGESIMAL_PATTERN =
  /(\d+) *[°º˚] *(\d+(?:\.\d+)?) *['′’‘](?: *(\d+(?:\.\d+)?) *["″”“'′’]+)?/g;

function convertSexagesimal(
  _match: string,
  degrees: string,
  minutes: string,
  seconds = '0',
): string {
  return (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600).toFixed(8);
}

/** Returns `text` with ASCII signs and spaces, and its angles as decimals without a degree sign. */
function normaliseNotation(text: string): string {
  const hasDecimalPoint = /\d\.\d/.test(text);
  return (hasDecimalPoint ? text : text.replace(/(\d),(\d)/g, '$1.$2'))
    .replace(/\s/g, ' ')
    .replace(/[−–—‑]/g, '-')
    .replace(/, *- +/g, ', -')
    .replace(SEXAGESIMAL_PATTERN, convertSexagesimal)
    .replace(/[°º˚]/g, ' ');
}

function findLabelledDegrees(text: string, pattern: string): number | null {
  const [angle] = new RegExp(pattern, 'i').exec(text) ?? [];
  if (angle === undefined) {
    return null;
  }
  const degrees = Number(angle.replace(/[^-\d.]/g, ''));
  return NEGATIVE_HEMISPHERE_PATTERN.test(angle) ? -Math.abs(degrees) : degrees;
}

/** Returns the latitude and longitude written in `text`, without checking their range. */
export function findTypedCoordinates(text: string): Coordinates | null {
  const normalisedText = normaliseNotation(text);
  for (const patterns of LABELLED_PATTERNS) {
    const lat = findLabelledDegrees(normalisedText, patterns.lat);
    const lng = findLabelledDegrees(normalisedText, patterns.lng);
    if (lat !== null && lng !== null) {
      return { lat, lng };
    }
  }
  return matchCoordinates(normalisedText, PAIR_PATTERNS);
}
