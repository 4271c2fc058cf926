import {
  addGuests,
  checkScreen,
  createFixture,
  createScenario,
  DAY_MS,
  expect,
  getGuestUrl,
  KICKOFF_TIME,
  openAddGuestSheet,
  submitGuestClaim,
  test,
} from '../support';

test('the Guest QR in each fixture state', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server);
  const page = await openApp(organiser, `/f/${fixture.id}/guest-qr`);

  async function checkState(state: string, expectedHeading: string) {
    await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
    await checkScreen(page, `guests-qr-${state}`);
  }

  await checkState('scheduled', 'Scan to pay £5.00');
  await organiser.sendRequest('PATCH', `/fixtures/${fixture.id}`, { feePence: 0 });
  await checkState('free', 'Scan for details');
  await organiser.sendRequest('PATCH', `/squads/${fixture.squadId}`, {
    name: 'West Yorkshire Wednesday Wanderers Mixed',
  });
  await organiser.sendRequest('PATCH', `/fixtures/${fixture.id}`, { feePence: 100_000 });
  await checkState('long-values', 'Scan to pay £1,000.00');
  await server.setClock(KICKOFF_TIME + DAY_MS);
  await page.reload();
  await checkState('past', 'This fixture has finished');
  await organiser.sendRequest('POST', `/fixtures/${fixture.id}/cancel`);
  await checkState('cancelled', 'Fixture cancelled');
});

test('the guest page in each state', async ({ server, page }) => {
  const { organiser, fixture } = await createScenario(server, { fixture: { capacity: 2 } });
  const guestUrl = await getGuestUrl(organiser, fixture);

  async function checkState(state: string, expectedHeading: string, url = guestUrl) {
    await page.goto(url);
    await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
    await checkScreen(page, `guests-page-${state}`);
  }

  await checkState('open', 'Pay Alex directly');
  await submitGuestClaim(page, 'Tom');
  await checkState('confirmation', 'Thanks, Tom', page.url());
  await addGuests(organiser, fixture, ['Raj']);
  await checkState('full', 'Fixture full');
  await organiser.sendRequest('PATCH', `/fixtures/${fixture.id}`, { feePence: 0 });
  await checkState('free', 'Free to play');
  await server.setClock(KICKOFF_TIME + DAY_MS);
  await checkState('past', 'This fixture has finished');
  await organiser.sendRequest('POST', `/fixtures/${fixture.id}/cancel`);
  await checkState('cancelled', 'Fixture cancelled');
  await checkState('unknown-link', "This link doesn't work", guestUrl.slice(0, -1));
});

test('the Add guest sheet with recent guests', async ({ server, openApp }) => {
  const { organiser, squad, fixture } = await createScenario(server);
  await addGuests(organiser, fixture, [
    'Tom Baker',
    "Dan's brother",
    'Raj',
    'Maximiliana Featherstonehaugh-Montgomery',
  ]);
  const nextFixture = await createFixture(organiser, squad, { kickoffAt: KICKOFF_TIME + DAY_MS });
  const page = await openApp(organiser, `/f/${nextFixture.id}`);

  const sheet = await openAddGuestSheet(page);

  await expect(sheet.getByRole('button', { name: 'Raj' })).toBeVisible();
  await checkScreen(page, 'guests-add');
});

test('the Add guest sheet with a duplicate name on a full fixture', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, { fixture: { capacity: 2 } });
  await addGuests(organiser, fixture, ['Tom', 'Raj']);
  const page = await openApp(organiser, `/f/${fixture.id}`);
  const sheet = await openAddGuestSheet(page);

  await sheet.getByLabel("Guest's name").fill('tom');
  await sheet.getByRole('button', { name: 'Add guest' }).click();

  await expect(sheet.getByRole('alert')).toContainText('You already have a guest with that name');
  await checkScreen(page, 'guests-add-error');
});
