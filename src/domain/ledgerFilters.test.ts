import { buildAttendee } from '@dev/testing/builders';

import { filterAttendees, omitOwnAttendee } from './ledgerFilters';

const ATTENDEES = [
  buildAttendee({ id: 'unpaid' }),
  buildAttendee({ id: 'claimed', payment: 'claimed' }),
  buildAttendee({ id: 'underpaid', payment: 'paid', owedPence: 100 }),
  buildAttendee({ id: 'pending', availability: 'pending', owedPence: 0 }),
  buildAttendee({
    id: 'out',
    availability: 'out',
    payment: 'paid',
    owedPence: 0,
    refundDuePence: 500,
  }),
];

it.each([
  ['claimed', ['claimed']],
  ['unpaid', ['unpaid']],
  ['underpaid', ['underpaid']],
  ['refundDue', ['out']],
  ['pending', ['pending']],
  ['paid', ['underpaid', 'out']],
  ['in', ['unpaid', 'claimed', 'underpaid']],
  ['out', ['out']],
] as const)('selects with filter=%s the rows %j', (filter, expectedIds) => {
  expect(filterAttendees(ATTENDEES, filter).map(({ id }) => id)).toEqual(expectedIds);
});

it("omits the organiser's own row", () => {
  const ownAttendee = buildAttendee({ id: 'organiser' });
  const player = buildAttendee();

  expect(omitOwnAttendee([ownAttendee, player], { ownAttendee })).toEqual([player]);
});
