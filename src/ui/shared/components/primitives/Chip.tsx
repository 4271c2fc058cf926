import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fontFamilies, heights, radii, spacing } from '@ui/shared/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  isSelected?: boolean;
};

export function Chip({
  label,
  onPress,
  role = 'button',
  icon,
  isSelected = false,
}: ChipProps): ReactNode {
  const contentColor = isSelected ? 'onHeader' : 'textPrimary';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <Text variant="caption" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: heights.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.header, backgroundColor: colors.header },
  label: { fontFamily: fontFamilies.bold },
});
