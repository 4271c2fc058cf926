import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, colors, heights, radii, spacing } from '@ui/shared/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonColors = { container: ColorName; content: ColorName; border?: ColorName };

const VARIANT_COLORS = {
  primary: { container: 'primary', content: 'onPrimary' },
  secondary: { container: 'surface', content: 'textPrimary', border: 'outlineStrong' },
  tonal: { container: 'primaryContainer', content: 'primary' },
  destructive: { container: 'errorText', content: 'onPrimary' },
  onHeader: { container: 'surface', content: 'header' },
  black: { container: 'black', content: 'onPrimary' },
} as const satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { container: 'surfaceVariant', content: 'textSecondary' };

type ButtonProps = {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, where a screen repeats one label. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the free width of a `Row` with its siblings. */
  isFlexible?: boolean;
};

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  isFlexible = false,
}: ButtonProps): ReactNode {
  const buttonColors: ButtonColors = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const { container, content, border = container } = buttonColors;

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[container], borderColor: colors[border] },
        isFlexible && styles.flexible,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <Text variant={size === 'small' ? 'labelSmall' : 'label'} color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
  },
  regular: { minHeight: heights.button, gap: spacing.sm, borderRadius: radii.button },
  small: { minHeight: heights.touchTarget, gap: 6, borderRadius: 14 },
  flexible: { flexGrow: 1 },
});
