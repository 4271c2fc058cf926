import {
  checkScreen,
  createFixture,
  createScenario,
  createSquad,
  DAY_MS,
  expect,
  KICKOFF_TIME,
  SAMPLE_PLAYERS,
  test,
  updateDeviceState,
} from '../support';

test('new fixture with defaults, and its pickers', async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server, { fixture: { capacity: 10 } });
  await createFixture(organiser, squad, {
    venueName: 'Abbey Road 3G',
    kickoffAt: KICKOFF_TIME - 7 * DAY_MS,
  });
  const page = await openApp(organiser, `/squads/${squad.id}/new-fixture`);
  await expect(page.getByRole('radio', { name: 'Abbey Road 3G' })).toBeVisible();
  await checkScreen(page, 'fixtureForm-new');

  await page.getByRole('button', { name: 'Kick-off, 19:00' }).click();
  await expect(page.getByRole('dialog', { name: 'Kick-off' })).toBeVisible();
  await checkScreen(page, 'fixtureForm-time');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Date, Thu 21 Jan' }).click();
  await expect(page.getByRole('heading', { name: 'January 2027' })).toBeVisible();
  await checkScreen(page, 'fixtureForm-date');

  await page.getByRole('radio', { name: 'Wednesday 30 December' }).click();
  await page.getByText('so do guests').scrollIntoViewIfNeeded();
  await expect(page.getByText('January 2027')).toBeHidden();
  await checkScreen(page, 'fixtureForm-past');
});

test('first fixture of a squad without payment details', async ({ server, openApp }) => {
  const organiser = await server.createAccount('Alex Doyle');
  const squad = await createSquad(organiser);
  const page = await openApp(organiser, `/squads/${squad.id}/new-fixture`);
  const saveButton = page.getByRole('button', { name: 'Save fixture' });
  await expect(saveButton).toBeVisible();
  await checkScreen(page, 'fixtureForm-empty');

  await saveButton.click();
  await expect(page.getByText("Enter the venue's name.")).toBeVisible();
  await checkScreen(page, 'fixtureForm-errors');

  await page.getByRole('textbox', { name: 'Venue' }).fill('Abbey Road 3G');
  await page.getByRole('textbox', { name: 'Address' }).fill('1 Abbey Road, Leeds');
  await saveButton.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await checkScreen(page, 'fixtureForm-payment-details');
});

test('map pin sheet', async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server);
  const page = await openApp(organiser, `/squads/${squad.id}/new-fixture`);
  const pinInput = page.getByRole('textbox', { name: 'Maps link or coordinates' });
  await page.getByRole('button', { name: 'Change pin' }).click();
  await expect(pinInput).toHaveValue('53.8155, -1.6017');
  await checkScreen(page, 'fixtureForm-pin');

  await pinInput.fill('https://maps.app.goo.gl/Xy12AbC');
  await expect(page.getByRole('alert')).toContainText('A short link holds no coordinates');
  await checkScreen(page, 'fixtureForm-pin-short-link');

  await pinInput.fill('https://www.google.com/maps/@53.8155,-1.6017,17z');
  await expect(page.getByText("That link doesn't mark a place")).toBeVisible();
  await checkScreen(page, 'fixtureForm-pin-approximate');
});

test('edit of a fixture with payments', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, { players: SAMPLE_PLAYERS });
  const page = await openApp(organiser, `/f/${fixture.id}/edit`);
  await page.getByRole('textbox', { name: 'Address' }).fill('1 Abbey Road, Leeds');
  await expect(page.getByText('Keep this pin?')).toBeVisible();
  await checkScreen(page, 'fixtureForm-edit-address');

  await page.getByRole('textbox', { name: 'Fee per player' }).fill('6');
  await expect(page.getByText('4 players who have paid will owe £4.00 more')).toBeVisible();
  await page.getByText('so do guests').scrollIntoViewIfNeeded();
  await checkScreen(page, 'fixtureForm-edit-fee');

  await page.getByRole('textbox', { name: 'Fee per player' }).fill('1000.01');
  await page.getByRole('textbox', { name: 'Capacity' }).fill('8');
  await page.getByRole('button', { name: 'Save and tell 10 players' }).click();
  await expect(page.getByText('9 players are already in.')).toBeVisible();
  await checkScreen(page, 'fixtureForm-edit-errors');
});

test('long values, offline and without a map', async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server, {
    squad: { defaultFeePence: 100_000 },
    fixture: {
      venueName: 'The Wolverhampton and Bilston Community Leisure Village, Outdoor Floodlit Pitch',
      lat: -33.891512,
      lng: -151.224812,
      durationMin: 720,
      capacity: 40,
    },
  });
  const page = await openApp(organiser, `/squads/${squad.id}/new-fixture`, { hasMap: false });
  await expect(page.getByRole('button', { name: 'Change pin' })).toBeVisible();
  await updateDeviceState(page, { isOnline: false });
  await checkScreen(page, 'fixtureForm-long');

  await page.getByRole('button', { name: 'Change pin' }).click();
  await expect(page.getByRole('dialog', { name: 'Map pin' })).toBeVisible();
  await checkScreen(page, 'fixtureForm-pin-no-map');
});
