import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';

import { Button, EmptyState } from '@ui/shared/components';
import { colors, spacing } from '@ui/shared/theme';

type ErrorBoundaryProps = { onError: () => void; children: ReactNode };

type ErrorBoundaryState = { hasError: boolean };

/** Shows a recovery screen after a crash. "Try again" mounts `children` from the stored data. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View style={styles.screen}>
        <StatusBar barStyle="dark-content" />
        <EmptyState
          icon="whistle-outline"
          tone="error"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
        >
          <Button label={t('common.tryAgain')} onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.gutter, backgroundColor: colors.background },
});
