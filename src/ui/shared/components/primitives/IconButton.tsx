import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, heights } from '@ui/shared/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
};

export function IconButton({ icon, label, onPress, color, size = 24 }: IconButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: heights.touchTarget,
    height: heights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
