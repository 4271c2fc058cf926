import {
  addGuest,
  createFixture,
  createScenario,
  DAY_MS,
  expect,
  getDeviceState,
  getLedgerRow,
  getSheetButton,
  KICKOFF_TIME,
  SAMPLE_PLAYERS,
  selectMenuItem,
  selectRowAction,
  test,
  updateAttendees,
} from '../support';

const PLAYERS = SAMPLE_PLAYERS.slice(0, 2);

test('the organiser sets their own availability in one tap', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server);
  const page = await openApp(organiser, `/f/${fixture.id}`);

  await page.getByRole('button', { name: "I'm in" }).click();

  await expect(getLedgerRow(page, 'Alex Doyle')).toHaveAccessibleName(
    'Alex Doyle (you), In, Unpaid',
  );
});

test('Mark as in reports a full fixture', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, {
    players: [...PLAYERS, { name: 'Owen Price' }],
    fixture: { capacity: 2 },
  });
  const page = await openApp(organiser, `/f/${fixture.id}`);

  await selectRowAction(page, 'Owen Price', 'Mark as in');

  await expect(page.getByRole('status')).toContainText('Fixture full');
  await expect(getLedgerRow(page, 'Owen Price')).toContainText('No reply');
});

test('Undo after Remove restores the row with its availability', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, { players: PLAYERS });
  const page = await openApp(organiser, `/f/${fixture.id}`);
  await selectRowAction(page, 'Dan Hughes', 'Remove');
  await expect(page.getByRole('radio', { name: 'All 2' })).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getLedgerRow(page, 'Dan Hughes')).toHaveAccessibleName('Dan Hughes, In, Unpaid');
});

test('Share passes the line-up to the share sheet', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, {
    players: PLAYERS,
    fixture: { capacity: 10 },
  });
  const page = await openApp(organiser, `/f/${fixture.id}`);

  await page.getByRole('button', { name: 'Share', exact: true }).click();

  const [sharedText] = (await getDeviceState(page)).sharedTexts;
  expect(sharedText).toContain(
    `1. Ben Carter\n2. Dan Hughes\n\n8 places left\nIn or out? ${fixture.url}`,
  );
});

test("a guest's payment request contains the amount, bank details and reference", async ({
  server,
  openApp,
}) => {
  const { organiser, fixture } = await createScenario(server);
  await addGuest(organiser, fixture, 'Tom Ellis');
  const page = await openApp(organiser, `/f/${fixture.id}`);

  await selectRowAction(page, 'Tom Ellis', 'Share payment request');

  const [sharedText] = (await getDeviceState(page)).sharedTexts;
  expect(sharedText).toMatch(/£5\.00.*12-34-56.*01234567.*FIVES GUEST/s);
});

test("Also owes opens the player's balance", async ({ server, openApp }) => {
  const { organiser, squad, fixture } = await createScenario(server, { players: PLAYERS });
  const pastFixture = await createFixture(organiser, squad, {
    kickoffAt: KICKOFF_TIME - 7 * DAY_MS,
    feePence: 1000,
  });
  await updateAttendees(organiser, pastFixture, PLAYERS);
  const page = await openApp(organiser, `/f/${fixture.id}`);

  await selectRowAction(page, 'Dan Hughes', 'Also owes £10.00');

  await expect(page.getByRole('dialog', { name: 'Dan Hughes' })).toContainText('£15.00');
});

test('cancelling a fixture with a payment shows the refund due', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, { players: PLAYERS });
  const page = await openApp(organiser, `/f/${fixture.id}`);

  await selectMenuItem(page, 'Cancel fixture');
  await expect(page.getByText("We'll tell 2 players")).toBeVisible();
  await getSheetButton(page, 'Cancel fixture').click();

  await expect(page.getByRole('heading', { name: 'Refund players directly' })).toBeVisible();
  await expect(getLedgerRow(page, 'Ben Carter')).toHaveAccessibleName(
    'Ben Carter, Paid today, £5.00',
  );
});

test('Mark refunded settles a cancelled fixture', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, { players: PLAYERS });
  await organiser.sendRequest('POST', `/fixtures/${fixture.id}/cancel`);
  const page = await openApp(organiser, `/f/${fixture.id}`);

  await page.getByRole('button', { name: 'Mark refunded, Ben Carter' }).click();

  await expect(page.getByRole('heading', { name: 'No refunds due' })).toBeVisible();
});

test('the menu puts a removed player back', async ({ server, openApp }) => {
  const { organiser, fixture, attendees } = await createScenario(server);
  await organiser.sendRequest('DELETE', `/attendees/${attendees[0].id}`);
  const page = await openApp(organiser, `/f/${fixture.id}`);

  await selectMenuItem(page, 'Put back, Dan Hughes');

  await expect(getLedgerRow(page, 'Dan Hughes')).toHaveAccessibleName('Dan Hughes, No reply');
});
