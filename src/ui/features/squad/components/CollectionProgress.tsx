import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LedgerSummary } from '@domain/contracts';
import { formatPence } from '@domain/money';
import { describeFee } from '@ui/features/fixture/describeFixture';
import { PaymentBar, Row, Text } from '@ui/shared/components';

type CollectionProgressProps = { feePence: number; summary: LedgerSummary };

export function CollectionProgress({ feePence, summary }: CollectionProgressProps): ReactNode {
  const { t } = useTranslation();
  const collected = formatPence(summary.collectedPence);
  const expected = formatPence(summary.expectedPence);
  return (
    <>
      {feePence > 0 && <PaymentBar counts={summary} />}
      <Row canWrap gap="xs" justify="space-between">
        <Text variant="caption" color="textSecondary">
          {summary.expectedPence > 0
            ? t('squad.collectedOfExpected', { collected, expected })
            : describeFee({ feePence })}
        </Text>
        {summary.claimedCount > 0 && (
          <Text variant="caption" color="warningText">
            {t('squad.claimsToCheck', { count: summary.claimedCount })}
          </Text>
        )}
      </Row>
    </>
  );
}
