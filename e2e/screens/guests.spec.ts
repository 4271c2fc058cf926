import { checkScreen, createScenario, DAY_MS, expect, KICKOFF_TIME, test } from '../support';
import { addGuests, getGuestUrl } from '../support/guests';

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
  await page.getByLabel('Your name (optional)').fill('Tom');
  await page.getByRole('button', { name: "I've paid" }).click();
  await page.waitForURL(/claim=/);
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
