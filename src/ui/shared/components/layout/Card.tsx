import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@ui/shared/theme';

/** A padded card whose children are spaced vertically. */
export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** An unpadded card with a divider between its direct children. */
export function CardList({ children, style, ...props }: ViewProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View style={[styles.card, style]} {...props}>
      {rows.map((child, index) => (
        <View key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </View>
      ))}
    </View>
  );
}

type CardSegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One item of a virtualised list. Adjacent segments look like one `CardList`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  segment: {
    marginHorizontal: spacing.gutter,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, backgroundColor: colors.surfaceVariant },
});
