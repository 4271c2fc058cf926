import type { ReactNode } from 'react';

import { formatPence } from '@domain/money';
import { useScaledWidth } from '@ui/shared/hooks/useScaledWidth';

import { Column, Row } from '../layout/Flex';
import { Text } from '../primitives/Text';

/** Returns the largest variant in which the amounts fit on one line with clear gaps. */
function selectVariant(screenWidthPerCharacter: number): 'title' | 'heading' | 'label' {
  if (screenWidthPerCharacter >= 20) {
    return 'title';
  }
  return screenWidthPerCharacter >= 15 ? 'heading' : 'label';
}

type AmountSummaryProps = { amounts: { label: string; amountPence: number }[] };

/** Labelled amounts side by side, the first in the accent colour. */
export function AmountSummary({ amounts }: AmountSummaryProps): ReactNode {
  const screenWidth = useScaledWidth();
  const characterCount = amounts.map(({ amountPence }) => formatPence(amountPence)).join('').length;
  const variant = selectVariant(screenWidth / characterCount);

  return (
    <Row canWrap justify="space-between">
      {amounts.map(({ label, amountPence }, index) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${formatPence(amountPence)}`}
        >
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant={variant} color={index === 0 ? 'primary' : 'textPrimary'} isTabular>
            {formatPence(amountPence)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
