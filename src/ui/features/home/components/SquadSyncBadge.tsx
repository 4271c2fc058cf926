import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsyncedActions } from '@data/actions/hooks';
import { Badge } from '@ui/shared/components';

/** Marks a squad with queued actions, which the server's totals for it do not include yet. */
export function SquadSyncBadge({ squadId }: { squadId: string }): ReactNode {
  const { t } = useTranslation();
  const hasUnsyncedActions = useUnsyncedActions().some(
    ({ action }) => 'squadId' in action && action.squadId === squadId,
  );
  return hasUnsyncedActions && <Badge icon="sync" label={t('home.unsyncedChanges')} />;
}
