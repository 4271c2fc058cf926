import {
  addGuest,
  checkScreen,
  createFixture,
  createScenario,
  DAY_MS,
  expect,
  expectTotal,
  getLedgerRow,
  getPaidToggle,
  getSheetButton,
  HOUR_MS,
  KICKOFF_TIME,
  pressBackButton,
  SAMPLE_PLAYERS,
  selectRowAction,
  type Server,
  START_TIME,
  test,
  updateAttendees,
  updateDeviceState,
} from '../support';

/** Creates the sample ledger, in which Dan Hughes was reminded 3 hours ago. */
async function createSampleLedger(server: Server) {
  await server.setClock(START_TIME - 3 * HOUR_MS);
  const scenario = await createScenario(server, {
    players: SAMPLE_PLAYERS,
    fixture: { capacity: 10, notes: 'Bring a dark and a light top. No metal studs.' },
  });
  const { organiser, fixture, attendees } = scenario;
  await updateAttendees(organiser, fixture, [{ name: 'Alex Doyle', availability: 'out' }]);
  await organiser.sendRequest('POST', `/attendees/${attendees[0].id}/remind`);
  await server.setClock(START_TIME);
  return scenario;
}

test('ledger, its venue card and its offline state', async ({ server, openApp }) => {
  const { organiser, fixture } = await createSampleLedger(server);
  const page = await openApp(organiser, `/f/${fixture.id}`);
  await expect(getLedgerRow(page, 'Dan Hughes')).toContainText('In · Reminded 3 h ago');
  await checkScreen(page, 'ledger-normal');

  await updateDeviceState(page, { isOnline: false });
  await getPaidToggle(page, 'Chloe Nwosu').click();
  await expect(getLedgerRow(page, 'Chloe Nwosu')).toContainText('Waiting to sync');
  await checkScreen(page, 'ledger-offline');

  await page.mouse.wheel(0, 2000);
  await expect(page.getByText('No metal studs.')).toBeInViewport();
  await checkScreen(page, 'ledger-venue');
});

test('row sheets', async ({ server, openApp }) => {
  const { organiser, squad, fixture } = await createSampleLedger(server);
  for (const dayCount of [7, 14]) {
    const pastFixture = await createFixture(organiser, squad, {
      kickoffAt: KICKOFF_TIME - dayCount * DAY_MS,
    });
    await updateAttendees(organiser, pastFixture, [{ name: 'Dan Hughes', availability: 'in' }]);
  }
  const page = await openApp(organiser, `/f/${fixture.id}`);
  await getLedgerRow(page, 'Dan Hughes').click();
  await expect(getSheetButton(page, 'Also owes £10.00, 2 fixtures')).toBeInViewport();
  await checkScreen(page, 'ledger-sheet-guarded');

  await getSheetButton(page, 'History').click();
  await expect(page.getByText('No payment changes yet')).toBeInViewport();
  await checkScreen(page, 'ledger-history-empty');

  await getSheetButton(page, 'Back').click();
  await getSheetButton(page, 'Close').click();
  await getLedgerRow(page, 'Owen Price').click();
  await expect(getSheetButton(page, 'Remind now')).toBeInViewport();
  await checkScreen(page, 'ledger-sheet-pending');
});

test('sheets of a paid row', async ({ server, openApp }) => {
  const { organiser, players, fixture } = await createScenario(server);
  await players[0].sendRequest('POST', `/fixtures/${fixture.id}/claim`);
  await updateAttendees(organiser, fixture, [
    { name: 'Dan Hughes', availability: 'in', payment: 'paid' },
  ]);
  const page = await openApp(organiser, `/f/${fixture.id}`);
  await selectRowAction(page, 'Dan Hughes', 'History');
  await expect(page.getByText("Said they'd paid")).toBeInViewport();
  await checkScreen(page, 'ledger-history');

  await pressBackButton(page);
  await getSheetButton(page, 'Waive').click();
  await expect(getSheetButton(page, 'Waive fee')).toBeInViewport();
  await checkScreen(page, 'ledger-waive');
});

