import type { ReactNode } from 'react';

import { formatPence } from '@domain/money';
import { Column, Text } from '@ui/shared/components';

type HeroAmountProps = {
  label: string;
  amountPence: number;
  variant: 'display' | 'title';
  align?: 'right';
};

export function HeroAmount({ label, amountPence, variant, align }: HeroAmountProps): ReactNode {
  const amount = formatPence(amountPence);
  return (
    <Column accessible role="group" aria-label={`${label} ${amount}`}>
      <Text variant="caption" color="onHeaderSecondary">
        {label}
      </Text>
      <Text variant={variant} color="onHeader" align={align} isTabular>
        {amount}
      </Text>
    </Column>
  );
}
