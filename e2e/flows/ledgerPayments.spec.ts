import {
  createScenario,
  expect,
  expectTotal,
  getLedgerRow,
  getPaidToggle,
  getSheetButton,
  SAMPLE_PLAYERS,
  selectRowAction,
  test,
} from '../support';

const DAN = { name: 'Dan Hughes', availability: 'in' } as const;

test('acceptance 3: the totals follow two of six players being marked paid', async ({
  server,
  openApp,
}) => {
  const players = SAMPLE_PLAYERS.slice(0, 6).map(({ name, availability }) => ({
    name,
    availability,
  }));
  const { organiser, fixture } = await createScenario(server, { players });
  const page = await openApp(organiser, `/f/${fixture.id}`);

  await getPaidToggle(page, 'Ben Carter').click();
  await selectRowAction(page, 'Chloe Nwosu', 'Mark paid');

  await expectTotal(page, 'Collected £10.00');
  await expectTotal(page, 'Expected £30.00');
  await expectTotal(page, 'Outstanding £20.00');
  await expect
    .poll(() => organiser.sendRequest('GET', `/fixtures/${fixture.id}/ledger`))
    .toMatchObject({
      totals: { collectedPence: 1000, expectedPence: 3000, outstandingPence: 2000 },
    });
});

test('acceptance 4: a claim appears live, and is not collected until marked paid', async ({
  server,
  openApp,
}) => {
  const { organiser, players, fixture } = await createScenario(server);
  const page = await openApp(organiser, `/f/${fixture.id}`);
  const playerPage = await openApp(players[0], `/f/${fixture.id}`);
  await expect(getLedgerRow(page, DAN.name)).toContainText('No reply');

  await playerPage.getByRole('radio', { name: 'In', exact: true }).click();
  await playerPage.getByRole('button', { name: "I've paid" }).click();

  await expect(getLedgerRow(page, DAN.name)).toHaveAccessibleName('Dan Hughes, In, Claimed');
  await expectTotal(page, 'Collected £0.00');

  await getPaidToggle(page, DAN.name).click();

  await expectTotal(page, 'Collected £5.00');
});

test('Undo after Mark paid restores the claim', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, {
    players: [{ ...DAN, payment: 'claimed' }],
  });
  const page = await openApp(organiser, `/f/${fixture.id}`);
  await getPaidToggle(page, DAN.name).check();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getLedgerRow(page, DAN.name)).toContainText('Claimed');
});

test('History records Not received with its actor', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, {
    players: [{ ...DAN, payment: 'claimed' }],
  });
  const page = await openApp(organiser, `/f/${fixture.id}`);

  await selectRowAction(page, DAN.name, 'Not received');
  await selectRowAction(page, DAN.name, 'History');

  await expect(page.getByRole('dialog', { name: 'History' })).toContainText(
    /Marked as not received\s*Alex Doyle · Today, 12:30/,
  );
});

test('waiving a paid row requires a confirmation', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, {
    players: [{ ...DAN, payment: 'paid' }],
  });
  const page = await openApp(organiser, `/f/${fixture.id}`);

  await selectRowAction(page, DAN.name, 'Waive');
  await expect(page.getByText('Dan Hughes has already paid £5.00')).toBeVisible();
  await getSheetButton(page, 'Waive fee').click();

  await expect(getLedgerRow(page, DAN.name)).toContainText('Waived');
});

test('Mark paid settles a row that a fee increase left underpaid', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, {
    players: [{ ...DAN, payment: 'paid' }],
  });
  await organiser.sendRequest('PATCH', `/fixtures/${fixture.id}`, { feePence: 600 });
  const page = await openApp(organiser, `/f/${fixture.id}`);
  await expect(getLedgerRow(page, DAN.name)).toContainText('£1.00 short');

  await getPaidToggle(page, DAN.name).click();

  await expectTotal(page, 'Collected £6.00');
});

test('a row stays under its filter after it is marked paid', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, {
    players: SAMPLE_PLAYERS.slice(0, 3),
  });
  const page = await openApp(organiser, `/f/${fixture.id}`);
  await page.getByRole('radio', { name: 'Unpaid 1' }).click();
  await expect(getLedgerRow(page, 'Ben Carter')).toBeHidden();

  await getPaidToggle(page, DAN.name).click();

  await expect(page.getByRole('radio', { name: 'Unpaid 0' })).toBeChecked();
  await expect(getPaidToggle(page, DAN.name)).toBeChecked();
});