test('menu, cancellation and the cancelled ledger', async ({ server, openApp }) => {
  const { organiser, fixture, attendees } = await createScenario(server, {
    players: [{ name: 'Owen Price' }, ...SAMPLE_PLAYERS.slice(0, 3)],
  });
  await addGuest(organiser, fixture, 'Tom Ellis');
  await organiser.sendRequest('DELETE', `/attendees/${attendees[0].id}`);
  const page = await openApp(organiser, `/f/${fixture.id}`);
  await page.getByRole('button', { name: 'Fixture options' }).click();
  await expect(getSheetButton(page, 'Put back')).toBeInViewport();
  await checkScreen(page, 'ledger-menu');

  await getSheetButton(page, 'Cancel fixture').click();
  await expect(getSheetButton(page, 'Keep fixture')).toBeInViewport();
  await checkScreen(page, 'ledger-cancel');

  await getSheetButton(page, 'Cancel fixture').click();
  await expect(page.getByText('Keep fixture')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Check against your bank' })).toBeVisible();
  await checkScreen(page, 'ledger-cancelled');
});

test('underpaid row and refund due', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, {
    players: [
      ...SAMPLE_PLAYERS.slice(0, 2),
      { name: 'Aisha Khan', availability: 'out', payment: 'paid' },
    ],
  });
  await updateAttendees(organiser, fixture, [{ name: 'Alex Doyle', availability: 'out' }]);
  await organiser.sendRequest('PATCH', `/fixtures/${fixture.id}`, { feePence: 600 });
  const page = await openApp(organiser, `/f/${fixture.id}`);

  await expect(page.getByText('Players owe £7.00 · £5.00 to refund')).toBeVisible();
  await checkScreen(page, 'ledger-refund-due');
});

test('free fixture', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, {
    players: [{ name: 'Dan Hughes', availability: 'in' }, { name: 'Owen Price' }],
    fixture: { feePence: 0 },
  });
  const page = await openApp(organiser, `/f/${fixture.id}`);

  await expect(page.getByText('nothing to collect')).toBeVisible();
  await checkScreen(page, 'ledger-free');
});

test('settled past fixture', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, {
    players: SAMPLE_PLAYERS.filter(({ payment }) => payment === 'paid'),
    fixture: { kickoffAt: KICKOFF_TIME - 7 * DAY_MS },
  });
  const page = await openApp(organiser, `/f/${fixture.id}`);

  await expect(page.getByText('Everyone has paid')).toBeVisible();
  await checkScreen(page, 'ledger-past');
});

test('fixture without players', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, { players: [] });
  const page = await openApp(organiser, `/f/${fixture.id}`);

  await expect(page.getByRole('button', { name: 'Invite players' })).toBeVisible();
  await checkScreen(page, 'ledger-empty');
});

test('40 players with long names and £40,000.00 totals', async ({ server, openApp }) => {
  const payments = ['paid', 'claimed', 'unpaid'] as const;
  const players = Array.from({ length: 40 }, (_, index) => ({
    name: `Maximiliana Featherstonehaugh-Beaufort${index + 10}`,
    availability: 'in' as const,
    payment: payments[index % payments.length],
  }));
  const { organiser, fixture } = await createScenario(server, {
    players,
    squad: { name: 'Kirkstall and Headingley Old Veterans XV' },
    fixture: {
      feePence: 100_000,
      capacity: 40,
      venueName: 'Leeds Beckett University Headingley Campus, Carnegie Sports Arena, Rugby Pitch 4',
    },
  });
  const page = await openApp(organiser, `/f/${fixture.id}`);
  await expectTotal(page, 'Expected £40,000.00');
  await checkScreen(page, 'ledger-long');

  await getLedgerRow(page, players[7].name).scrollIntoViewIfNeeded();
  await checkScreen(page, 'ledger-long-rows');

  await getLedgerRow(page, players[7].name).click();
  await expect(getSheetButton(page, 'Not received')).toBeInViewport();
  await checkScreen(page, 'ledger-long-sheet');
});
