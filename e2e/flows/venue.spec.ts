import type { Page } from '@playwright/test';

import { createScenario, expect, getDeviceState, HOUR_MS, KICKOFF_TIME, test } from '../support';

async function addToCalendar(page: Page, expectedToast: string) {
  await page.getByRole('button', { name: 'Add to calendar' }).last().click();
  await expect(page.getByRole('status')).toContainText(expectedToast);
}

async function listCalendarEvents(page: Page) {
  return Object.values((await getDeviceState(page)).calendarEvents);
}

test('acceptance 11: Add to calendar saves the venue, the kick-off and a 60-minute length', async ({
  server,
  openApp,
}) => {
  const { players, fixture } = await createScenario(server);
  const page = await openApp(players[0], `/f/${fixture.id}`);

  await addToCalendar(page, 'Added to your calendar');

  expect(await listCalendarEvents(page)).toMatchObject([
    {
      title: 'Thursday Fives',
      location: 'Kirkstall Sports Hub, Pitch 4, 12 Mill Lane, Leeds LS5 3BW',
      startsAt: KICKOFF_TIME,
      endsAt: KICKOFF_TIME + HOUR_MS,
    },
  ]);
});

test('Add to calendar after an edit and a restart updates the same event', async ({
  server,
  openApp,
}) => {
  const { organiser, players, fixture } = await createScenario(server);
  const page = await openApp(players[0], `/f/${fixture.id}`);
  const kickoffAt = KICKOFF_TIME + HOUR_MS;
  await addToCalendar(page, 'Added to your calendar');
  await organiser.sendRequest('PATCH', `/fixtures/${fixture.id}`, { kickoffAt, durationMin: 120 });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Today, 20:00' })).toBeVisible();

  await addToCalendar(page, 'Updated in your calendar');

  expect(await listCalendarEvents(page)).toMatchObject([
    { startsAt: kickoffAt, endsAt: kickoffAt + 2 * HOUR_MS },
  ]);
});

test('denied calendar permission shows a toast and adds no event', async ({ server, openApp }) => {
  const { players, fixture } = await createScenario(server);
  const page = await openApp(players[0], `/f/${fixture.id}`, { isCalendarAllowed: false });

  await addToCalendar(page, 'Allow calendar access');

  expect(await listCalendarEvents(page)).toEqual([]);
});

test('Directions opens the maps app at the pin', async ({ server, openApp }) => {
  const { players, fixture } = await createScenario(server);
  const page = await openApp(players[0], `/f/${fixture.id}`);

  await page.getByRole('button', { name: 'Directions to Kirkstall Sports Hub' }).click();

  expect((await getDeviceState(page)).openedUrls).toEqual(['maps://?daddr=53.8155,-1.6017']);
});
