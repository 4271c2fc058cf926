import { isFixtureFull } from './attendance';
import type { FixtureSummary, Squad } from './contracts';
import { sumPence } from './ledger';

/** Orders squads by their next kick-off, and those without a fixture last. */
export function sortByNextKickoff(squads: Squad[]): Squad[] {
  const getKickoffAt = (squad: Squad) => squad.nextFixture?.kickoffAt ?? Number.MAX_SAFE_INTEGER;
  return [...squads].sort((first, second) => getKickoffAt(first) - getKickoffAt(second));
}

/** Returns the first of `sortedSquads` that is owed money or, if none is, the first. */
export function selectHeroSquad(sortedSquads: Squad[]): Squad | undefined {
  return sortedSquads.find(squad => squad.owedPence > 0) ?? sortedSquads[0];
}

/** Returns whether the user has not answered `fixture` and could still answer "in". */
export function isAwaitingReply(fixture: FixtureSummary, now: number): boolean {
  return (
    fixture.ownAttendee?.availability === 'pending' &&
    now < fixture.kickoffAt &&
    !isFixtureFull(fixture)
  );
}

export function getOwnDebtPence(fixture: FixtureSummary): number {
  return fixture.ownAttendee?.owedPence ?? 0;
}

function hasOwnClaim(fixture: FixtureSummary): boolean {
  return fixture.ownAttendee?.payment === 'claimed';
}

export function sumOwnClaims(fixtures: FixtureSummary[]): number {
  return sumPence(fixtures.filter(hasOwnClaim), getOwnDebtPence);
}

/** Returns the earliest fixture on which the user owes money and has made no claim. */
export function findFixtureToPay(fixtures: FixtureSummary[]): FixtureSummary | undefined {
  return fixtures
    .filter(fixture => getOwnDebtPence(fixture) > 0 && !hasOwnClaim(fixture))
    .sort((first, second) => first.kickoffAt - second.kickoffAt)[0];
}
