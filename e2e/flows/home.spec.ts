import {
  createFixture,
  createScenario,
  createSquad,
  DAY_MS,
  expect,
  KICKOFF_TIME,
  test,
  updateAttendees,
} from '../support';

const UNPAID_PLAYER = { name: 'Dan Hughes', availability: 'in' } as const;

test('the amount owed follows a payment without a refresh', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, { players: [UNPAID_PLAYER] });
  const page = await openApp(organiser);
  await expect(page.getByRole('button', { name: '£5.00 owed to you by 1 player' })).toBeVisible();

  await updateAttendees(organiser, fixture, [{ name: 'Dan Hughes', payment: 'paid' }]);

  await expect(page.getByRole('button', { name: '£0.00 Nobody owes you anything' })).toBeVisible();
});

test("a squad's card opens the squad", async ({ server, openApp }) => {
  const { players, squad } = await createScenario(server);
  const page = await openApp(players[0]);

  await page.getByRole('button', { name: 'Thursday Fives' }).click();

  await expect(page).toHaveURL(`/squads/${squad.id}/fixtures`);
});

test('the hero card of a squad without a fixture opens the fixture form', async ({
  server,
  openApp,
}) => {
  const organiser = await server.createAccount('Alex Doyle');
  const squad = await createSquad(organiser);
  const page = await openApp(organiser);

  await page.getByRole('button', { name: 'No fixture coming up' }).click();

  await expect(page).toHaveURL(`/squads/${squad.id}/new-fixture`);
});

test('Reply opens the fixture that the player has not answered', async ({ server, openApp }) => {
  const { players, fixture } = await createScenario(server);
  const page = await openApp(players[0]);

  await page.getByRole('button', { name: 'Reply: Are you playing?' }).click();

  await expect(page).toHaveURL(`/f/${fixture.id}`);
});

test('Pay opens a past fixture that the player has not paid for', async ({ server, openApp }) => {
  const { organiser, players, squad, fixture } = await createScenario(server, {
    players: [UNPAID_PLAYER],
  });
  await createFixture(organiser, squad, { kickoffAt: KICKOFF_TIME + 7 * DAY_MS });
  await server.setClock(KICKOFF_TIME + DAY_MS);
  const page = await openApp(players[0]);

  await page.getByRole('button', { name: 'Pay: £5.00 for Thu 14 Jan' }).click();

  await expect(page).toHaveURL(`/f/${fixture.id}`);
});

test('two taps from Home confirm a claim on the next fixture', async ({ server, openApp }) => {
  const { organiser } = await createScenario(server, {
    players: [{ name: 'Dan Hughes', availability: 'in', payment: 'claimed' }],
  });
  const page = await openApp(organiser);

  await page.getByRole('button', { name: 'Next fixture' }).click();
  await page.getByRole('checkbox', { name: 'Mark Dan Hughes paid' }).click();

  await expect
    .poll(() => organiser.sendRequest('GET', '/squads'))
    .toMatchObject([{ owedPence: 0, claimCount: 0 }]);
});
