import type { ReactNode } from 'react';

import type { QueryState } from '@data/queries/types';
import { Column, QueryFallback, Screen, ScreenScrollView, Skeleton } from '@ui/shared/components';
import { heights } from '@ui/shared/theme';

import { FieldPair } from './FieldPair';

type FixtureFormFallbackProps = { title: string; queries: QueryState<unknown>[] };

export function FixtureFormFallback({ title, queries }: FixtureFormFallbackProps): ReactNode {
  const heading = <Skeleton width="28%" height={24} />;
  const field = (
    <Column gap="sm">
      <Skeleton width={64} height={14} />
      <Skeleton height={heights.input} radius="input" />
    </Column>
  );
  return (
    <Screen title={title} backButton="close">
      <ScreenScrollView canRefresh={false}>
        <QueryFallback queries={queries}>
          {heading}
          {field}
          {field}
          <Skeleton height={120} />
          {heading}
          <FieldPair>
            {field}
            {field}
          </FieldPair>
          {heading}
          <FieldPair>
            {field}
            {field}
          </FieldPair>
        </QueryFallback>
      </ScreenScrollView>
    </Screen>
  );
}
