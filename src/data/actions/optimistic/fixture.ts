import type { FixtureSummary } from '@domain/contracts';

import type { PendingAction } from '../types';
import { applyActionsToAttendee } from './attendee';

export function selectFixtureActions(
  fixtureId: string,
  pendingActions: PendingAction[],
): PendingAction[] {
  return pendingActions.filter(
    ({ action }) => 'fixtureId' in action && action.fixtureId === fixtureId,
  );
}

export function getFixtureChanges(
  fixtureId: string,
  pendingActions: PendingAction[],
): Partial<FixtureSummary> {
  const changes: Partial<FixtureSummary> = {};
  for (const { action } of selectFixtureActions(fixtureId, pendingActions)) {
    if (action.type === 'updateFixture') {
      Object.assign(changes, action.changes);
    } else if (action.type === 'cancelFixture') {
      changes.status = 'cancelled';
    }
  }
  return changes;
}

export function applyActionsToFixture<Resource extends FixtureSummary>(
  serverFixture: Resource,
  pendingActions: PendingAction[],
): Resource {
  const fixture = { ...serverFixture, ...getFixtureChanges(serverFixture.id, pendingActions) };
  const serverAttendee = serverFixture.ownAttendee;
  if (serverAttendee === null) {
    return fixture;
  }
  const ownAttendee = applyActionsToAttendee(serverAttendee, fixture, pendingActions);
  const inCountChange =
    Number(ownAttendee.availability === 'in') - Number(serverAttendee.availability === 'in');
  return { ...fixture, ownAttendee, inCount: fixture.inCount + inCountChange };
}
