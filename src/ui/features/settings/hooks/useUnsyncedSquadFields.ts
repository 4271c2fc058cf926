import { useUnsyncedActions } from '@data/actions/hooks';

/** Returns the names of the squad's fields whose changes are waiting to sync. */
export function useUnsyncedSquadFields(squadId: string): string[] {
  return useUnsyncedActions().flatMap(({ action }) =>
    action.type === 'updateSquad' && action.squadId === squadId ? Object.keys(action.changes) : [],
  );
}
