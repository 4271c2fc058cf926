import { useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@data/queries/keys';
import { usePlatform } from '@platform/context';
import type { PushPermission } from '@platform/types';

type PushPermissionState = {
  /** Undefined until the device has reported it. */
  permission: PushPermission | undefined;
  /** Shows the system prompt, which the device allows only while `permission` is undetermined. */
  requestPermission: () => Promise<void>;
};

/** Like every query, the permission is read again when the app returns to the foreground. */
export function usePushPermission(): PushPermissionState {
  const { push } = usePlatform();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: queryKeys.pushPermission,
    queryFn: push.getPermission,
    networkMode: 'always',
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(queryKeys.pushPermission, await push.requestPermission());
  }

  return { permission, requestPermission };
}
