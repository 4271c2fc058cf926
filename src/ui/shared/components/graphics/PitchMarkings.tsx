import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@ui/shared/theme';
import { getSportStyle } from '@ui/shared/theme/sports';

export const MARKINGS_HEIGHT = 380;
const MARKINGS_WIDTH = 440;

type PitchMarkingsProps = { sport?: string; top?: number; bottom?: number };

/** Faint, tilted court lines, clipped to the parent. `top` or `bottom` positions them. */
export function PitchMarkings({ sport, top, bottom }: PitchMarkingsProps): ReactNode {
  return (
    <View aria-hidden style={styles.clip}>
      <Svg width={MARKINGS_WIDTH} height={MARKINGS_HEIGHT} style={[styles.lines, { top, bottom }]}>
        <Path
          d={getSportStyle(sport).markingsPath}
          transform="translate(10 90) rotate(-14)"
          fill="none"
          stroke={colors.headerMarking}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  lines: { position: 'absolute', right: -135 },
});
