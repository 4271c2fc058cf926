import type { ReactNode } from 'react';

import { formatPence } from '@domain/money';
import { useScaledWidth } from '@ui/shared/hooks/useScaledWidth';

import { Column, Row } from '../layout/Flex';
import { Text } from '../primitives/Text';

/** The screen width that one character of the `title` variant needs, including its share of gaps. */
const SCREEN_WIDTH_PER_CHARACTER = 18.5;

type AmountSummaryProps = { amounts: { label: string; amountPence: number }[] };

/** Labelled amounts side by side, the first in the accent colour. */
export function AmountSummary({ amounts }: AmountSummaryProps): ReactNode {
  const screenWidth = useScaledWidth();
  const characterCount = amounts.map(({ amountPence }) => formatPence(amountPence)).join('').length;
  const variant = characterCount * SCREEN_WIDTH_PER_CHARACTER > screenWidth ? 'heading' : 'title';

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
