import '@ui/shared/i18n';

import { buildAttendee, buildFixture } from '@dev/testing/builders';

import { describeReplyRestriction } from './describeReplyRestriction';

it.each([
  ['in', 'scheduled', "You're in"],
  ['in', 'completed', 'You played'],
  ['out', 'completed', 'You were out'],
  ['pending', 'completed', "You didn't reply"],
])(
  'after kick-off describes availability=%s with status=%s as "%s"',
  (availability, status, expected) => {
    const fixture = buildFixture({ status, ownAttendee: buildAttendee({ availability }) });

    expect(describeReplyRestriction(fixture, 'kickedOff').title).toBe(expected);
  },
);
