import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@ui/shared/components';
import { colors, radii, spacing } from '@ui/shared/theme';

export function HeroInset({ children }: { children: ReactNode }): ReactNode {
  return <Row style={styles.inset}>{children}</Row>;
}

const styles = StyleSheet.create({
  inset: {
    minHeight: 48,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.headerInset,
  },
});
