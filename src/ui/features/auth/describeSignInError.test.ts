import '@ui/shared/i18n';

import { ApiError } from '@data/api/errors';
import type { ErrorBody, ErrorCode } from '@domain/contracts';

import { describeSignInError } from './describeSignInError';

function buildError(code: ErrorCode, body?: Partial<ErrorBody>) {
  return new ApiError(400, { code, detail: code, fields: null, attemptsRemaining: null, ...body });
}

it.each([
  [4, "That code isn't right. 4 attempts left."],
  [1, "That code isn't right. 1 attempt left."],
  [0, "That code isn't right. No attempts left, so ask for a new one."],
])('describes an incorrect code with attemptsRemaining=%i', (attemptsRemaining, expected) => {
  const error = buildError('sign_in_code_incorrect', { attemptsRemaining });

  expect(describeSignInError(error)).toBe(expected);
});

it('omits the attempts for an expired code', () => {
  const error = buildError('sign_in_code_expired', { attemptsRemaining: 0 });

  expect(describeSignInError(error)).toBe('That code has expired. Ask for a new one.');
});

it('names the email address as the cause of a validation failure', () => {
  const error = buildError('validation_failed', { fields: { email: 'email_invalid' } });

  expect(describeSignInError(error)).toBe("That isn't a full email address. Check it for typos.");
});
