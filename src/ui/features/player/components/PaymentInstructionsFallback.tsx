import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@data/queries/types';
import type { PaymentInstructions } from '@domain/contracts';
import { getFirstName } from '@domain/names';
import { Button, Column, ErrorNotice, Notice, Row, Skeleton } from '@ui/shared/components';

const SKELETON_ROW_COUNT = 4;

type PaymentInstructionsFallbackProps = {
  query: QueryState<PaymentInstructions | null>;
  organiserName: string;
};

/** The empty, offline, error and loading states, sized to fit inside the payment card. */
export function PaymentInstructionsFallback({
  query,
  organiserName,
}: PaymentInstructionsFallbackProps): ReactNode {
  const { t } = useTranslation();

  if (query.data === null) {
    return (
      <Notice
        icon="bank-outline"
        tone="warning"
        title={t('player.details.missingTitle')}
        message={t('player.details.missingMessage', { organiser: getFirstName(organiserName) })}
      />
    );
  }
  if (query.isPaused) {
    return <Notice icon="cloud-off-outline" tone="neutral" message={t('player.details.offline')} />;
  }
  if (query.error) {
    return (
      <>
        <ErrorNotice error={query.error} />
        <Button
          label={t('common.tryAgain')}
          icon="refresh"
          variant="secondary"
          size="small"
          onPress={() => query.refetch()}
        />
      </>
    );
  }
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="xl">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Row key={index} justify="space-between">
          <Skeleton width="30%" height={14} />
          <Skeleton width="40%" height={20} />
        </Row>
      ))}
    </Column>
  );
}
