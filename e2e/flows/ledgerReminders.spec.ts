import {
  createScenario,
  DAY_MS,
  expect,
  getLedgerRow,
  getSheetButton,
  HOUR_MS,
  KICKOFF_TIME,
  selectRowAction,
  type Server,
  START_TIME,
  test,
  updateDeviceState,
} from '../support';

const DAN = { name: 'Dan Hughes', availability: 'in' } as const;

/** The kick-off is a week away, so no scheduled reminder falls due during a test. */
function createReminderScenario(server: Server) {
  return createScenario(server, {
    players: [DAN, { name: 'Owen Price' }],
    fixture: { kickoffAt: KICKOFF_TIME + 7 * DAY_MS },
  });
}

test('acceptance 5: the guard disables Remind now and suppresses a direct call', async ({
  server,
  openApp,
}) => {
  const { organiser, fixture, attendees } = await createReminderScenario(server);
  const remindPath = `/attendees/${attendees[0].id}/remind`;
  await organiser.sendRequest('POST', remindPath);
  await server.setClock(START_TIME + 3 * HOUR_MS);
  const page = await openApp(organiser, `/f/${fixture.id}`);

  await getLedgerRow(page, DAN.name).click();

  await expect(getSheetButton(page, 'Remind now')).toBeDisabled();
  await expect(getSheetButton(page, 'Remind now')).toContainText(
    'Reminded 3 h ago. Available tomorrow at 00:30.',
  );
  expect(await organiser.sendRequest('POST', remindPath)).toMatchObject({ outcome: 'suppressed' });
});

test('Remind now enables itself when the guard expires', async ({ server, openApp }) => {
  const { organiser, fixture } = await createReminderScenario(server);
  const page = await openApp(organiser, `/f/${fixture.id}`);
  await selectRowAction(page, DAN.name, 'Remind now');
  await expect(page.getByRole('status')).toContainText('Reminder sent to Dan Hughes');
  await server.setClock(START_TIME + 12 * HOUR_MS - 1);
  await expect(getSheetButton(page, 'Reminded 11 h ago')).toBeDisabled();

  await server.setClock(START_TIME + 12 * HOUR_MS);

  await expect(getSheetButton(page, 'Remind now')).toBeEnabled();
});

test('a reminder queued offline is sent on reconnect', async ({ server, openApp }) => {
  const { organiser, fixture } = await createReminderScenario(server);
  const page = await openApp(organiser, `/f/${fixture.id}`);
  await getLedgerRow(page, DAN.name).click();
  await updateDeviceState(page, { isOnline: false });
  await getSheetButton(page, 'Remind now').click();
  await expect(page.getByRole('status')).toContainText('Reminder queued');

  await updateDeviceState(page, { isOnline: true });

  await expect
    .poll(() => organiser.sendRequest('GET', `/fixtures/${fixture.id}/reminders`))
    .toMatchObject({ reminders: [{ name: DAN.name, outcome: 'sent' }] });
});

test('Remind all eligible skips a guarded attendee', async ({ server, openApp }) => {
  const { organiser, fixture, attendees } = await createReminderScenario(server);
  await organiser.sendRequest('POST', `/attendees/${attendees[0].id}/remind`);
  const page = await openApp(organiser, `/f/${fixture.id}`);

  await page.getByRole('button', { name: 'Remind all eligible (1)' }).click();

  await expect(page.getByRole('status')).toContainText(
    'Reminding 1 player. 1 was reminded in the last 12 hours.',
  );
});
