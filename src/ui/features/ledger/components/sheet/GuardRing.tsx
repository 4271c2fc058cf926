import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { REMINDER_GUARD_MS } from '@domain/guard';
import { Text } from '@ui/shared/components';
import { colors } from '@ui/shared/theme';

import { describeRemainingTime } from '../../describeReminder';

const SIZE = 44;
const STROKE_WIDTH = 4;
const CENTRE = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTRE, cy: CENTRE, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

/** The fraction of the guard interval that remains. It is decorative: state the expiry beside it. */
export function GuardRing({ remainingMs }: { remainingMs: number }): ReactNode {
  const arcLength = (CIRCUMFERENCE * remainingMs) / REMINDER_GUARD_MS;
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.outlineStrong} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={colors.primary}
          strokeDasharray={[arcLength, CIRCUMFERENCE]}
          strokeLinecap="round"
          transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
        />
      </Svg>
      <Text variant="badge" allowFontScaling={false}>
        {describeRemainingTime(remainingMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
