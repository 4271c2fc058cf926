import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@data/api/client';
import { useApiClient } from '@data/session/context';
import type { ReminderLog } from '@domain/contracts';

import { queryKeys } from './keys';
import type { QueryState } from './types';

/** For the organiser only. */
export function useReminderLog(fixtureId: string): QueryState<ReminderLog> {
  const api = useApiClient();
  const params = { path: { fixture_id: fixtureId } };
  return useQuery({
    queryKey: queryKeys.reminderLog(fixtureId),
    queryFn: () => unwrapResponse(api.GET('/fixtures/{fixture_id}/reminders', { params })),
  });
}
