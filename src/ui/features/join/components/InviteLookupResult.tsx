import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isAccessDenied } from '@data/api/errors';
import type { QueryState } from '@data/queries/types';
import type { InvitePreview } from '@domain/contracts';
import { Column, EmptyState, Notice, QueryFallback, Skeleton } from '@ui/shared/components';

import { InviteCard } from './InviteCard';

type InviteLookupResultProps = { hasCode: boolean; query: QueryState<InvitePreview> };

export function InviteLookupResult({ hasCode, query }: InviteLookupResultProps): ReactNode {
  const { t } = useTranslation();
  const preview = query.data;

  if (!hasCode) {
    return (
      <EmptyState
        icon="account-group"
        title={t('join.emptyTitle')}
        message={t('join.emptyMessage')}
      />
    );
  }
  if (preview) {
    return (
      <Column gap="md">
        {preview.isMember && (
          <Notice icon="account-check-outline" tone="success" message={t('join.alreadyMember')} />
        )}
        <InviteCard preview={preview} />
      </Column>
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('join.offlineTitle')}
        message={t('join.offlineMessage')}
      />
    );
  }
  if (isAccessDenied(query.error)) {
    return (
      <EmptyState
        icon="link-variant-off"
        tone="error"
        title={t('join.invalidTitle')}
        message={t('join.invalidMessage')}
      />
    );
  }
  return (
    <QueryFallback queries={[query]}>
      <Skeleton height={240} />
    </QueryFallback>
  );
}
