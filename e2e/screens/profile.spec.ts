import {
  checkScreen,
  createScenario,
  createSquad,
  expect,
  test,
  updateDeviceState,
} from '../support';

test('Profile of an organiser, and the squads to hand over', async ({ openApp, server }) => {
  const { organiser } = await createScenario(server);
  await createSquad(organiser, {
    name: 'Headingley & Meanwood Wednesday Veterans',
    sport: 'Netball',
  });
  const page = await openApp(organiser, '/profile');
  await expect(page.getByText("we'll email your reminders instead")).toBeVisible();
  await checkScreen(page, 'profile');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('dialog', { name: 'Hand over your squads first' })).toBeVisible();
  await checkScreen(page, 'profile-deletion-blocked');
});

test('Profile, before and after allowing notifications', async ({ openApp, server }) => {
  const account = await server.createAccount('Alex Doyle');
  const page = await openApp(account, '/profile', { pushPermission: 'undetermined' });
  const allowButton = page.getByRole('button', { name: 'Turn on notifications' });
  await expect(allowButton).toBeVisible();
  await checkScreen(page, 'profile-push-undetermined');

  await allowButton.click();
  await expect(page.getByText('Reminders come to this phone.')).toBeVisible();
  await checkScreen(page, 'profile-push-granted');
});

test('Profile offline, with an unsent name', async ({ openApp, server }) => {
  const account = await server.createAccount('Alex Doyle');
  const page = await openApp(account, '/profile', { isOnline: false });
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await page.getByRole('button', { name: 'Name, Alex Doyle' }).click();
  await nameField.fill('Alexandria Featherstonehaugh-Cholmondeley');
  await nameField.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Use 40 characters or fewer.');
  await checkScreen(page, 'profile-name-error');

  await nameField.fill('Alexandria Featherstonehaugh-Cholmondley');
  await nameField.press('Enter');
  await expect(page.getByText('Change your name')).toHaveCount(0);
  await checkScreen(page, 'profile-name-unsynced');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog', { name: 'Sign out and lose 1 change?' })).toBeVisible();
  await checkScreen(page, 'profile-sign-out');
});

test('Delete account, for a player who owes', async ({ openApp, server }) => {
  const { players } = await createScenario(server, {
    players: [{ name: 'Dan Hughes', availability: 'in' }],
  });
  const page = await openApp(players[0], '/profile');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('You still owe £5.00')).toBeVisible();
  await checkScreen(page, 'profile-deletion');

  await updateDeviceState(page, { isOnline: false });
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('alert')).toContainText('This needs a connection.');
  await checkScreen(page, 'profile-deletion-offline');
});
