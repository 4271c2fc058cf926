import { getInitials } from './names';

it.each([
  ['Dan Hughes', 'DH'],
  ['Dan Hughes (2)', 'DH'],
  ['mary jane watson', 'MW'],
  ['Jay', 'J'],
  ['🦊 Fox', '🦊F'],
])('abbreviates %p to %p', (name, expectedInitials) => {
  expect(getInitials(name, 2)).toBe(expectedInitials);
});
