import type { ReactNode } from 'react';

import { Card, Column, ListSkeleton, Row, Skeleton } from '@ui/shared/components';
import { heights } from '@ui/shared/theme';

export function LedgerSkeleton(): ReactNode {
  return (
    <>
      <Card>
        <Row gap="xl">
          {Array.from({ length: 3 }, (_, index) => (
            <Column key={index} isFlexible gap="sm">
              <Skeleton width="70%" height={12} />
              <Skeleton height={28} radius="input" />
            </Column>
          ))}
        </Row>
        <Skeleton height={8} />
        <Skeleton width="65%" height={18} />
      </Card>
      <Skeleton height={heights.touchTarget} radius="button" />
      <ListSkeleton rowCount={5} />
    </>
  );
}
