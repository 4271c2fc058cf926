import { t } from 'i18next';

import { ApiError, NetworkError } from '@data/api/errors';

/** Returns the cause of `error` in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) {
    return t('errors.network');
  }
  if (error instanceof ApiError && error.body) {
    // A newer server can send a code that this version of the app does not know.
    return t([`errors.codes.${error.body.code}`, 'errors.unexpected']);
  }
  return t('errors.unexpected');
}
