import { t } from 'i18next';
import { z } from 'zod';

import { CAPACITY_RANGE, DURATION_RANGE, type FixtureDraft } from '@domain/fixtureDraft';
import { formatDecimalPounds } from '@domain/money';
import { getVenuePin } from '@domain/venue/coordinates';
import type { Coordinates, Venue } from '@domain/venue/types';
import { buildFeeSchema, buildTextSchema } from '@ui/shared/validation/schemas';

const MAX_VENUE_NAME_LENGTH = 80;
const MAX_ADDRESS_LENGTH = 200;
const MAX_NOTES_LENGTH = 1000;

export type IntegerRange = { min: number; max: number };

/** `address` is the venue address at the time that the pin was set or confirmed. */
type PinValue = Coordinates & { address: string };

/** Numeric fields hold their typed text. An empty `capacity` means no limit. */
export type FixtureFormValues = {
  venueName: string;
  venueAddress: string;
  pin: PinValue | null;
  kickoffAt: number;
  durationMin: string;
  feePence: string;
  capacity: string;
  notes: string;
};

export function buildPinValue(venue: Venue): PinValue | null {
  const pin = getVenuePin(venue);
  return pin && { ...pin, address: venue.venueAddress };
}

export function buildFormValues(draft: FixtureDraft): FixtureFormValues {
  return {
    venueName: draft.venueName,
    venueAddress: draft.venueAddress,
    pin: buildPinValue(draft),
    kickoffAt: draft.kickoffAt,
    durationMin: String(draft.durationMin),
    feePence: formatDecimalPounds(draft.feePence),
    capacity: String(draft.capacity ?? ''),
    notes: draft.notes,
  };
}

/** Returns whether `pin` was set for an address other than `venueAddress`. */
export function isPinStale(pin: PinValue | null, venueAddress: string): boolean {
  return pin !== null && pin.address !== '' && pin.address !== venueAddress.trim();
}

export function isIntegerInRange(text: string, { min, max }: IntegerRange): boolean {
  return /^\s*\d+\s*$/.test(text) && Number(text) >= min && Number(text) <= max;
}

function buildCapacitySchema(inCount: number): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .refine(
      text => text === '' || isIntegerInRange(text, CAPACITY_RANGE),
      t('fixtureForm.capacity.outOfRange', CAPACITY_RANGE),
    )
    .transform(text => (text === '' ? null : Number(text)))
    .refine(
      capacity => capacity === null || capacity >= inCount,
      t('fixtureForm.capacity.belowInCount', { inCount }),
    );
}

function buildDurationSchema(): z.ZodType<number, string> {
  return z
    .string()
    .refine(
      text => isIntegerInRange(text, DURATION_RANGE),
      t('fixtureForm.duration.outOfRange', DURATION_RANGE),
    )
    .transform(Number);
}

/** `inCount` is the number of players who are in, and so the lowest valid capacity. */
export function buildFixtureSchema(inCount: number): z.ZodType<FixtureDraft, FixtureFormValues> {
  return z
    .object({
      venueName: buildTextSchema(MAX_VENUE_NAME_LENGTH).min(1, t('fixtureForm.venue.nameRequired')),
      venueAddress: buildTextSchema(MAX_ADDRESS_LENGTH).min(
        1,
        t('fixtureForm.venue.addressRequired'),
      ),
      pin: z.object({ lat: z.number(), lng: z.number(), address: z.string() }).nullable(),
      kickoffAt: z.number(),
      durationMin: buildDurationSchema(),
      feePence: buildFeeSchema(),
      capacity: buildCapacitySchema(inCount),
      notes: buildTextSchema(MAX_NOTES_LENGTH),
    })
    .refine(({ pin, venueAddress }) => !isPinStale(pin, venueAddress), {
      path: ['venueAddress'],
      error: t('fixtureForm.pin.keepRequired'),
    })
    .transform(({ pin, ...fields }) => ({
      ...fields,
      // An address copied from a web page often has one line per part.
      venueAddress: fields.venueAddress.replace(/,?\s*\n\s*/g, ', '),
      lat: pin?.lat ?? null,
      lng: pin?.lng ?? null,
    }));
}
