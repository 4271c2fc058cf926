import {
  createScenario,
  expect,
  expectTotal,
  getLedgerRow,
  getPaidToggle,
  selectRowAction,
  signInWithEmail,
  test,
  updateDeviceState,
} from '../support';

const DAN_IS_IN = { name: 'Dan Hughes', availability: 'in' };

async function openLedgerAndDisconnect(openApp, { organiser, fixture }) {
  const page = await openApp(organiser, `/f/${fixture.id}`);
  // Cache writes are throttled, and only the ledger's response has this field.
  await page.waitForFunction(() => localStorage.getItem('database')?.includes('guestUrl'));
  await updateDeviceState(page, { isOnline: false });
  return page;
}

test('an offline cold start shows the last data under the banner', async ({ server, openApp }) => {
  const scenario = await createScenario(server, { players: [DAN_IS_IN] });
  const page = await openLedgerAndDisconnect(openApp, scenario);

  await page.reload();

  await expectTotal(page, 'Expected £5.00');
  await expect(page.getByText('Offline – changes will sync').last()).toBeVisible();
});

test('a pending change survives a restart', async ({ server, openApp }) => {
  const scenario = await createScenario(server, { players: [DAN_IS_IN] });
  const page = await openLedgerAndDisconnect(openApp, scenario);
  await getPaidToggle(page, 'Dan Hughes').click();

  await page.reload();

  await expect(getLedgerRow(page, 'Dan Hughes')).toHaveAccessibleName(/Waiting to sync, Paid/);
});

test('20 queued actions take effect once each and in order although responses are lost', async ({
  server,
  openApp,
}) => {
  const scenario = await createScenario(server, { players: [DAN_IS_IN] });
  const page = await openLedgerAndDisconnect(openApp, scenario);
  const expectedPayments = Array.from({ length: 20 }, (_, index) =>
    index % 2 ? 'unpaid' : 'paid',
  );
  for (const payment of expectedPayments) {
    await getPaidToggle(page, 'Dan Hughes').setChecked(payment === 'paid');
  }
  let requestCount = 0;
  await page.route('**/payment', async route => {
    const response = await route.fetch();
    requestCount += 1;
    await (requestCount % 3 === 0 ? route.abort() : route.fulfill({ response }));
  });

  await updateDeviceState(page, { isOnline: true });

  await expect(page.getByText('Waiting to sync')).toBeHidden({ timeout: 40_000 });
  const historyPath = `/attendees/${scenario.attendees[0].id}/history`;
  const events = await scenario.organiser.sendRequest('GET', historyPath);
  expect(events.map(event => event.payment).reverse()).toEqual(expectedPayments);
});

test('"Fixture full" is reported while later actions continue', async ({ server, openApp }) => {
  const scenario = await createScenario(server, {
    players: [DAN_IS_IN, { name: 'Ben Carter' }, { name: 'Owen Price' }],
    fixture: { capacity: 2 },
  });
  const { organiser, players, fixture } = scenario;
  const page = await openLedgerAndDisconnect(openApp, scenario);
  await selectRowAction(page, 'Ben Carter', 'Mark as in');
  await getPaidToggle(page, 'Dan Hughes').click();
  await players[2].sendRequest('PUT', `/fixtures/${fixture.id}/availability`, {
    availability: 'in',
  });

  await updateDeviceState(page, { isOnline: true });

  await expect(page.getByRole('dialog')).toContainText(/Ben Carter's availability\s*Fixture full/);
  await expect
    .poll(() => organiser.sendRequest('GET', `/fixtures/${fixture.id}/ledger`))
    .toMatchObject({ totals: { collectedPence: 500 } });
});

test('the queue resumes after an expired session signs in again', async ({ server, openApp }) => {
  const scenario = await createScenario(server, { players: [DAN_IS_IN] });
  const { organiser, players, fixture } = scenario;
  const page = await openLedgerAndDisconnect(openApp, scenario);
  await getPaidToggle(page, 'Dan Hughes').click();
  await organiser.sendRequest('DELETE', '/auth/session');
  await updateDeviceState(page, { isOnline: true });

  await signInWithEmail(page, server, organiser.user.email);

  await expect
    .poll(() => players[0].sendRequest('GET', `/fixtures/${fixture.id}`))
    .toMatchObject({ ownAttendee: { payment: 'paid' } });
});
