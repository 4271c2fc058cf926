import type { Squad } from '@domain/contracts';

import type { PendingAction } from '../types';
import { applyActionsToFixture } from './fixture';

export function applyActionsToSquad(serverSquad: Squad, pendingActions: PendingAction[]): Squad {
  const { id, nextFixture } = serverSquad;
  const squad = {
    ...serverSquad,
    nextFixture: nextFixture && applyActionsToFixture(nextFixture, pendingActions),
  };
  for (const { action } of pendingActions) {
    if (action.type === 'updateSquad' && action.squadId === id) {
      Object.assign(squad, action.changes);
    } else if (action.type === 'savePaymentDetails' && action.squadId === id) {
      squad.hasPaymentDetails = true;
    }
  }
  return squad;
}
