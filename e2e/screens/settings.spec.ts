import {
  checkScreen,
  createScenario,
  createSquad,
  DAY_MS,
  expect,
  KICKOFF_TIME,
  pressBackButton,
  SAMPLE_PLAYERS,
  test,
  updateDeviceState,
} from '../support';

test("the organiser's settings and their sheets", async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server, { players: SAMPLE_PLAYERS });
  const page = await openApp(organiser, `/squads/${squad.id}/settings`);
  await expect(page.getByText('12-34-56')).toBeVisible();
  await checkScreen(page, 'settings-organiser');

  await page.getByRole('button', { name: 'Delete squad' }).click();
  await expect(page.getByRole('dialog')).toContainText('Cancel its upcoming fixtures first');
  await checkScreen(page, 'settings-delete-blocked');

  await server.setClock(KICKOFF_TIME + DAY_MS);
  await expect(page.getByRole('dialog')).toContainText("You're still owed £25.00");
  await checkScreen(page, 'settings-delete');
  await pressBackButton(page);

  await page.getByRole('button', { name: 'Hand over squad' }).click();
  await expect(page.getByRole('button', { name: 'Ben Carter' })).toBeVisible();
  await checkScreen(page, 'settings-hand-over');

  await page.getByRole('button', { name: 'Ben Carter' }).click();
  await expect(page.getByRole('dialog')).toContainText('Your payment details will be deleted');
  await checkScreen(page, 'settings-hand-over-confirm');
});

test('long payment details and close lead times', async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server, {
    squad: { reminderLeadHours: [168, 24, 12, 3] },
    paymentDetails: {
      accountName: 'Maximilian Featherstonehaugh-Cholmondley',
      iban: 'MT84MALT011000012345MTLCAST001S',
      paymentLinkUrl: 'https://pay.example/maximilian-featherstonehaugh-cholmondley',
      referenceHint: 'THURSDAY FIVES LS5',
    },
  });
  const page = await openApp(organiser, `/squads/${squad.id}/settings`);
  await expect(page.getByText('MT84 MALT 0110')).toBeVisible();
  await expect(page.getByText('24 h and 12 h are 12 hours apart or less')).toBeVisible();
  await checkScreen(page, 'settings-long');

  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByLabel('Hours before kick-off').fill('200');
  await page.getByRole('button', { name: 'Add reminder' }).click();
  await expect(page.getByRole('alert')).toContainText('from 1 to 168');
  await checkScreen(page, 'settings-add-lead-time');
});

test('the first payment details, from none to waiting to sync', async ({ server, openApp }) => {
  const organiser = await server.createAccount('Alex Doyle');
  const squad = await createSquad(organiser, { reminderLeadHours: [] });
  const page = await openApp(organiser, `/squads/${squad.id}/settings`);
  await expect(page.getByText('No payment details yet')).toBeVisible();
  await checkScreen(page, 'settings-no-details');

  await page.getByRole('button', { name: 'Add payment details' }).click();
  await expect(page.getByLabel('Account name')).toHaveValue('Alex Doyle');
  await checkScreen(page, 'settings-payment-form');

  await page.getByLabel('Sort code').fill('04-00');
  await page.getByRole('button', { name: 'Save payment details' }).click();
  await expect(page.getByText('A sort code has 6 digits.')).toBeVisible();
  await checkScreen(page, 'settings-payment-form-errors');

  await page.getByLabel('Sort code').clear();
  await page.getByLabel('Payment link').fill('monzo.me/alexdoyle');
  await page.getByLabel('Reference hint').fill('FIVES');
  await expect(page.getByText('FIVES DAN H')).toBeVisible();
  await checkScreen(page, 'settings-payment-form-reference');

  await updateDeviceState(page, { isOnline: false });
  await page.getByRole('button', { name: 'Save payment details' }).click();
  await page.getByRole('checkbox', { name: '24 h' }).click();
  await expect(page.getByText('Waiting to sync').filter({ visible: true })).toHaveCount(2);
  await checkScreen(page, 'settings-link-only-offline');
});

test('handing over a squad without players', async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server, { players: [] });
  const page = await openApp(organiser, `/squads/${squad.id}/hand-over`);
  await expect(page.getByText('The new organiser needs to join the squad first.')).toBeVisible();
  await checkScreen(page, 'settings-hand-over-empty');
});

test("a player's settings and the leave sheet", async ({ server, openApp }) => {
  const { players, squad } = await createScenario(server, {
    players: [{ name: 'Dan Hughes', availability: 'in' }],
  });
  await server.setClock(KICKOFF_TIME + DAY_MS);
  const page = await openApp(players[0], `/squads/${squad.id}/settings`);
  await expect(page.getByText('48 h')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await checkScreen(page, 'settings-player');

  await page.getByRole('button', { name: 'Leave squad' }).click();
  await expect(page.getByText('You still owe £5.00')).toBeVisible();
  await checkScreen(page, 'settings-leave');
});
