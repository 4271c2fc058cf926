import { createGoogleSignIn } from './googleSignIn';

const CLIENT_IDS = { webClientId: 'web-id', iosClientId: 'ios-id' };

function buildSuccessResponse(idToken) {
  return { type: 'success', data: { idToken, user: { name: 'Sam Patel' } } };
}

function createFakeLibrary(response = buildSuccessResponse('id-token')) {
  return {
    configure: jest.fn(),
    hasPlayServices: async () => true,
    signIn: async () => response,
    signOut: jest.fn(),
  };
}

function requestCredential(library) {
  return createGoogleSignIn(library, CLIENT_IDS)();
}

it('configures the library with the client ids', () => {
  const library = createFakeLibrary();

  createGoogleSignIn(library, CLIENT_IDS);

  expect(library.configure).toHaveBeenCalledWith(CLIENT_IDS);
});

it('converts the response to a credential', async () => {
  const credential = await requestCredential(createFakeLibrary());

  expect(credential).toEqual({ provider: 'google', idToken: 'id-token', displayName: 'Sam Patel' });
});

it('ends the Google session after reading the credential', async () => {
  const library = createFakeLibrary();

  await requestCredential(library);

  expect(library.signOut).toHaveBeenCalledTimes(1);
});

it('resolves to null when the user cancels', async () => {
  const library = createFakeLibrary({ type: 'cancelled', data: null });

  expect(await requestCredential(library)).toBeNull();
});

it('rejects a response without an ID token', async () => {
  const library = createFakeLibrary(buildSuccessResponse(null));

  await expect(requestCredential(library)).rejects.toThrow('no idToken');
});
