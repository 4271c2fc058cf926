import {
  chooseName,
  enterCode,
  expect,
  generateEmail,
  readLatestCode,
  requestCode,
  signInWithEmail,
  START_TIME,
  submitEmail,
  test,
  updateDeviceState,
} from '../support';

/** A 320 × 568 phone with its keyboard open. */
const KEYBOARD_VIEWPORT = { width: 320, height: 340 };
const FULLY_VISIBLE = { ratio: 1 };

test('acceptance 1: a new account signs in and sees Home with no squads', async ({
  openApp,
  server,
}) => {
  const page = await openApp(null);

  await signInWithEmail(page, server, generateEmail());
  await chooseName(page, 'Sam Okafor');

  await expect(page.getByRole('heading', { name: 'No squads yet' })).toBeVisible();
});

test('an existing user signs in with a padded email and a spaced code', async ({
  openApp,
  server,
}) => {
  const { user } = await server.createAccount('Sam Okafor');
  const page = await openApp(null);

  await submitEmail(page, ` ${user.email.toUpperCase()} `);
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  const code = await readLatestCode(server, user.email);
  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('heading', { name: 'Your squads' })).toBeVisible();
});

test('a code resent after 30 seconds signs in', async ({ openApp, server }) => {
  const email = generateEmail();
  const page = await openApp(null);
  await requestCode(page, server, email);
  await server.setClock(START_TIME + 30_000);

  await page.getByRole('button', { name: 'Send a new code' }).click();
  await page.getByText('New code sent').waitFor();
  await enterCode(page, await readLatestCode(server, email));

  await expect(page.getByRole('heading', { name: "What's your name?" })).toBeVisible();
});

test('a code entered offline signs in after reconnecting', async ({ openApp, server }) => {
  const page = await openApp(null);
  const code = await requestCode(page, server, generateEmail());
  await updateDeviceState(page, { isOnline: false });
  await enterCode(page, code);
  await page.getByRole('button', { name: 'Waiting for a connection' }).waitFor();

  await updateDeviceState(page, { isOnline: true });

  await expect(page.getByRole('heading', { name: "What's your name?" })).toBeVisible();
});

for (const provider of ['Apple', 'Google']) {
  test(`a new user signs in with ${provider}`, async ({ openApp }) => {
    const page = await openApp(null);

    await page.getByRole('button', { name: `Continue with ${provider}` }).click();
    await page.getByRole('button', { name: 'new@example.com' }).click();

    await expect(page.getByRole('heading', { name: "What's your name?" })).toBeVisible();
  });
}

test('the keyboard covers neither the email field nor its button', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('textbox', { name: 'Email' }).focus();

  await page.setViewportSize(KEYBOARD_VIEWPORT);

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeInViewport(FULLY_VISIBLE);
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeInViewport(FULLY_VISIBLE);
});

test('the keyboard covers neither the code field nor its button', async ({ openApp, server }) => {
  const page = await openApp(null);
  await requestCode(page, server, generateEmail());

  await page.setViewportSize(KEYBOARD_VIEWPORT);

  await expect(page.getByRole('textbox', { name: '6-digit code' })).toBeInViewport(FULLY_VISIBLE);
  await expect(page.getByRole('button', { name: 'Continue' })).toBeInViewport(FULLY_VISIBLE);
});
