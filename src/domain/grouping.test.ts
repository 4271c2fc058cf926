import { formatInGroupsOfFour, formatSortCode } from './grouping';

it('formats a sort code in pairs', () => {
  expect(formatSortCode('040004')).toBe('04-00-04');
});

it('formats an IBAN in groups of four', () => {
  expect(formatInGroupsOfFour('GB82WEST12345698765432')).toBe('GB82 WEST 1234 5698 7654 32');
});
