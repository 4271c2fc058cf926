import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@ui/shared/theme';

import { Column } from './Flex';

/** Pins a screen's primary button above the safe area and the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Column style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
});
