import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isAccessDenied } from '@data/api/errors';
import type { QueryState } from '@data/queries/types';
import { describeError } from '@ui/shared/format/errors';

import { Column } from '../layout/Flex';
import { Button } from '../primitives/Button';
import { EmptyState } from './EmptyState';

type QueryFallbackProps = {
  /** The queries that the screen needs. At least one of them has no data. */
  queries: QueryState<unknown>[];
  /** The skeleton, in the shape of the screen. */
  children: ReactNode;
};

/** What a screen shows in place of missing data: the offline, error or loading state. */
export function QueryFallback({ queries, children }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const emptyQueries = queries.filter(query => query.data === undefined);
  const error = emptyQueries.find(query => query.error !== null)?.error;

  if (emptyQueries.some(query => query.isPaused)) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon="alert-outline"
        tone="error"
        title={t(isAccessDenied(error) ? 'common.unavailableTitle' : 'common.loadFailedTitle')}
        message={describeError(error)}
      >
        <Button
          label={t('common.tryAgain')}
          icon="refresh"
          variant="secondary"
          onPress={() => emptyQueries.forEach(query => query.refetch())}
        />
      </EmptyState>
    );
  }
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {children}
    </Column>
  );
}
