import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { SignInMutation } from '@data/queries/signIn';
import { Button, FormTextField, Icon } from '@ui/shared/components';

import { describeSignInError } from '../describeSignInError';

export function EmailForm({ mutation }: { mutation: SignInMutation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: { email: '' },
    resolver: zodResolver(z.object({ email: z.string().trim().min(1, t('auth.email.required')) })),
  });
  const isSending = mutation.pendingRequest?.type === 'sendCode';
  const isWaiting = isSending && mutation.isWaitingForConnection;

  const submitForm = form.handleSubmit(body => {
    if (isSending) {
      return;
    }
    mutation.sendRequest(
      { type: 'sendCode', body },
      {
        onSuccess: () => navigation.navigate('VerifyCode', body),
        onError: error => form.setError('email', { message: describeSignInError(error) }),
      },
    );
  });

  function changeEmail(email: string): void {
    mutation.cancelRequest();
    form.setValue('email', email);
    form.clearErrors();
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email.label')}
        hint={t('auth.email.hint')}
        placeholder={t('auth.email.placeholder')}
        leading={<Icon name="email-outline" size={20} color="textSecondary" />}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={changeEmail}
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t(isWaiting ? 'auth.waitingForConnection' : 'auth.email.submit')}
        isBusy={isSending}
        onPress={submitForm}
      />
    </>
  );
}
