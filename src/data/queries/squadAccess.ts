// Mutations that reduce the user's own access to a squad, and delete what they may no longer see.
import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { unwrapResponse } from '@data/api/client';
import { useApiClient } from '@data/session/context';
import type { Squad } from '@domain/contracts';

import { useCurrentUser } from './currentUser';
import { getAffectedQueries } from './invalidation';
import { queryKeys } from './keys';
import { deleteMembership } from './members';

const ORGANISER_KEY_BUILDERS = [
  queryKeys.balances,
  queryKeys.invite,
  queryKeys.paymentDetails,
  queryKeys.recentGuests,
];

type SquadRemoval = UseMutationResult<unknown, Error, void>;

function removeFixtureQueries(queryClient: QueryClient, squadId: string): void {
  queryClient
    .getQueriesData<{ squadId?: string } | null>({ queryKey: queryKeys.allFixtures })
    .filter(([, data]) => data?.squadId === squadId)
    .forEach(([queryKey]) => queryClient.removeQueries({ queryKey }));
}

/** `onRemoved` must close the squad's screens, which would otherwise refetch it and be refused. */
function useSquadRemoval(
  squadId: string,
  sendRequest: () => Promise<unknown>,
  onRemoved: () => void,
): SquadRemoval {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: () => {
      onRemoved();
      queryClient.setQueryData<Squad[]>(queryKeys.squads, squads =>
        squads?.filter(({ id }) => id !== squadId),
      );
      queryClient.removeQueries({ queryKey: queryKeys.squad(squadId) });
      removeFixtureQueries(queryClient, squadId);
      queryClient.invalidateQueries({ queryKey: queryKeys.squads });
    },
  });
}

export function useLeaveSquad(squadId: string, onLeft: () => void): SquadRemoval {
  const api = useApiClient();
  const user = useCurrentUser();
  return useSquadRemoval(squadId, () => deleteMembership(api, squadId, user.id), onLeft);
}

export function useDeleteSquad(squadId: string, onDeleted: () => void): SquadRemoval {
  const api = useApiClient();
  const params = { path: { squad_id: squadId } };
  return useSquadRemoval(
    squadId,
    () => unwrapResponse(api.DELETE('/squads/{squad_id}', { params })),
    onDeleted,
  );
}

export function useHandOverSquad(
  squadId: string,
): UseMutationResult<Squad, Error, { userId: string }> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const params = { path: { squad_id: squadId } };
  return useMutation({
    mutationFn: body => unwrapResponse(api.PUT('/squads/{squad_id}/organiser', { params, body })),
    onSuccess: updatedSquad => {
      queryClient.setQueryData(queryKeys.squad(squadId), updatedSquad);
      queryClient.setQueryData<Squad[]>(queryKeys.squads, squads =>
        squads?.map(squad => (squad.id === squadId ? updatedSquad : squad)),
      );
      for (const buildKey of ORGANISER_KEY_BUILDERS) {
        queryClient.removeQueries({ queryKey: buildKey(squadId) });
      }
      removeFixtureQueries(queryClient, squadId);
      queryClient.invalidateQueries(getAffectedQueries(squadId, null));
    },
  });
}
