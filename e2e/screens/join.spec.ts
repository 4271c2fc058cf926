import { checkScreen, createSquad, expect, test, updateDeviceState } from '../support';

test('Join, with a valid code', async ({ openApp, server }) => {
  const organiser = await server.createAccount('Alex Doyle');
  const squad = await createSquad(organiser);
  const { code } = await organiser.sendRequest('GET', `/squads/${squad.id}/invite`);
  const page = await openApp(await server.createAccount('Dan Hughes'), `/join/${code}`);
  await expect(page.getByText('Organised by Alex Doyle')).toBeVisible();
  await checkScreen(page, 'join-valid');

  await updateDeviceState(page, { isOnline: false });
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(page.getByRole('alert')).toContainText('This needs a connection.');
  await checkScreen(page, 'join-failed');
});

test('Join, without a valid code', async ({ openApp, server }) => {
  const page = await openApp(await server.createAccount('Dan Hughes'), '/join');
  const codeField = page.getByRole('textbox', { name: 'Invite code' });
  await expect(codeField).toBeFocused();
  await checkScreen(page, 'join-empty');

  await codeField.fill('K7QM4XTD9');
  await expect(page.getByRole('alert')).toHaveText('An invite code has 8 letters and numbers.');
  await checkScreen(page, 'join-malformed');

  await codeField.fill('k7qm-4xtd');
  await expect(page.getByRole('alert')).toHaveText('Invite no longer valid');
  await checkScreen(page, 'join-invalid');

  await updateDeviceState(page, { isOnline: false });
  await codeField.fill('K7QM 4XTE');
  await expect(page.getByText('Joining needs a connection')).toBeVisible();
  await checkScreen(page, 'join-needs-connection');
});

test('Join, as a member of a squad with long names', async ({ openApp, server }) => {
  const organiser = await server.createAccount('Alexandria Featherstonehaugh-Cholmondley');
  const squad = await createSquad(organiser, {
    name: 'Headingley & Meanwood Wednesday Veterans',
    sport: 'Walking football for the over sixty-five',
  });
  const { code } = await organiser.sendRequest('GET', `/squads/${squad.id}/invite`);
  const page = await openApp(organiser, `/join/${code}`);
  await expect(page.getByRole('button', { name: 'Open squad' })).toBeVisible();
  await checkScreen(page, 'join-already-member');
});
