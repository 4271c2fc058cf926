import { buildAttendee } from '@dev/testing/builders';

import { groupByRefundStatus } from './refunds';

it('orders refunds before claims and settled rows', () => {
  const groups = groupByRefundStatus([
    buildAttendee({ payment: 'waived' }),
    buildAttendee({ payment: 'claimed', paymentAmountPence: 500 }),
    buildAttendee({ payment: 'paid', paymentAmountPence: 500 }),
  ]);

  expect(groups.map(({ status }) => status)).toEqual(['refundDue', 'claimed', 'settled']);
});

it('sums the amount that each attendee paid', () => {
  const attendees = [500, 600].map(paymentAmountPence =>
    buildAttendee({ payment: 'paid', paymentAmountPence }),
  );

  expect(groupByRefundStatus(attendees)).toEqual([
    { status: 'refundDue', attendees, amountPence: 1100 },
  ]);
});
