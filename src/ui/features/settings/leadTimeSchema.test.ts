import '@ui/shared/i18n';

import { buildLeadTimeSchema } from './leadTimeSchema';

it.each([
  ['1', 1],
  [' 168 ', 168],
  ['36 h', 36],
])('parses the lead time %p as %d hours', (hours, expectedHours) => {
  expect(buildLeadTimeSchema([]).parse({ hours })).toEqual({ hours: expectedHours });
});

it.each(['', '0', '169', '-3', '1.5', '2 days'])('refuses the lead time %p', hours => {
  const { error } = buildLeadTimeSchema([]).safeParse({ hours });

  expect(error?.issues[0]?.message).toBe('Enter a whole number of hours from 1 to 168.');
});

it('refuses a lead time that the schedule already has', () => {
  const { error } = buildLeadTimeSchema([24]).safeParse({ hours: '24' });

  expect(error?.issues[0]?.message).toBe("There's already a reminder at that time.");
});
