import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '@ui/shared/hooks/useRefreshControl';
import { spacing } from '@ui/shared/theme';

import { Column } from './Flex';

type ScreenScrollViewProps = {
  /** Full-width content above the padded children. */
  hero?: ReactNode;
  canRefresh?: boolean;
  children: ReactNode;
};

export function ScreenScrollView({
  hero,
  canRefresh = true,
  children,
}: ScreenScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={canRefresh ? refreshControl : undefined}
      contentContainerStyle={[styles.container, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {hero}
      <Column gap="md" style={styles.content}>
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
