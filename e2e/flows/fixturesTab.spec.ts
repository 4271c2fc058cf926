import {
  addPastFixture,
  createDebtScenario,
  createScenario,
  createSquad,
  DAY_MS,
  expect,
  joinSquad,
  KICKOFF_TIME,
  savePaymentDetails,
  test,
} from '../support';

test("a player's claim appears on the Fixtures tab without a refresh", async ({
  server,
  openApp,
}) => {
  const { organiser, players, squad, fixture } = await createDebtScenario(server);
  const page = await openApp(organiser, `/squads/${squad.id}/fixtures`);
  await expect(page.getByText('£0.00 of £5.00 collected')).toBeVisible();

  await players[0].sendRequest('POST', `/fixtures/${fixture.id}/claim`);

  await expect(page.getByText('1 claim to check').filter({ visible: true })).toBeVisible();
});

test("a player sees their own balance and none of the organiser's controls", async ({
  server,
  openApp,
}) => {
  const { players, squad } = await createScenario(server, {
    players: [
      { name: 'Dan Hughes', availability: 'in' },
      { name: 'Priya Nair', availability: 'in' },
    ],
  });

  const page = await openApp(players[0], `/squads/${squad.id}/fixtures`);

  await expect(page.getByRole('group', { name: 'You owe £5.00' })).toBeVisible();
  await expect(page.getByText('£5.00 to pay')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /who owes|New fixture|Same again|Invite/ }),
  ).toHaveCount(0);
});

test('scrolling to the end of Past loads older fixtures', async ({ server, openApp }) => {
  const scenario = await createScenario(server);
  for (let weekCount = 1; weekCount <= 21; weekCount += 1) {
    await addPastFixture(scenario, weekCount);
  }
  const page = await openApp(scenario.organiser, `/squads/${scenario.squad.id}/fixtures`);
  await page.getByRole('heading', { name: 'Past' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(await page.getByRole('button', { name: '20 Aug' }).isVisible()).toBe(true);
  }).toPass();
});

test("a new squad's checklist counts the steps that are done", async ({ server, openApp }) => {
  const organiser = await server.createAccount('Alex Doyle');
  const squad = await createSquad(organiser);
  const page = await openApp(organiser, `/squads/${squad.id}/fixtures`);
  await expect(page.getByText('0 of 3 steps done')).toBeVisible();

  await savePaymentDetails(organiser, squad);
  await joinSquad(organiser, squad, await server.createAccount('Dan Hughes'));

  await expect(page.getByText('2 of 3 steps done')).toBeVisible();
});

test("the checklist's invite step opens the invite sheet", async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server, { players: [] });
  const page = await openApp(organiser, `/squads/${squad.id}/fixtures`);

  await page.getByRole('button', { name: 'Invite your players' }).click();

  await expect(page.getByRole('button', { name: 'Share invite link' })).toBeVisible();
});

test('Same again next week keeps 19:00 across the clock change', async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server, {
    fixture: { kickoffAt: Date.parse('2027-03-25T19:00Z') },
  });
  const page = await openApp(organiser, `/squads/${squad.id}/fixtures`);

  await page.getByRole('button', { name: 'Same again next week, Thu 1 Apr' }).click();
  await page.getByRole('button', { name: 'Create fixture' }).click();

  await expect(page.getByRole('button', { name: /^Thursday, 19:00.*1 Apr/ })).toBeVisible();
});

test('Same again next week lands in the future when only past fixtures remain', async ({
  server,
  openApp,
}) => {
  const { organiser, squad } = await createScenario(server);
  await server.setClock(KICKOFF_TIME + 16 * DAY_MS);
  const page = await openApp(organiser, `/squads/${squad.id}/fixtures`);

  await page.getByRole('button', { name: 'Same again next week' }).click();
  await page.getByRole('button', { name: 'Create fixture' }).click();

  await expect(page.getByRole('button', { name: /^Thursday, 19:00.*4 Feb/ })).toBeVisible();
});

test('a fixture repeated offline waits to sync, and opens after reconnecting', async ({
  server,
  openApp,
}) => {
  const { organiser, squad } = await createScenario(server);
  const page = await openApp(organiser, `/squads/${squad.id}/fixtures`);
  const fixtureButton = page.getByRole('button', { name: /^Thursday, 19:00.*21 Jan/ });
  await page.getByRole('button', { name: 'Same again next week' }).click();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Create fixture' }).click();
  await expect(page.getByText('Waiting to sync').filter({ visible: true })).toBeVisible();
  await expect(fixtureButton).toHaveCount(0);

  await page.context().setOffline(false);

  await expect(fixtureButton).toBeVisible();
  await expect(page.getByText('Waiting to sync')).toHaveCount(0);
});
