import { createSocialSignIn } from './socialSignIn';

const GOOGLE_CREDENTIAL = { provider: 'google', idToken: 'id-token' };
const socialSignIn = createSocialSignIn({ apple: null, google: async () => GOOGLE_CREDENTIAL });

it('lists only the configured providers', () => {
  expect(socialSignIn.providers).toEqual(['google']);
});

it('returns the credential of the requested provider', async () => {
  expect(await socialSignIn.requestCredential('google')).toBe(GOOGLE_CREDENTIAL);
});

it('rejects a provider that is not configured', async () => {
  await expect(socialSignIn.requestCredential('apple')).rejects.toThrow('provider=apple');
});
