import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@ui/shared/theme';

type FlexProps = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
};

export function Column({ gap, align, justify, isFlexible, style, ...props }: FlexProps): ReactNode {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

type RowProps = FlexProps & { canWrap?: boolean };

export function Row({
  gap = 'sm',
  align = 'center',
  canWrap,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, canWrap && styles.wrap, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
