import {
  checkScreen,
  createScenario,
  DAY_MS,
  expect,
  HOUR_MS,
  KICKOFF_TIME,
  SAMPLE_PLAYERS,
  test,
} from '../support';

test('the Reminder log with sent and suppressed entries', async ({ server, openApp }) => {
  const { organiser, fixture, attendees } = await createScenario(server, {
    players: SAMPLE_PLAYERS,
    fixture: { kickoffAt: KICKOFF_TIME + DAY_MS },
  });
  await organiser.sendRequest('POST', `/attendees/${attendees[6].id}/remind`);
  await server.setClock(KICKOFF_TIME);
  await server.setClock(KICKOFF_TIME + 14 * HOUR_MS);
  await organiser.sendRequest('POST', `/attendees/${attendees[0].id}/remind`);

  const page = await openApp(organiser, `/f/${fixture.id}/reminders`);

  await expect(page.getByRole('group', { name: 'Priya Nair, Suppressed' })).toBeVisible();
  await checkScreen(page, 'reminders-log');
});

test('the Reminder log with undelivered entries, long names and five lead times', async ({
  server,
  openApp,
}) => {
  const { organiser, fixture } = await createScenario(server, {
    players: [{ name: 'Maximiliana Featherstonehaugh-Cholmondel' }, { name: 'Owen Price' }],
    squad: { reminderLeadHours: [168, 120, 48, 24, 3] },
  });
  await organiser.sendRequest('POST', `/fixtures/${fixture.id}/remind`);
  // The dev server's mail sink accepts every email at once, so these outcomes are substituted.
  const log = await organiser.sendRequest('GET', `/fixtures/${fixture.id}/reminders`);
  log.reminders = [
    { ...log.reminders[0], channel: null, outcome: null },
    { ...log.reminders[1], channel: null, outcome: 'failed', failureReason: 'mail_unavailable' },
  ];
  const page = await openApp(organiser);
  await expect(page.getByRole('heading', { name: 'I organise' })).toBeVisible();
  await page.route('**/api/fixtures/*/reminders', route => route.fulfill({ json: log }));

  await page.goto(`/f/${fixture.id}/reminders`);

  await expect(page.getByRole('group', { name: /Sending|Failed/ })).toHaveCount(2);
  await checkScreen(page, 'reminders-undelivered');
});

test('the empty Reminder log without lead times', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, { squad: { reminderLeadHours: [] } });

  const page = await openApp(organiser, `/f/${fixture.id}/reminders`);

  await expect(page.getByRole('heading', { name: 'No reminders yet' })).toBeVisible();
  await checkScreen(page, 'reminders-empty');
});

test('the Reminder log after the last due time', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, {
    players: [{ name: 'Dan Hughes', availability: 'in' }],
  });
  await server.setClock(KICKOFF_TIME + 3 * DAY_MS);

  const page = await openApp(organiser, `/f/${fixture.id}/reminders`);

  await expect(page.getByRole('heading', { name: 'Finished' })).toBeVisible();
  await checkScreen(page, 'reminders-finished');
});

test('the Reminder log of a cancelled fixture', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server);
  await organiser.sendRequest('POST', `/fixtures/${fixture.id}/cancel`);

  const page = await openApp(organiser, `/f/${fixture.id}/reminders`);

  await expect(page.getByRole('heading', { name: 'Stopped' })).toBeVisible();
  await checkScreen(page, 'reminders-cancelled');
});
