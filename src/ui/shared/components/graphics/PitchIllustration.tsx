import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, radii, tones } from '@ui/shared/theme';

import { Icon, type IconName } from '../primitives/Icon';

const PLAYER_POSITIONS = [
  { cx: 72, cy: 52 },
  { cx: 154, cy: 50 },
  { cx: 74, cy: 106 },
  { cx: 152, cy: 104 },
];

export type PitchIllustrationProps = { icon: IconName; tone?: 'success' | 'warning' | 'error' };

export function PitchIllustration({ icon, tone = 'success' }: PitchIllustrationProps): ReactNode {
  const contentColor = colors[tones[tone].content];
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={224} height={156}>
        <G transform="rotate(-6 112 78)" fill="none">
          <Rect
            x={12}
            y={16}
            width={200}
            height={124}
            rx={20}
            fill={colors[tones[tone].container]}
          />
          <G stroke={colors.surface} strokeWidth={3}>
            <Rect x={24} y={28} width={176} height={100} rx={8} />
            <Path d="M112 28V128M24 54H46V102H24M200 54H178V102H200" />
          </G>
          <G stroke={contentColor} strokeWidth={2} strokeDasharray="4 4" fill={colors.surface}>
            {PLAYER_POSITIONS.map(position => (
              <Circle key={position.cx} r={11.5} {...position} />
            ))}
          </G>
        </G>
      </Svg>
      <View style={[styles.centreCircle, { backgroundColor: contentColor }]}>
        <Icon name={icon} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', justifyContent: 'center' },
  centreCircle: {
    position: 'absolute',
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: colors.surface,
  },
});
