import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { QueryState } from '@data/queries/types';
import { getFallbackHeaderStyle } from '@ui/features/fixture/components/FixtureSkeleton';
import { Column, QueryFallback, Skeleton } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { useQrCodeSize } from '../hooks/useQrCodeSize';
import { GuestQrFrame } from './GuestQrFrame';

export function GuestQrFallback({ query }: { query: QueryState<unknown> }): ReactNode {
  const codeSize = useQrCodeSize();
  return (
    <GuestQrFrame headerStyle={getFallbackHeaderStyle(query)}>
      <QueryFallback queries={[query]}>
        <Column gap="lg" align="center" style={styles.skeleton}>
          <Skeleton width="75%" height={36} color="headerOverlay" />
          <Skeleton width="80%" height={16} color="headerOverlay" />
          <Skeleton width={codeSize} height={codeSize} radius="sheet" color="headerOverlay" />
          <Skeleton width="65%" height={18} color="headerOverlay" />
          <Skeleton width="90%" height={14} color="headerOverlay" />
        </Column>
      </QueryFallback>
    </GuestQrFrame>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: spacing.xxl },
});
