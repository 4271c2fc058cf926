import { t } from 'i18next';

import { formatPence } from '@domain/money';

export type Debt = { debtor: 'member' | 'self'; owedPence: number; upcomingOwedPence: number };

function describeDebtOutcome({ owedPence, upcomingOwedPence }: Debt): string {
  if (upcomingOwedPence === 0) {
    return t('members.debt.past');
  }
  const pastOwedPence = owedPence - upcomingOwedPence;
  return pastOwedPence > 0
    ? t('members.debt.mixed', { amount: formatPence(pastOwedPence) })
    : t('members.debt.upcoming');
}

/** States what a member owes, and how much of it remains due once their membership ends. */
export function describeDebt(debt: Debt): { title?: string; message: string } {
  if (debt.owedPence === 0) {
    return { message: t(`members.debt.${debt.debtor}.none`) };
  }
  return {
    title: t(`members.debt.${debt.debtor}.owed`, { amount: formatPence(debt.owedPence) }),
    message: describeDebtOutcome(debt),
  };
}
