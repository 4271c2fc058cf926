import type { Attendee, FixtureSummary } from './contracts';
import { isUnderpaid } from './ledger';

export const LEDGER_FILTERS = [
  'all',
  'claimed',
  'unpaid',
  'underpaid',
  'refundDue',
  'pending',
  'paid',
  'in',
  'out',
] as const;

export type LedgerFilter = (typeof LEDGER_FILTERS)[number];

const PREDICATES: Record<LedgerFilter, (attendee: Attendee) => boolean> = {
  all: () => true,
  claimed: ({ payment }) => payment === 'claimed',
  unpaid: ({ payment, owedPence }) => payment === 'unpaid' && owedPence > 0,
  underpaid: isUnderpaid,
  refundDue: ({ refundDuePence }) => refundDuePence > 0,
  pending: ({ availability }) => availability === 'pending',
  paid: ({ payment }) => payment === 'paid',
  in: ({ availability }) => availability === 'in',
  out: ({ availability }) => availability === 'out',
};

export function filterAttendees<Row extends Attendee>(
  attendees: Row[],
  filter: LedgerFilter,
): Row[] {
  return attendees.filter(PREDICATES[filter]);
}

/** Omits the organiser's own row: they neither owe nor refund themselves. */
export function omitOwnAttendee<Row extends Attendee>(
  attendees: Row[],
  fixture: Pick<FixtureSummary, 'ownAttendee'>,
): Row[] {
  return attendees.filter(({ id }) => id !== fixture.ownAttendee?.id);
}
