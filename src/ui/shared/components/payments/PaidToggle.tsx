import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, heights, radii } from '@ui/shared/theme';

import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

type PaidToggleProps = { label: string; isPaid: boolean; onPress: () => void };

/** The circle that marks a row paid in one tap. */
export function PaidToggle({ label, isPaid, onPress }: PaidToggleProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isPaid}
      label={label}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.circle, isPaid && styles.paidCircle]}>
        <Icon name="check" size={20} color={isPaid ? 'onPrimary' : 'outlineStrong'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: heights.touchTarget,
    height: heights.row,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.iconMuted,
  },
  paidCircle: { borderColor: colors.primary, backgroundColor: colors.primary },
});
