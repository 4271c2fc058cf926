import { createScenario, expect, signInWithEmail, test, updateDeviceState } from '../support';

test('a name saved offline reaches the server after reconnecting', async ({ openApp, server }) => {
  const account = await server.createAccount('Sian Smith');
  const page = await openApp(account, '/profile', { isOnline: false });
  await page.getByRole('button', { name: 'Name, Sian Smith' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(" Siân O'Neill ");
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Waiting to sync').waitFor();

  await updateDeviceState(page, { isOnline: true });

  await expect
    .poll(() => account.sendRequest('GET', '/me'))
    .toMatchObject({ displayName: "Siân O'Neill" });
});

test('a second user on the same phone sees nothing of the first', async ({ openApp, server }) => {
  const { organiser } = await createScenario(server);
  const { user: secondUser } = await server.createAccount('Sam Okafor');
  const page = await openApp(organiser);
  await page.getByText('Thursday Fives').waitFor();
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('textbox', { name: 'Email' }).waitFor();
  // Without a response, Home can show only what is cached.
  await page.route('**/api/squads', route => route.fulfill({ status: 500 }));

  await signInWithEmail(page, server, secondUser.email);

  await expect(page.getByRole('heading', { name: "Couldn't load this" })).toBeVisible();
  await expect(page.getByText('Thursday Fives')).toHaveCount(0);
});

test('a deleted account appears as "Former player" in the ledger', async ({ openApp, server }) => {
  const { organiser, players, fixture } = await createScenario(server, {
    players: [{ name: 'Dan Hughes', availability: 'in', payment: 'paid' }],
  });
  const page = await openApp(players[0], '/profile');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  const ledger = await organiser.sendRequest('GET', `/fixtures/${fixture.id}/ledger`);
  expect(ledger.attendees.map(({ name }) => name)).toEqual(['Alex Doyle', 'Former player']);
});

test('a squad that blocks account deletion opens its settings', async ({ openApp, server }) => {
  const { organiser } = await createScenario(server);
  const page = await openApp(organiser, '/profile');
  await page.getByRole('button', { name: 'Delete account' }).click();

  await page.getByRole('dialog').getByRole('button', { name: 'Thursday Fives' }).click();

  await expect(page.getByRole('tab', { name: 'Settings', selected: true })).toBeVisible();
});
