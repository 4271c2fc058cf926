import { randomUUID } from 'node:crypto';

import {
  addPastFixture,
  addRefundDue,
  checkScreen,
  createScenario,
  createSquad,
  DAY_MS,
  expect,
  joinSquad,
  KICKOFF_TIME,
  SAMPLE_PLAYERS,
  savePaymentDetails,
  type Server,
  test,
} from '../support';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondel';

async function createSeason(server: Server) {
  const scenario = await createScenario(server, {
    players: SAMPLE_PLAYERS,
    fixture: { capacity: 10, venueName: 'Kirkstall Sports Hub', notes: 'Bring a dark top.' },
  });
  await addPastFixture(scenario, 1, [...SAMPLE_PLAYERS.slice(0, 2), SAMPLE_PLAYERS[5]]);
  await addRefundDue(scenario, 'Sam Okafor');
  await addPastFixture(scenario, 4, SAMPLE_PLAYERS.slice(0, 2));
  return scenario;
}

test("the organiser's Fixtures tab", async ({ server, openApp }) => {
  const { organiser, squad } = await createSeason(server);
  const page = await openApp(organiser, `/squads/${squad.id}/fixtures`);
  await expect(page.getByText('Total collected')).toBeVisible();
  await checkScreen(page, 'squad-fixtures');

  await page.getByRole('button', { name: 'Same again next week' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await checkScreen(page, 'squad-same-again');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Create fixture' }).click();
  await expect(page.getByText('Waiting to sync').filter({ visible: true })).toBeVisible();
  await checkScreen(page, 'squad-offline');
});

test("a player's Fixtures tab", async ({ server, openApp }) => {
  const { players, squad } = await createSeason(server);
  const page = await openApp(players[0], `/squads/${squad.id}/fixtures`);
  await expect(page.getByRole('heading', { name: 'Past' })).toBeVisible();
  await checkScreen(page, 'squad-player');
});

test('a new squad', async ({ server, openApp }) => {
  const organiser = await server.createAccount('Alex Doyle');
  const player = await server.createAccount('Dan Hughes');
  const squad = await createSquad(organiser);
  await savePaymentDetails(organiser, squad);
  const page = await openApp(organiser, `/squads/${squad.id}/fixtures`);
  await expect(page.getByText('1 of 3 steps done')).toBeVisible();
  await checkScreen(page, 'squad-checklist');

  await page.goto(`/squads/${squad.id}/balances`);
  await expect(page.getByRole('heading', { name: 'No players yet' })).toBeVisible();
  await checkScreen(page, 'balances-empty');

  await joinSquad(organiser, squad, player);
  const playerPage = await openApp(player, `/squads/${squad.id}/fixtures`);
  await expect(playerPage.getByRole('heading', { name: 'No fixtures yet' })).toBeVisible();
  await checkScreen(playerPage, 'squad-player-empty');
});

test('a squad that is paid up, with nothing upcoming', async ({ server, openApp }) => {
  const players = SAMPLE_PLAYERS.filter(({ payment }) => payment === 'paid');
  const { organiser, squad } = await createScenario(server, { players });
  await server.setClock(KICKOFF_TIME + 2 * DAY_MS);
  const page = await openApp(organiser, `/squads/${squad.id}/fixtures`);
  await expect(page.getByText('Total collected')).toBeVisible();
  await checkScreen(page, 'squad-paid-up');

  await page.getByRole('button', { name: "Everyone's paid up" }).click();
  await expect(page.getByRole('heading', { name: 'Paid up' })).toBeVisible();
  await checkScreen(page, 'balances-paid-up');
});

test('Who owes', async ({ server, openApp }) => {
  const { organiser, squad, fixture } = await createSeason(server);
  const guest = { id: randomUUID(), name: 'Tom' };
  await organiser.sendRequest('POST', `/fixtures/${fixture.id}/guests`, guest);
  const page = await openApp(organiser, `/squads/${squad.id}/balances`);
  await expect(page.getByRole('button', { name: 'Dan Hughes' })).toBeVisible();
  await checkScreen(page, 'balances-list');

  await page.getByRole('button', { name: 'Dan Hughes' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await checkScreen(page, 'balances-player');

  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: '17 Dec' }).click();
  await expect(page.getByText('Waiting to sync').filter({ visible: true })).toBeVisible();
  await checkScreen(page, 'balances-player-offline');
});

test('the sheet of a player with a refund due', async ({ server, openApp }) => {
  const scenario = await createScenario(server);
  await addRefundDue(scenario, 'Dan Hughes');
  const { organiser, players, squad } = scenario;
  const page = await openApp(
    organiser,
    `/squads/${squad.id}/balances?playerId=${players[0].user.id}`,
  );
  await expect(page.getByText('Nothing owed')).toBeVisible();
  await checkScreen(page, 'balances-player-refund');
});

test('long names and large amounts', async ({ server, openApp }) => {
  const players = [
    { name: LONG_NAME, availability: 'in' as const, payment: 'claimed' as const },
    SAMPLE_PLAYERS[1],
  ];
  const fixture = {
    feePence: 100_000,
    capacity: 40,
    venueName: `${LONG_NAME} Memorial Playing Fields`,
  };
  const scenario = await createScenario(server, { players, fixture, squad: { name: LONG_NAME } });
  for (let weekCount = 1; weekCount < 10; weekCount += 1) {
    await addPastFixture(scenario, weekCount, players, fixture);
  }
  const page = await openApp(scenario.organiser, `/squads/${scenario.squad.id}/fixtures`);
  await expect(page.getByText('Total collected')).toBeVisible();
  await checkScreen(page, 'squad-long');

  await page.getByRole('button', { name: 'See who owes' }).click();
  await expect(page.getByRole('button', { name: LONG_NAME })).toBeVisible();
  await checkScreen(page, 'balances-long');

  await page.getByRole('button', { name: LONG_NAME }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await checkScreen(page, 'balances-player-long');
});
