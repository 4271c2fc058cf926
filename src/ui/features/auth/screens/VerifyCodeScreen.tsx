import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@ui/app/navigation/types';
import { Button, Column, Screen, Text } from '@ui/shared/components';
import { fontFamilies } from '@ui/shared/theme';

import { CodeInput } from '../components/CodeInput';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { SignInStep } from '../components/SignInStep';
import { useCodeVerification } from '../hooks/useCodeVerification';

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const verification = useCodeVerification(email);
  const { code, errorMessage, isResent, isResending, isWaitingForConnection } = verification;

  const message = (
    <>
      {t('auth.code.sentTo')} <Text style={styles.email}>{email}</Text>. {t('auth.code.lifetime')}
    </>
  );
  return (
    <Screen>
      <SignInStep icon="email-fast-outline" title={t('auth.code.title')} message={message}>
        <Column gap="md">
          <CodeInput code={code} error={errorMessage} onChangeText={verification.changeCode} />
          {isResent && !isResending && errorMessage === null && (
            <Text aria-live="polite" variant="caption" color="successText">
              {t('auth.code.resent')}
            </Text>
          )}
        </Column>
        <Column gap="xs">
          <Button
            label={t(isWaitingForConnection ? 'auth.waitingForConnection' : 'auth.continue')}
            isBusy={verification.isVerifying}
            onPress={verification.submitCode}
          />
          <ResendCodeButton
            sentAt={verification.sentAt}
            isSending={isResending}
            onPress={verification.resendCode}
          />
        </Column>
      </SignInStep>
    </Screen>
  );
}

const styles = StyleSheet.create({
  email: { fontFamily: fontFamilies.bold },
});
