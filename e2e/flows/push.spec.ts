import { createScenario, expect, getDeviceState, test, updateDeviceState } from '../support';

function getPermissionSheet(page) {
  return page.getByRole('dialog', { name: 'Never miss a game' });
}

function waitForTokenRequest(page, method: 'PUT' | 'DELETE') {
  return page.waitForResponse(
    response => response.url().endsWith('/me/push-token') && response.request().method() === method,
  );
}

async function grantPermission(page) {
  const registration = waitForTokenRequest(page, 'PUT');
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await registration;
}

/** The preview derives React Native's `AppState` from the document's visibility. */
function returnToForeground(page) {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

/** Reminds the scenario's player, and resolves to the log entry. */
async function sendReminder({ organiser, fixture, attendees }) {
  await organiser.sendRequest('POST', `/attendees/${attendees[0].id}/remind`);
  return (await organiser.sendRequest('GET', `/fixtures/${fixture.id}/reminders`)).reminders[0];
}

test('permission is requested on the Squad screen after joining a first squad', async ({
  server,
  openApp,
}) => {
  const { organiser, squad } = await createScenario(server, { players: [] });
  const { code } = await organiser.sendRequest('GET', `/squads/${squad.id}/invite`);
  const player = await server.createAccount('Dan Hughes');
  const page = await openApp(player, `/join/${code}`, { pushPermission: 'undetermined' });

  await page.getByRole('button', { name: 'Join', exact: true }).click();

  await expect(getPermissionSheet(page)).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/squads/${squad.id}`));
});

test('with permission granted, a reminder is pushed to the device', async ({ server, openApp }) => {
  const scenario = await createScenario(server);
  const page = await openApp(scenario.players[0], '/', { pushPermission: 'undetermined' });
  await grantPermission(page);

  await sendReminder(scenario);

  const { pushToken } = await getDeviceState(page);
  expect(await server.sendRequest('GET', '/dev/pushes')).toContainEqual(
    expect.objectContaining({ token: pushToken, title: 'Are you playing?' }),
  );
});

test("a push's link opens its fixture", async ({ server, openApp }) => {
  const scenario = await createScenario(server);
  const page = await openApp(scenario.players[0], '/', { pushPermission: 'undetermined' });
  await grantPermission(page);
  await sendReminder(scenario);
  const pushes = await server.sendRequest('GET', '/dev/pushes');

  await page.goto(pushes.at(-1).data.url.replace('stumpup://', '/'));

  await expect(page.getByRole('heading', { name: 'Today, 19:00' })).toBeVisible();
});

test('with permission denied, a reminder is emailed', async ({ server, openApp }) => {
  const scenario = await createScenario(server);
  const page = await openApp(scenario.players[0], '/', {
    pushPermission: 'undetermined',
    pushPromptResponse: 'denied',
  });
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await expect(getPermissionSheet(page)).toBeHidden();

  const reminder = await sendReminder(scenario);

  expect(reminder).toMatchObject({ outcome: 'sent', channel: 'email' });
});

test("after permission is turned off in the phone's settings, a reminder is emailed", async ({
  server,
  openApp,
}) => {
  const scenario = await createScenario(server);
  const page = await openApp(scenario.players[0], '/', { pushPermission: 'undetermined' });
  await grantPermission(page);
  await updateDeviceState(page, { pushPermission: 'denied' });
  await Promise.all([waitForTokenRequest(page, 'DELETE'), returnToForeground(page)]);

  const reminder = await sendReminder(scenario);

  expect(reminder).toMatchObject({ outcome: 'sent', channel: 'email' });
});

test('a changed token is registered at the next start', async ({ server, openApp }) => {
  const { players } = await createScenario(server);
  const page = await openApp(players[0], '/', { pushPermission: 'undetermined' });
  await grantPermission(page);
  const pushToken = 'ab'.repeat(32);
  await updateDeviceState(page, { pushToken });

  const [response] = await Promise.all([waitForTokenRequest(page, 'PUT'), page.reload()]);

  expect(response.request().postDataJSON()).toEqual({ platform: 'ios', token: pushToken });
});

test('Not now is remembered after a restart', async ({ server, openApp }) => {
  const { players } = await createScenario(server);
  const page = await openApp(players[0], '/', { pushPermission: 'undetermined' });

  await page.getByRole('button', { name: 'Not now' }).click();
  await page.reload();

  await page.getByRole('button', { name: 'Thursday Fives' }).click();
  await expect(getPermissionSheet(page)).toBeHidden();
});
