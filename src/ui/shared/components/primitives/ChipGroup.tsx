import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@ui/shared/theme';

type ChipGroupProps = {
  /** With `scroll`, the chips stay on one line that extends across the screen's gutters. */
  overflow?: 'wrap' | 'scroll';
  children: ReactNode;
};

export function ChipGroup({ overflow = 'wrap', children }: ChipGroupProps): ReactNode {
  if (overflow === 'wrap') {
    return <View style={styles.wrapped}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
