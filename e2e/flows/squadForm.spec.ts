import type { Page } from '@playwright/test';

import { createSquad, expect, test, updateDeviceState } from '../support';

async function submitSquadForm(page: Page, { name = 'Thursday Fives', fee = '5' } = {}) {
  await page.getByLabel('Squad name').fill(name);
  await page.getByLabel('Default fee').fill(fee);
  await page.getByRole('button', { name: 'Save squad' }).click();
}

test('a saved squad opens under its name as typed', async ({ server, openApp }) => {
  const name = "Siân's <b>A&B</b> =1+1 ⚽";
  const page = await openApp(await server.createAccount('Alex Doyle'), '/squads/new');

  await submitSquadForm(page, { name: ` ${name} ` });

  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Fixtures' })).toBeVisible();
});

test('a sport typed under Other is saved', async ({ server, openApp }) => {
  const organiser = await server.createAccount('Alex Doyle');
  const page = await openApp(organiser, '/squads/new');

  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByLabel('Which sport?').fill('Volleyball');
  await submitSquadForm(page);

  await expect
    .poll(() => organiser.sendRequest('GET', '/squads'))
    .toMatchObject([{ sport: 'Volleyball' }]);
});

test('a squad created offline waits on Home', async ({ server, openApp }) => {
  const page = await openApp(await server.createAccount('Alex Doyle'));
  await expect(page.getByText('No squads yet')).toBeVisible();
  await updateDeviceState(page, { isOnline: false });

  await page.getByRole('button', { name: 'Create squad' }).click();
  await submitSquadForm(page);

  await expect(page.getByRole('heading', { name: 'Your squads' })).toBeVisible();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
});

test('an invalid fee shows its cause', async ({ server, openApp }) => {
  const page = await openApp(await server.createAccount('Alex Doyle'), '/squads/new');

  for (const [fee, expectedMessage] of [
    ['5.505', 'Use at most 2 decimal places.'],
    ['-5', "The fee can't be negative."],
    ['1000.01', "The fee can't be more than £1,000."],
    ['five', 'Use digits, like 5 or 4.50.'],
  ]) {
    await submitSquadForm(page, { fee });

    await expect(page.getByRole('alert')).toHaveText(expectedMessage);
  }
});

test('a fee edit sends only the fee, in pence', async ({ server, openApp }) => {
  const organiser = await server.createAccount('Alex Doyle');
  const squad = await createSquad(organiser, { defaultFeePence: 0 });
  const page = await openApp(organiser, `/squads/${squad.id}/settings`);

  for (const [fee, expectedPence] of [
    ['5', 500],
    ['£5', 500],
    ['5.5', 550],
    ['5,50', 550],
    ['4.35', 435],
    ['.50', 50],
    ['£1,000', 100_000],
  ] as const) {
    await page.getByRole('button', { name: 'Name, sport and fee' }).click();
    await page.getByLabel('Default fee').fill(fee);
    const updateRequest = page.waitForRequest(request => request.method() === 'PATCH');
    await page.getByRole('button', { name: 'Save squad' }).click();

    expect((await updateRequest).postDataJSON()).toEqual({ defaultFeePence: expectedPence });
  }
});
