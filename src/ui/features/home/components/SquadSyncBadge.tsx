import type { ReactNode } from 'react';

import { useUnsyncedActions } from '@data/actions/hooks';
import { SyncBadge } from '@ui/shared/components';

/** Marks a squad with queued actions, which the server's totals for it do not include yet. */
export function SquadSyncBadge({ squadId }: { squadId: string }): ReactNode {
  const hasUnsyncedActions = useUnsyncedActions().some(
    ({ action }) => 'squadId' in action && action.squadId === squadId,
  );
  return hasUnsyncedActions && <SyncBadge />;
}
