import type { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { GoogleClientIds } from './settings';
import type { CredentialRequester } from './socialSignIn';

export function createGoogleSignIn(
  googleSignIn: typeof GoogleSignin,
  clientIds: GoogleClientIds,
): CredentialRequester {
  googleSignIn.configure(clientIds);

  return async () => {
    await googleSignIn.hasPlayServices();
    const response = await googleSignIn.signIn();
    if (response.type === 'cancelled') {
      return null;
    }
    // Android otherwise reuses this account for the next sign-in, without the account chooser.
    await googleSignIn.signOut();
    const { idToken, user } = response.data;
    if (!idToken) {
      throw new Error(`Google returned no idToken for webClientId=${clientIds.webClientId}`);
    }
    return { provider: 'google', idToken, displayName: user.name ?? undefined };
  };
}
