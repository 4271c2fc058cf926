import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { colors, heights, radii, spacing } from '@ui/shared/theme';

import { CardList } from '../layout/Card';
import { Column, Row } from '../layout/Flex';

type SkeletonProps = {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof radii;
  color?: 'outline' | 'headerOverlay';
};

export function Skeleton({
  height,
  width = '100%',
  radius = 'card',
  color = 'outline',
}: SkeletonProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const shape = { width, height, borderRadius: radii[radius], backgroundColor: colors[color] };
  return <Animated.View style={[shape, !isMotionReduced && animations.pulse]} />;
}

export function ListSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <CardList>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton width={40} height={40} radius="pill" />
          <Column isFlexible gap="sm">
            <Skeleton width="55%" height={14} />
            <Skeleton width="35%" height={10} />
          </Column>
          <Skeleton width={56} height={22} />
        </Row>
      ))}
    </CardList>
  );
}

const animations = css.create({
  pulse: {
    animationName: { to: { opacity: 0.5 } },
    animationDuration: 800,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

const styles = StyleSheet.create({
  row: { height: heights.row, paddingHorizontal: spacing.lg },
});
