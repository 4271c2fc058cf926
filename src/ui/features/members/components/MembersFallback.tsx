import type { ReactNode } from 'react';

import type { QueryState } from '@data/queries/types';
import { ListSkeleton, QueryFallback, ScreenScrollView, Skeleton } from '@ui/shared/components';
import { heights } from '@ui/shared/theme';

export function MembersFallback({ queries }: { queries: QueryState<unknown>[] }): ReactNode {
  return (
    <ScreenScrollView>
      <QueryFallback queries={queries}>
        <Skeleton width="45%" height={heights.touchTarget} radius="input" />
        <ListSkeleton rowCount={7} />
      </QueryFallback>
    </ScreenScrollView>
  );
}
