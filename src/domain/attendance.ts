import type { Fixture, FixtureSummary, User } from './contracts';

export function isFixtureFull({ capacity, inCount }: FixtureSummary): boolean {
  return capacity !== null && inCount >= capacity;
}

/** Returns whether the user has a non-removed row on `fixture`, which is not cancelled. */
export function canViewPaymentDetails({ status, ownAttendee }: FixtureSummary): boolean {
  return status !== 'cancelled' && ownAttendee !== null && !ownAttendee.isRemoved;
}

/** Returns `playersIn` corrected for `ownAttendee`, whose availability may not have synced yet. */
export function listPlayersIn(
  { playersIn, ownAttendee }: Fixture,
  user: User,
): Fixture['playersIn'] {
  if (ownAttendee?.availability !== 'in') {
    return playersIn.filter(({ userId }) => userId !== user.id);
  }
  if (playersIn.some(({ userId }) => userId === user.id)) {
    return playersIn;
  }
  const ownEntry = { attendeeId: ownAttendee.id, userId: user.id, name: user.displayName ?? '' };
  return [...playersIn, ownEntry].sort((first, second) => first.name.localeCompare(second.name));
}
