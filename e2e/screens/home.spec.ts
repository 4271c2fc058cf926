import {
  checkScreen,
  createFixture,
  createScenario,
  createSquad,
  DAY_MS,
  expect,
  joinSquad,
  KICKOFF_TIME,
  SAMPLE_PLAYERS,
  savePaymentDetails,
  test,
  updateAttendees,
  updateDeviceState,
} from '../support';

/** Creates another squad of `organiser`, with `player` on a fixture in three days. */
async function addSquad(organiser, player, { name, sport, feePence, ...attendeeState }) {
  const squad = await createSquad(organiser, { name, sport });
  await savePaymentDetails(organiser, squad);
  await joinSquad(organiser, squad, player);
  const kickoffAt = KICKOFF_TIME + 3 * DAY_MS;
  const fixture = await createFixture(organiser, squad, { kickoffAt, feePence });
  await updateAttendees(organiser, fixture, [{ name: player.user.displayName, ...attendeeState }]);
}

test('Home with squads in both roles', async ({ server, openApp }) => {
  const {
    organiser: alex,
    players: [dan],
  } = await createScenario(server, {
    players: SAMPLE_PLAYERS,
    fixture: { capacity: 10 },
  });
  await addSquad(alex, dan, { name: 'Sunday Hoops', sport: 'Basketball', feePence: 400 });
  await addSquad(dan, alex, { name: 'Headingley 3rd XI', sport: 'Hockey', feePence: 800 });
  await addSquad(dan, alex, {
    name: 'Aire Valley Netball',
    sport: 'Netball',
    feePence: 450,
    availability: 'in',
  });

  const page = await openApp(alex);

  await expect(page.getByRole('button', { name: 'You owe £4.50' })).toBeVisible();
  await checkScreen(page, 'home-squads');
});

test('Home of a player who organises no squad', async ({ server, openApp }) => {
  const { players } = await createScenario(server, { players: SAMPLE_PLAYERS.slice(0, 3) });

  const page = await openApp(players[0]);

  await expect(page.getByText('You owe £5.00')).toBeVisible();
  await checkScreen(page, 'home-player');
});

test('Home with long names and large amounts', async ({ server, openApp }) => {
  const name = 'Wolverhampton Wanderers Walking Football';
  const feePence = 100_000;
  const {
    organiser: alex,
    players: [dan],
  } = await createScenario(server, {
    players: SAMPLE_PLAYERS,
    squad: { name, sport: name },
    fixture: { feePence, venueName: name, capacity: 40 },
  });
  await addSquad(alex, dan, {
    name,
    sport: 'Rugby',
    feePence,
    availability: 'in',
    payment: 'claimed',
  });
  await addSquad(dan, alex, { name, sport: 'Rugby', feePence, availability: 'in' });

  const page = await openApp(alex);

  await expect(page.getByRole('button', { name: 'Review: 1 claim to check' })).toBeVisible();
  await checkScreen(page, 'home-long-names');
});

test('Home with a free fixture', async ({ server, openApp }) => {
  const { organiser } = await createScenario(server, { fixture: { feePence: 0 } });

  const page = await openApp(organiser);

  await expect(page.getByRole('button', { name: /^Next fixture.*Free$/ })).toBeVisible();
  await checkScreen(page, 'home-free-fixture');
});

test('Home without squads', async ({ server, openApp }) => {
  const page = await openApp(await server.createAccount('Alex Doyle'));

  await expect(page.getByRole('heading', { name: 'No squads yet' })).toBeVisible();
  await checkScreen(page, 'home-empty');
});

test('Home offline, with a squad that is waiting to sync', async ({ server, openApp }) => {
  const organiser = await server.createAccount('Alex Doyle');
  await createSquad(organiser);
  const page = await openApp(organiser);
  await page.getByRole('button', { name: 'Create squad' }).click();
  await updateDeviceState(page, { isOnline: false });

  await page.getByRole('textbox', { name: 'Squad name' }).fill('Sunday Hoops');
  await page.getByRole('textbox', { name: 'Default fee' }).fill('4');
  await page.getByRole('button', { name: 'Save squad' }).click();

  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await checkScreen(page, 'home-offline');
});
