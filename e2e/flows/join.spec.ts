import {
  chooseName,
  createScenario,
  expect,
  generateEmail,
  type Server,
  signInWithEmail,
  test,
  updateDeviceState,
} from '../support';

async function createInvite(server: Server) {
  const { organiser, squad } = await createScenario(server, { players: [] });
  const { code, url } = await organiser.sendRequest('GET', `/squads/${squad.id}/invite`);
  return {
    code,
    url,
    invitee: await server.createAccount('Sam Okafor'),
    regenerateCode: () => organiser.sendRequest('POST', `/squads/${squad.id}/invite`),
  };
}

test('acceptance 10: a player joins by code and has a row on the upcoming fixture', async ({
  openApp,
  server,
}) => {
  const { code, invitee } = await createInvite(server);
  const page = await openApp(invitee);

  await page.getByRole('button', { name: 'Join with code' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).pressSequentially(code.toLowerCase());
  await page.getByRole('button', { name: 'Join', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Kirkstall Sports Hub' })).toBeVisible();
  await expect(page.getByText('Not replied')).toBeVisible();
});

test('acceptance 10: a regenerated code makes the old one invalid', async ({ openApp, server }) => {
  const { code, invitee, regenerateCode } = await createInvite(server);
  await regenerateCode();
  const page = await openApp(invitee, '/join');

  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);

  await expect(page.getByRole('alert')).toHaveText('Invite no longer valid');
});

test('a pasted invite message shows its squad', async ({ openApp, server }) => {
  const { url, invitee } = await createInvite(server);
  const page = await openApp(invitee, '/join');

  await page.getByRole('textbox', { name: 'Invite code' }).fill(`Join us: ${url} See you there!`);

  await expect(page.getByRole('heading', { name: 'Thursday Fives' })).toBeVisible();
});

test('Back from a newly joined squad leads to Home, which lists it', async ({
  openApp,
  server,
}) => {
  const { code, invitee } = await createInvite(server);
  const page = await openApp(invitee, `/join/${code}`);
  await page.getByRole('button', { name: 'Join', exact: true }).click();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'I play in' })).toBeVisible();
});

test('a code revoked while its squad is shown is refused on Join', async ({ openApp, server }) => {
  const { code, invitee, regenerateCode } = await createInvite(server);
  const page = await openApp(invitee, '/join');
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await page.getByRole('heading', { name: 'Thursday Fives' }).waitFor();
  await page.route('**/invites/*/join', async route => {
    await regenerateCode();
    await route.continue();
  });

  await page.getByRole('button', { name: 'Join', exact: true }).click();

  await expect(page.getByRole('alert')).toHaveText('Invite no longer valid');
  await expect(page.getByRole('heading', { name: 'Thursday Fives' })).toBeHidden();
});

test('a code entered again offline does not show its cached squad', async ({ openApp, server }) => {
  const { code, invitee } = await createInvite(server);
  const page = await openApp(invitee, `/join/${code}`);
  await page.getByRole('heading', { name: 'Thursday Fives' }).waitFor();
  await page.getByRole('textbox', { name: 'Invite code' }).clear();
  await updateDeviceState(page, { isOnline: false });

  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);

  await expect(page.getByRole('heading', { name: 'Joining needs a connection' })).toBeVisible();
});

test('an invite link opened while signed out leads to Join after sign-in and naming', async ({
  openApp,
  server,
}) => {
  const { code } = await createInvite(server);
  const page = await openApp(null, `/join/${code}`);

  await signInWithEmail(page, server, generateEmail());
  await chooseName(page, 'Priya Nair');

  await expect(page.getByText('Organised by Alex Doyle')).toBeVisible();
});
