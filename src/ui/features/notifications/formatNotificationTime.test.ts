import { NOW } from '@dev/testing/builders';

import { formatNotificationTime } from './formatNotificationTime';

it.each([
  ['2027-01-14T00:00Z', '00:00'],
  ['2027-01-13T23:59Z', 'Wed'],
  ['2027-01-08T09:00Z', 'Fri'],
  ['2027-01-07T23:59Z', '7 Jan'],
])('formats %s as "%s" on 14 January', (createdAt, expected) => {
  expect(formatNotificationTime(Date.parse(createdAt), NOW)).toBe(expected);
});
