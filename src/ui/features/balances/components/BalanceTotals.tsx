import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Balances } from '@domain/contracts';
import { AmountSummary, Card, Notice } from '@ui/shared/components';

export function BalanceTotals({ balances }: { balances: Balances }): ReactNode {
  const { t } = useTranslation();
  const hasDebtors = balances.owedPence > 0;
  return (
    <Card>
      <AmountSummary
        amounts={[
          { label: t('balances.collected'), amountPence: balances.collectedPence },
          { label: t('balances.stillToCollect'), amountPence: balances.owedPence },
          { label: t('balances.toRefund'), amountPence: balances.refundDuePence },
        ]}
      />
      {!hasDebtors && <Notice icon="check-circle-outline" message={t('balances.nobodyOwes')} />}
    </Card>
  );
}
