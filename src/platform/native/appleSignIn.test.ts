import { createAppleSignIn } from './appleSignIn';

const RESPONSE = {
  identityToken: 'id-token',
  nonce: 'raw-nonce',
  authorizationCode: 'authorization-code',
  fullName: { givenName: 'Siân', familyName: "O'Neill" },
};
const ERROR_CODES = { CANCELED: '1001', FAILED: '1004' };

function requestCredential(performRequest) {
  return createAppleSignIn({ Error: ERROR_CODES, Operation: {}, Scope: {}, performRequest })();
}

function rejectWithCode(code) {
  return Promise.reject(Object.assign(new Error(`code=${code}`), { code }));
}

it('converts the response to a credential', async () => {
  const credential = await requestCredential(async () => RESPONSE);

  expect(credential).toEqual({
    provider: 'apple',
    idToken: 'id-token',
    nonce: 'raw-nonce',
    authorizationCode: 'authorization-code',
    displayName: "Siân O'Neill",
  });
});

it.each([null, { givenName: null, familyName: null }])(
  'omits displayName when fullName=%j',
  async fullName => {
    const credential = await requestCredential(async () => ({ ...RESPONSE, fullName }));

    expect(credential.displayName).toBeUndefined();
  },
);

it('resolves to null when the user cancels', async () => {
  expect(await requestCredential(() => rejectWithCode(ERROR_CODES.CANCELED))).toBeNull();
});

it('propagates any other error', async () => {
  const result = requestCredential(() => rejectWithCode(ERROR_CODES.FAILED));

  await expect(result).rejects.toThrow('code=1004');
});

it('rejects a response without an identity token', async () => {
  const result = requestCredential(async () => ({ ...RESPONSE, identityToken: null }));

  await expect(result).rejects.toThrow('no identityToken');
});
