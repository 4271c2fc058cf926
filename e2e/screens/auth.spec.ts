import {
  checkScreen,
  chooseName,
  enterCode,
  expect,
  getIncorrectCode,
  requestCode,
  submitEmail,
  test,
} from '../support';

test('Sign in, empty and with an invalid email', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  await checkScreen(page, 'auth-sign-in');

  await submitEmail(page, 'alex@example');
  await expect(page.getByRole('alert')).toContainText("That isn't a full email address.");
  await checkScreen(page, 'auth-sign-in-error');
});

test('Sign in, waiting for a connection', async ({ openApp }) => {
  const page = await openApp(null, '/', { isOnline: false });
  await submitEmail(page, 'alex@example.com');
  await expect(page.getByRole('button', { name: 'Waiting for a connection' })).toBeVisible();
  await checkScreen(page, 'auth-sign-in-offline');
});

test('Sign in, after the session has expired', async ({ openApp, server }) => {
  const account = await server.createAccount('Alex Doyle');
  await account.sendRequest('DELETE', '/auth/session');
  const page = await openApp(account);
  await expect(page.getByText("You've been signed out.")).toBeVisible();
  await checkScreen(page, 'auth-sign-in-expired');
});

test('the code screen, empty and refused', async ({ openApp, server }) => {
  const page = await openApp(null);
  const code = await requestCode(page, server, 'alex@example.com');
  await checkScreen(page, 'auth-code');

  await enterCode(page, getIncorrectCode(code));
  await expect(page.getByRole('alert')).toHaveText("That code isn't right. 4 attempts left.");
  await checkScreen(page, 'auth-code-refused');
});

test('the name screen, empty and with an error', async ({ openApp, server }) => {
  const page = await openApp(await server.createAccount(null));
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await checkScreen(page, 'auth-name');

  await chooseName(page, ' ');
  await expect(page.getByRole('alert')).toHaveText('Enter your name.');
  await checkScreen(page, 'auth-name-error');
});
