import type { ReactNode } from 'react';

import { Notice } from '@ui/shared/components';

import { type Debt, describeDebt } from '../describeDebt';

export function DebtNotice(debt: Debt): ReactNode {
  const hasDebt = debt.owedPence > 0;
  return (
    <Notice
      icon={hasDebt ? 'cash-clock' : 'check-circle-outline'}
      tone={hasDebt ? 'warning' : 'primary'}
      {...describeDebt(debt)}
    />
  );
}
