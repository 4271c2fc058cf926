import { findGuardConflicts, normaliseLeadHours } from './leadTimes';

it('normalises lead times to distinct values in descending order', () => {
  expect(normaliseLeadHours([3, 48, 168, 3])).toEqual([168, 48, 3]);
});

it.each([[[]], [[3]], [[48, 24, 3]], [[16, 3]]])('finds no guard conflict in %j', leadHours => {
  expect(findGuardConflicts(leadHours)).toEqual([]);
});

it('finds a guard conflict between lead times exactly 12 hours apart', () => {
  expect(findGuardConflicts([24, 12])).toEqual([{ earlierHours: 24, laterHours: 12 }]);
});

it('finds every conflicting pair in an unsorted schedule', () => {
  expect(findGuardConflicts([3, 48, 1, 40])).toEqual([
    { earlierHours: 48, laterHours: 40 },
    { earlierHours: 3, laterHours: 1 },
  ]);
});
