import type { Member } from './contracts';
import { searchMembers, sumUpcomingOwedPence } from './members';

const MEMBERS: Member[] = [
  { userId: 'user-dan', name: 'Dan Hughes', role: 'player', joinedAt: 0 },
  { userId: 'user-sian', name: "Siân O'Neill", role: 'player', joinedAt: 0 },
];

it.each(['sian', 'SIÂN ', 'oneill', 'O’Neill'])("finds Siân O'Neill by %p", searchText => {
  expect(searchMembers(MEMBERS, searchText)).toEqual([MEMBERS[1]]);
});

it('matches every member when the search text is blank', () => {
  expect(searchMembers(MEMBERS, ' ')).toEqual(MEMBERS);
});

it('excludes a fixture from the upcoming debt at kick-off', () => {
  const rows = [
    { kickoffAt: 1000, owedPence: 500 },
    { kickoffAt: 1001, owedPence: 600 },
  ];

  expect(sumUpcomingOwedPence(rows, 1000)).toBe(600);
});
