import { createScenario, DAY_MS, expect, HOUR_MS, KICKOFF_TIME, test } from '../support';

test('acceptance 6: only the scheduled reminders outside the 12-hour guard are sent', async ({
  server,
  openApp,
}) => {
  const kickoffAt = KICKOFF_TIME + 3 * DAY_MS;
  const { organiser, fixture, attendees } = await createScenario(server, {
    players: [{ name: 'Dan Hughes', availability: 'in' }],
    fixture: { kickoffAt },
  });

  await server.setClock(kickoffAt - 48 * HOUR_MS);
  await server.setClock(kickoffAt - 30 * HOUR_MS);
  await organiser.sendRequest('POST', `/attendees/${attendees[0].id}/remind`);
  await server.setClock(kickoffAt - 24 * HOUR_MS);
  await server.setClock(kickoffAt - 3 * HOUR_MS);

  const page = await openApp(organiser, `/f/${fixture.id}/reminders`);
  await expect(page.getByRole('group', { name: 'Dan Hughes' })).toHaveCount(4);
  await expect(page.locator('body')).toMatchAriaSnapshot(`
    - text: 3 hours before
    - group "Dan Hughes, Sent, Payment · Email"
    - text: 24 hours before
    - group "Dan Hughes, Suppressed, Already reminded at 13:00"
    - text: Sent by you
    - group "Dan Hughes, Sent, Payment · Email"
    - text: 48 hours before
    - group "Dan Hughes, Sent, Payment · Email"
  `);
});

test('the next reminder leaves out a player who has just been reminded', async ({
  server,
  openApp,
}) => {
  const { organiser, fixture, attendees } = await createScenario(server, {
    players: [{ name: 'Dan Hughes' }, { name: 'Owen Price' }],
  });
  const page = await openApp(organiser, `/f/${fixture.id}/reminders`);
  await expect(page.getByText('Goes to 2 players.')).toBeVisible();

  await organiser.sendRequest('POST', `/attendees/${attendees[0].id}/remind`);

  await expect(page.getByText('Goes to 1 player. 1 was reminded too recently.')).toBeVisible();
});
