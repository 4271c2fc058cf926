import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SignInMutation } from '@data/queries/signIn';
import { usePlatform } from '@platform/context';
import type { SocialProvider } from '@platform/types';
import { Button, Column, FieldError, Row, Text } from '@ui/shared/components';
import { describeError } from '@ui/shared/format/errors';
import { colors } from '@ui/shared/theme';

const BUTTON_VARIANTS = { apple: 'black', google: 'secondary' } as const;

export function SocialButtons({ mutation }: { mutation: SignInMutation }): ReactNode {
  const { t } = useTranslation();
  const { socialSignIn } = usePlatform();
  const [promptingProvider, setPromptingProvider] = useState<SocialProvider | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { pendingRequest } = mutation;
  const busyProvider =
    pendingRequest?.type === 'verifyCredential' ? pendingRequest.body.provider : promptingProvider;

  async function signInWithProvider(provider: SocialProvider): Promise<void> {
    mutation.cancelRequest();
    setErrorMessage(null);
    setPromptingProvider(provider);
    try {
      const credential = await socialSignIn.requestCredential(provider);
      if (credential) {
        mutation.sendRequest(
          { type: 'verifyCredential', body: credential },
          { onError: error => setErrorMessage(describeError(error)) },
        );
      }
    } catch {
      setErrorMessage(t('errors.codes.social_token_invalid'));
    }
    setPromptingProvider(null);
  }

  if (socialSignIn.providers.length === 0) {
    return null;
  }
  return (
    <Column gap="md">
      <Row gap="md">
        <View style={styles.separatorLine} />
        <Text variant="caption" color="textSecondary">
          {t('auth.social.separator')}
        </Text>
        <View style={styles.separatorLine} />
      </Row>
      {errorMessage !== null && <FieldError message={errorMessage} />}
      {socialSignIn.providers.map(provider => (
        <Button
          key={provider}
          label={t(`auth.social.${provider}`)}
          icon={provider}
          variant={BUTTON_VARIANTS[provider]}
          isBusy={provider === busyProvider}
          onPress={() => signInWithProvider(provider)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  separatorLine: { flex: 1, height: 1, backgroundColor: colors.outline },
});
