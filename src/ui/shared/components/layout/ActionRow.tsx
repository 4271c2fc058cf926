import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { heights, spacing } from '@ui/shared/theme';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const LABEL_COLORS = {
  regular: 'textPrimary',
  primary: 'primary',
  destructive: 'errorText',
} as const;

type ActionRowProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  value?: string;
  variant?: keyof typeof LABEL_COLORS;
  trailingIcon?: IconName;
};

/** A menu item inside a `CardList`. */
export function ActionRow({
  icon,
  label,
  onPress,
  value,
  variant = 'regular',
  trailingIcon,
}: ActionRowProps): ReactNode {
  return (
    <Touchable label={value ? `${label}, ${value}` : label} onPress={onPress} style={styles.row}>
      <Icon name={icon} color={variant === 'destructive' ? 'errorText' : 'primary'} />
      <Text variant="label" color={LABEL_COLORS[variant]} style={styles.label}>
        {label}
      </Text>
      {value !== undefined && (
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} color="iconMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: heights.button,
    paddingVertical: spacing.sm,
    paddingHorizontal: 14,
  },
  label: { flex: 1 },
  value: { maxWidth: '45%' },
});
