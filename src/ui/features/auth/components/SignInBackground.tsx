import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '@ui/shared/theme';
import { getSportStyle } from '@ui/shared/theme/sports';

/** A screen-sized pitch. It replaces the smaller markings that `Screen` draws in the status bar. */
export function SignInBackground(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={[styles.layer, styles.fill]} />
      <View aria-hidden style={styles.layer}>
        <Svg width="100%" height="100%">
          <Rect width="100%" height={insets.top} fill={colors.header} />
          <Path
            d={getSportStyle().markingsPath}
            transform="translate(-70 70) rotate(-14) scale(1.75)"
            fill="none"
            stroke={colors.headerMarking}
            strokeWidth={1.75}
          />
        </Svg>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  // The negative index keeps the offline banner visible.
  fill: { zIndex: -1, backgroundColor: colors.header },
});
