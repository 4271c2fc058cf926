import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { type ApiClient, unwrapResponse } from '@data/api/client';
import { useApiClient } from '@data/session/context';
import type { Member } from '@domain/contracts';

import { getAffectedQueries } from './invalidation';
import { queryKeys } from './keys';
import { useRegenerateInvite } from './squadInvite';
import type { QueryState } from './types';

type MemberRemoval = { userId: string; shouldRegenerateInvite: boolean };

/** Returns the organiser, and then the players by name. */
export function useMembers(squadId: string): QueryState<Member[]> {
  const api = useApiClient();
  const params = { path: { squad_id: squadId } };
  return useQuery({
    queryKey: queryKeys.members(squadId),
    queryFn: () => unwrapResponse(api.GET('/squads/{squad_id}/members', { params })),
  });
}

export async function deleteMembership(
  api: ApiClient,
  squadId: string,
  userId: string,
): Promise<void> {
  const params = { path: { squad_id: squadId, user_id: userId } };
  await unwrapResponse(api.DELETE('/squads/{squad_id}/members/{user_id}', { params }));
}

export function useRemoveMember(squadId: string): UseMutationResult<void, Error, MemberRemoval> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const regeneration = useRegenerateInvite(squadId);
  return useMutation({
    mutationFn: async ({ userId, shouldRegenerateInvite }) => {
      // The code is revoked first, so the member cannot rejoin between the two requests.
      if (shouldRegenerateInvite) {
        await regeneration.mutateAsync();
      }
      await deleteMembership(api, squadId, userId);
    },
    onSuccess: (_, { userId }) => {
      queryClient.setQueryData<Member[]>(queryKeys.members(squadId), members =>
        members?.filter(member => member.userId !== userId),
      );
      queryClient.invalidateQueries(getAffectedQueries(squadId, null));
    },
  });
}
