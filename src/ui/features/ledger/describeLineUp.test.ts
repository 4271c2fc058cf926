import '@ui/shared/i18n';

import { buildAttendee, buildFixture } from '@dev/testing/builders';

import { describeLineUp } from './describeLineUp';

const ATTENDEES = [
  buildAttendee({ name: '+1 Dave', isGuest: true }),
  buildAttendee({ name: "Siân O'Neill" }),
  buildAttendee({ name: 'Owen Price', availability: 'pending' }),
];

it('numbers the attendees who are in, between the venue and the link', () => {
  expect(describeLineUp(buildFixture({ capacity: 10 }), ATTENDEES).split('\n')).toEqual([
    'Thursday Fives',
    'Thu 14 Jan, 19:00 · £5.00 each',
    'Kirkstall Sports Hub',
    '12 Mill Lane, Leeds LS5 3BW',
    '',
    "Who's in:",
    '1. +1 Dave (guest)',
    "2. Siân O'Neill",
    '',
    '8 places left',
    'In or out? https://stumpup.example/f/fixture-1',
  ]);
});

it('reports a full fixture', () => {
  expect(describeLineUp(buildFixture({ capacity: 2 }), ATTENDEES)).toContain('No places left');
});

it('omits the spare capacity of a fixture without a limit', () => {
  expect(describeLineUp(buildFixture({ capacity: null }), ATTENDEES)).not.toContain('left');
});

it('requests no reply to a completed fixture', () => {
  const fixture = buildFixture({ capacity: 10, status: 'completed' });

  expect(describeLineUp(fixture, ATTENDEES)).not.toMatch(/places left|In or out/);
});

it('reports that no attendee is in', () => {
  expect(describeLineUp(buildFixture(), [])).toContain("Nobody's in yet.");
});
