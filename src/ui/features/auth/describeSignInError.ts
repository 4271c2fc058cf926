import { t } from 'i18next';

import { ApiError } from '@data/api/errors';
import { describeError } from '@ui/shared/format/errors';

export function describeSignInError(error: Error): string {
  const body = error instanceof ApiError ? error.body : null;
  if (body?.code === 'sign_in_code_incorrect' && body.attemptsRemaining !== null) {
    return t('auth.code.incorrect', { count: body.attemptsRemaining });
  }
  if (body?.fields?.email !== undefined) {
    return t('auth.email.invalid');
  }
  return describeError(error);
}
