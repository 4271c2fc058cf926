import { t } from 'i18next';

import { formatPence } from '@domain/money';
import type { BadgeProps } from '@ui/shared/components';

export function describeOrganiserBalance(owedPence: number): BadgeProps {
  return owedPence === 0
    ? { label: t('home.balance.allPaid'), tone: 'success' }
    : { label: t('home.balance.owedToYou', { amount: formatPence(owedPence) }), tone: 'warning' };
}

/** `claimedPence` is the part of `owedPence` that awaits the organiser's confirmation. */
export function describePlayerBalance(owedPence: number, claimedPence: number): BadgeProps {
  if (owedPence === 0) {
    return { label: t('home.balance.paidUp'), tone: 'success' };
  }
  const key = claimedPence < owedPence ? 'home.balance.youOwe' : 'home.balance.claimed';
  return { label: t(key, { amount: formatPence(owedPence) }), tone: 'warning' };
}
