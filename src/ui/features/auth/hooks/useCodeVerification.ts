import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignInMutation } from '@data/queries/signIn';
import { applySignInCodeInput, SIGN_IN_CODE_LENGTH } from '@domain/signInCode';
import { usePlatform } from '@platform/context';

import { describeSignInError } from '../describeSignInError';

type CodeVerification = {
  code: string;
  errorMessage: string | null;
  sentAt: number;
  isResent: boolean;
  isResending: boolean;
  isVerifying: boolean;
  isWaitingForConnection: boolean;
  changeCode: (text: string) => void;
  submitCode: () => void;
  resendCode: () => void;
};

export function useCodeVerification(email: string): CodeVerification {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const mutation = useSignInMutation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [delivery, setDelivery] = useState(() => ({ sentAt: clock.getTime(), isResent: false }));
  const isVerifying = mutation.pendingRequest?.type === 'verifyCode';

  function showError(error: Error): void {
    setErrorMessage(describeSignInError(error));
  }

  function verifyCode(completeCode: string): void {
    const body = { email, code: completeCode };
    mutation.sendRequest({ type: 'verifyCode', body }, { onError: showError });
  }

  function changeCode(text: string): void {
    const newCode = applySignInCodeInput(code, text);
    if (newCode === code) {
      return;
    }
    setCode(newCode);
    setErrorMessage(null);
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      verifyCode(newCode);
    } else if (isVerifying) {
      mutation.cancelRequest();
    }
  }

  function submitCode(): void {
    if (code.length < SIGN_IN_CODE_LENGTH) {
      setErrorMessage(t('auth.code.incomplete'));
      return;
    }
    setErrorMessage(null);
    verifyCode(code);
  }

  function resendCode(): void {
    setCode('');
    setErrorMessage(null);
    mutation.sendRequest(
      { type: 'sendCode', body: { email } },
      {
        onSuccess: () => setDelivery({ sentAt: clock.getTime(), isResent: true }),
        onError: showError,
      },
    );
  }

  return {
    code,
    errorMessage,
    ...delivery,
    isResending: mutation.pendingRequest?.type === 'sendCode',
    isVerifying,
    isWaitingForConnection: isVerifying && mutation.isWaitingForConnection,
    changeCode,
    submitCode,
    resendCode,
  };
}
