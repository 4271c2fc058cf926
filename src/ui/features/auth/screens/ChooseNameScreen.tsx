import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSessionManager } from '@data/session/context';
import { NameField } from '@ui/features/profile/components/NameField';
import { useNameForm } from '@ui/features/profile/hooks/useNameForm';
import { Button, Column, Screen, TextButton } from '@ui/shared/components';
import { heights, spacing } from '@ui/shared/theme';

import { SignInStep } from '../components/SignInStep';

export function ChooseNameScreen(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSessionManager();
  const { form, submitForm } = useNameForm();

  return (
    <Screen hasTopBar={false}>
      <SignInStep
        icon="tshirt-crew-outline"
        title={t('auth.name.title')}
        message={t('auth.name.message')}
        style={styles.step}
      >
        <NameField form={form} onSubmit={submitForm} />
        <Column gap="xs">
          <Button
            label={t('auth.continue')}
            isBusy={form.formState.isSubmitting}
            onPress={submitForm}
          />
          <TextButton label={t('auth.name.switchAccount')} onPress={signOut} />
        </Column>
      </SignInStep>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Aligns the heading with that of the code screen, which has a top bar.
  step: { paddingTop: heights.button + spacing.sm },
});
