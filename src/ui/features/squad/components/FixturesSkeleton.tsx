import type { ReactNode } from 'react';

import { ListSkeleton, Skeleton } from '@ui/shared/components';

export function FixturesSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={150} />
      <Skeleton height={24} width={110} />
      <ListSkeleton rowCount={2} />
      <Skeleton height={24} width={60} />
      <ListSkeleton rowCount={3} />
    </>
  );
}
