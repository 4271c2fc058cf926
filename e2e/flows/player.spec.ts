import { Buffer } from 'node:buffer';
import type { Page } from '@playwright/test';
import initSqlJs from 'sql.js';

import {
  createScenario,
  DAY_MS,
  expect,
  getDeviceState,
  KICKOFF_TIME,
  SAMPLE_PLAYERS,
  test,
  updateAttendees,
} from '../support';

const ACCOUNT_NUMBER = '01234567';

/** Resolves to the query cache as it is stored in the fake device's SQLite file. */
async function readStoredQueryCache(page: Page) {
  const databaseFile = await page.evaluate(() => localStorage.getItem('database'));
  const { Database } = await initSqlJs();
  const database = new Database(Buffer.from(databaseFile, 'latin1'));
  return JSON.stringify(database.exec("SELECT value FROM key_values WHERE key = 'queryCache'"));
}

test('acceptance 7: payment details are refused to a non-member and shown to an invited member', async ({
  server,
  openApp,
  request,
}) => {
  const { players, fixture } = await createScenario(server);
  const nonMember = await server.createAccount('Tom Baker');

  const response = await request.get(`/api/fixtures/${fixture.id}/payment-details`, {
    headers: { Authorization: `Bearer ${nonMember.token}` },
  });
  const page = await openApp(players[0], `/f/${fixture.id}`);

  expect(response.status()).toBe(403);
  await expect(page.getByText('12-34-56')).toBeVisible();
  await expect(page.getByText(ACCOUNT_NUMBER)).toBeVisible();
});

test('acceptance 12: an offline In shows the banner and reaches the organiser on reconnect', async ({
  server,
  openApp,
}) => {
  const { organiser, players, fixture } = await createScenario(server);
  const organiserPage = await openApp(organiser, `/f/${fixture.id}`);
  const playerPage = await openApp(players[0], `/f/${fixture.id}`);
  const inOption = playerPage.getByRole('radio', { name: 'In' });
  await expect(inOption).toBeVisible();

  await playerPage.context().setOffline(true);
  await inOption.click();
  await expect(playerPage.getByText('Offline – changes will sync').last()).toBeVisible();
  await expect(inOption).toBeChecked();
  await playerPage.context().setOffline(false);

  await expect(organiserPage.getByRole('button', { name: /^Dan Hughes, In\b/ })).toBeVisible();
});

test('an In after the last place was taken is refused with "Fixture full"', async ({
  server,
  openApp,
}) => {
  const { organiser, players, fixture } = await createScenario(server, {
    players: SAMPLE_PLAYERS.slice(-2),
    fixture: { capacity: 2 },
  });
  const page = await openApp(players[1], `/f/${fixture.id}`);
  const inOption = page.getByRole('radio', { name: 'In' });
  await expect(inOption).toBeEnabled();
  await page.context().setOffline(true);
  await inOption.click();

  await updateAttendees(organiser, fixture, [{ name: 'Alex Doyle', availability: 'in' }]);
  await page.context().setOffline(false);

  await expect(page.getByRole('dialog')).toContainText('Fixture full');
  await page.getByRole('button', { name: 'OK' }).click();
  await expect(page.getByRole('radio', { checked: false })).toHaveCount(2);
  await expect(inOption).toBeDisabled();
});

test('replies close at kick-off while the screen is open', async ({ server, openApp }) => {
  const { players, fixture } = await createScenario(server);
  const page = await openApp(players[0], `/f/${fixture.id}`);
  await expect(page.getByRole('radio')).toHaveCount(2);

  await server.setClock(KICKOFF_TIME);

  await expect(page.getByText('Replies closed at kick-off')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('each copy button copies the value that a banking app accepts', async ({
  server,
  openApp,
}) => {
  const iban = 'GB82WEST12345698765432';
  const { players, fixture } = await createScenario(server, {
    paymentDetails: { iban },
    fixture: { feePence: 100_000 },
  });
  const page = await openApp(players[0], `/f/${fixture.id}`);
  const expectedValues = {
    Amount: '1000.00',
    'Account name': 'Alex Doyle',
    'Sort code': '123456',
    'Account number': ACCOUNT_NUMBER,
    IBAN: iban,
    Reference: 'FIVES DAN H',
  };

  for (const [label, expectedValue] of Object.entries(expectedValues)) {
    await page.getByRole('button', { name: `Copy ${label}` }).click();

    await expect(page.getByRole('status')).toContainText(`${label} copied`);
    expect((await getDeviceState(page)).clipboardText).toBe(expectedValue);
  }
});

test("Open payment link fills in an underpaid player's remainder", async ({ server, openApp }) => {
  const { organiser, players, fixture } = await createScenario(server, {
    players: [{ name: 'Dan Hughes', availability: 'in', payment: 'paid' }],
  });
  await organiser.sendRequest('PATCH', `/fixtures/${fixture.id}`, { feePence: 650 });
  const page = await openApp(players[0], `/f/${fixture.id}`);

  await page.getByRole('button', { name: 'Open payment link' }).click();

  const { openedUrls } = await getDeviceState(page);
  expect(openedUrls).toEqual(['https://monzo.me/alexdoyle/1.50?d=FIVES%20DAN%20H']);
});

test("the payment details can be expanded again after I've paid", async ({ server, openApp }) => {
  const { players, fixture } = await createScenario(server, {
    players: SAMPLE_PLAYERS.slice(0, 1),
  });
  const page = await openApp(players[0], `/f/${fixture.id}`);
  await page.getByRole('button', { name: "I've paid" }).click();
  await expect(page.getByText(ACCOUNT_NUMBER)).toBeHidden();

  await page.getByRole('button', { name: 'Payment details' }).click();

  await expect(page.getByText(ACCOUNT_NUMBER)).toBeVisible();
});

test('removal from a fixture deletes its bank details from the screen and the device', async ({
  server,
  openApp,
}) => {
  const { organiser, players, fixture, attendees } = await createScenario(server, {
    players: SAMPLE_PLAYERS.slice(0, 1),
  });
  await server.setClock(KICKOFF_TIME + DAY_MS);
  const page = await openApp(players[0], `/f/${fixture.id}`);
  await expect(page.getByText(ACCOUNT_NUMBER)).toBeVisible();
  await expect.poll(() => readStoredQueryCache(page)).toContain(ACCOUNT_NUMBER);
  // A 403 from this route would also delete the cached details.
  await page.route('**/payment-details', route => route.abort());

  await organiser.sendRequest('DELETE', `/attendees/${attendees[0].id}`);

  await expect(page.getByText(ACCOUNT_NUMBER)).toBeHidden();
  await expect.poll(() => readStoredQueryCache(page)).not.toContain(ACCOUNT_NUMBER);
});
