import type AppleAuth from '@invertase/react-native-apple-authentication';
import type { AppleRequestResponse } from '@invertase/react-native-apple-authentication';

import type { SocialCredential } from '../types';
import type { CredentialRequester } from './socialSignIn';

function convertResponse(response: AppleRequestResponse): SocialCredential {
  const { identityToken, nonce, authorizationCode, fullName } = response;
  if (!identityToken) {
    throw new Error('The Apple sign-in response has no identityToken');
  }
  // Apple sends the name on the first authorisation only.
  const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
  return {
    provider: 'apple',
    idToken: identityToken,
    nonce,
    authorizationCode: authorizationCode ?? undefined,
    displayName: displayName || undefined,
  };
}

export function createAppleSignIn(appleAuth: typeof AppleAuth): CredentialRequester {
  return async () => {
    try {
      // The library generates the nonce, sends its SHA-256 hash and returns the original.
      const response = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      });
      return convertResponse(response);
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === appleAuth.Error.CANCELED) {
        return null;
      }
      throw error;
    }
  };
}
