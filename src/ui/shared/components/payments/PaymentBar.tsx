import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { PaymentCounts } from '@domain/ledger';
import { colors, MOTION_DURATION_MS, radii } from '@ui/shared/theme';

/** Above this count, a segment per player is too thin to see, so each state gets one segment. */
const MAX_SEGMENT_COUNT = 24;

const SEGMENT_COLORS = {
  surface: [colors.successFill, colors.warningFill, colors.outline],
  header: [colors.onHeaderAccent, colors.onHeaderWarning, colors.headerOverlay],
};

type PaymentBarProps = { counts: PaymentCounts; background?: keyof typeof SEGMENT_COLORS };

/** One segment per charged player. It is decorative: show the counts as text beside it. */
export function PaymentBar({ counts, background = 'surface' }: PaymentBarProps): ReactNode {
  const transitionDuration = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  const { paidCount, claimedCount, unpaidCount } = counts;
  const playerCount = paidCount + claimedCount + unpaidCount;
  const segmentCounts = playerCount === 0 ? [0, 0, 1] : [paidCount, claimedCount, unpaidCount];
  const segments = segmentCounts.flatMap((count, stateIndex) => {
    const backgroundColor = SEGMENT_COLORS[background][stateIndex];
    const length = playerCount > MAX_SEGMENT_COUNT ? Math.min(count, 1) : count;
    return Array.from({ length }, () => ({ flex: count / length, backgroundColor }));
  });

  return (
    <View aria-hidden style={styles.bar}>
      {segments.map((segment, index) => (
        <Animated.View key={index} style={[styles.segment, segment, { transitionDuration }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 8, borderRadius: radii.pill },
});
