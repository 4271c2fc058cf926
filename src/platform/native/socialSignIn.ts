import type { SocialCredential, SocialProvider, SocialSignIn } from '../types';

/** Resolves to null if the user cancels. */
export type CredentialRequester = () => Promise<SocialCredential | null>;

const PROVIDERS: SocialProvider[] = ['apple', 'google'];

/** A provider whose entry in `requesters` is null is not configured. */
export function createSocialSignIn(
  requesters: Record<SocialProvider, CredentialRequester | null>,
): SocialSignIn {
  return {
    providers: PROVIDERS.filter(provider => requesters[provider] !== null),

    async requestCredential(provider) {
      const requestProviderCredential = requesters[provider];
      if (!requestProviderCredential) {
        throw new Error(`provider=${provider} is not configured`);
      }
      return requestProviderCredential();
    },
  };
}
