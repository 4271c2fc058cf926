import { buildAttendee, buildFixture, buildPendingActions } from '@dev/testing/builders';

import { applyActionsToFixture } from './fixture';

const ANSWER_IN = { type: 'setOwnAvailability', availability: 'in' };

it.each([
  ['pending', 5],
  ['in', 4],
])(
  'counts a pending "in" once when the server has the row as %s',
  (availability, expectedCount) => {
    const fixture = buildFixture({ inCount: 4, ownAttendee: buildAttendee({ availability }) });

    const { inCount } = applyActionsToFixture(fixture, buildPendingActions(ANSWER_IN));

    expect(inCount).toBe(expectedCount);
  },
);

it("recalculates the caller's amount owed for a pending fee edit", () => {
  const actions = buildPendingActions({ type: 'updateFixture', changes: { feePence: 600 } });

  const fixture = applyActionsToFixture(buildFixture({ ownAttendee: buildAttendee() }), actions);

  expect(fixture.ownAttendee.owedPence).toBe(600);
});

it('shows a pending cancellation', () => {
  const actions = buildPendingActions({ type: 'cancelFixture' });

  expect(applyActionsToFixture(buildFixture(), actions).status).toBe('cancelled');
});
