import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, colors, MAX_FONT_SCALE, typography } from '@ui/shared/theme';

type TextProps = NativeTextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Selects equal-width digits, for amounts and account numbers. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        styles.text,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
