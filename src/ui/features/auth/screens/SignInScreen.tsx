import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSignInMutation } from '@data/queries/signIn';
import { useSessionManager } from '@data/session/context';
import { useStoreState } from '@data/store';
import { Column, type HeaderStyle, Notice, Screen } from '@ui/shared/components';
import { colors, radii, spacing } from '@ui/shared/theme';

import { AnchoredScrollView } from '../components/AnchoredScrollView';
import { EmailForm } from '../components/EmailForm';
import { SignInBackground } from '../components/SignInBackground';
import { SignInHero } from '../components/SignInHero';
import { SocialButtons } from '../components/SocialButtons';

const HEADER_STYLE: HeaderStyle = { color: 'header' };

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sessionState = useStoreState(useSessionManager().stateStore);
  const mutation = useSignInMutation();

  const footer = (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
      <SocialButtons mutation={mutation} />
    </View>
  );
  return (
    <Screen headerStyle={HEADER_STYLE} hasTopBar={false}>
      <SignInBackground />
      <AnchoredScrollView footer={footer} style={styles.content}>
        <SignInHero />
        <Column gap="md" style={styles.panel}>
          {sessionState.status === 'expired' && (
            <Notice icon="lock-clock" tone="warning" message={t('auth.sessionExpired')} />
          )}
          <EmailForm mutation={mutation} />
        </Column>
      </AnchoredScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 6 },
  panel: {
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  footer: { flexGrow: 1, paddingHorizontal: spacing.xl, backgroundColor: colors.surface },
});
