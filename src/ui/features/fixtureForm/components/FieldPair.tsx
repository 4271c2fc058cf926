import type { ReactNode } from 'react';

import { Column, Row } from '@ui/shared/components';
import { useScaledWidth } from '@ui/shared/hooks/useScaledWidth';

/** The narrowest screen on which two fields fit side by side at the default text size. */
const MIN_TWO_COLUMN_WIDTH = 320;

/** Two fields side by side, or stacked when the text size leaves too little room. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  if (useScaledWidth() < MIN_TWO_COLUMN_WIDTH) {
    return <Column gap="md">{children}</Column>;
  }
  return (
    <Row gap="md" align="flex-start">
      <Column isFlexible>{children[0]}</Column>
      <Column isFlexible>{children[1]}</Column>
    </Row>
  );
}
