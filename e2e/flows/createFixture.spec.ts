import type { Page } from '@playwright/test';

import type { Squad } from '@domain/contracts';

import {
  type Account,
  createFixture,
  createScenario,
  createSquad,
  DAY_MS,
  expect,
  KICKOFF_TIME,
  savePaymentDetails,
  test,
  updateDeviceState,
} from '../support';

async function fillVenue(page: Page) {
  await page.getByRole('textbox', { name: 'Venue' }).fill('Abbey Road 3G');
  await page.getByRole('textbox', { name: 'Address' }).fill('Pitch 2, Mill Lane; Leeds');
}

async function saveFixture(page: Page) {
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page).toHaveURL(/\/f\/[\w-]+$/);
}

async function listFixtures(organiser: Account, squad: Squad) {
  return (await organiser.sendRequest('GET', `/squads/${squad.id}/fixtures`)).items;
}

test.describe('a squad without payment details', () => {
  let organiser: Account;
  let squad: Squad;
  let page: Page;

  test.beforeEach(async ({ server, openApp }) => {
    organiser = await server.createAccount('Alex Doyle');
    squad = await createSquad(organiser);
    page = await openApp(organiser, `/squads/${squad.id}/new-fixture`);
    await fillVenue(page);
  });

  test('acceptance 2: saving a fixture is blocked with a message asking for payment details', async () => {
    await page.getByRole('button', { name: 'Save fixture' }).click();

    await expect(
      page.getByRole('dialog', { name: 'Add your payment details first' }),
    ).toBeVisible();
    expect(await listFixtures(organiser, squad)).toEqual([]);
  });

  test('the draft is kept while payment details are added', async () => {
    await page.getByRole('button', { name: 'Save fixture' }).click();

    await page.getByRole('button', { name: 'Add payment details' }).click();
    await page.getByRole('textbox', { name: 'Account name' }).fill('Alex Doyle');
    await page.getByRole('textbox', { name: 'Payment link' }).fill('monzo.me/alexdoyle');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('heading', { name: 'New fixture' })).toBeVisible();
    await saveFixture(page);

    expect(await listFixtures(organiser, squad)).toMatchObject([{ venueName: 'Abbey Road 3G' }]);
  });
});

test('a new fixture is saved with every field of the form', async ({ server, openApp }) => {
  const organiser = await server.createAccount('Alex Doyle');
  const squad = await createSquad(organiser);
  await savePaymentDetails(organiser, squad);
  const page = await openApp(organiser, `/squads/${squad.id}/new-fixture`);

  await fillVenue(page);
  await page.getByRole('button', { name: 'Date' }).click();
  await page.getByRole('button', { name: 'Next month' }).click({ clickCount: 3 });
  await page.getByRole('radio', { name: 'Thursday 1 April 2027' }).click();
  await page.getByRole('button', { name: 'Kick-off' }).click();
  await page.getByRole('radiogroup', { name: 'Hour' }).getByRole('radio', { name: '00' }).click();
  await page.getByRole('radiogroup', { name: 'Minute' }).getByRole('radio', { name: '30' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Longer' }).click();
  await page.getByRole('textbox', { name: 'Fee per player' }).fill('£5,50');
  await page.getByRole('radio', { name: '12 places' }).click();
  await page.getByRole('button', { name: 'Fewer places' }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Bring bibs\n<b>A&B</b>');
  await saveFixture(page);

  expect(await listFixtures(organiser, squad)).toMatchObject([
    {
      venueName: 'Abbey Road 3G',
      venueAddress: 'Pitch 2, Mill Lane; Leeds',
      kickoffAt: Date.parse('2027-04-01T00:30+01:00'),
      durationMin: 75,
      feePence: 550,
      capacity: 11,
      notes: 'Bring bibs\n<b>A&B</b>',
    },
  ]);
});

test('a recent venue sets the name, address and pin', async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server);
  const venue = { venueName: 'Abbey Road 3G', venueAddress: '1 Abbey Road', lat: 53.82, lng: 0 };
  await createFixture(organiser, squad, { ...venue, kickoffAt: KICKOFF_TIME - 7 * DAY_MS });
  const page = await openApp(organiser, `/squads/${squad.id}/new-fixture`);

  await page.getByRole('radio', { name: 'Abbey Road 3G' }).click();
  await saveFixture(page);

  expect((await listFixtures(organiser, squad))[0]).toMatchObject(venue);
});

test('a kick-off in the past warns that nobody is invited', async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server);
  const page = await openApp(organiser, `/squads/${squad.id}/new-fixture`);

  await page.getByRole('button', { name: 'Date' }).click();
  await page.getByRole('radio', { name: 'Thursday 7 January' }).click();

  await expect(page.getByText('Nobody will be invited.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save fixture' })).toBeEnabled();
});

test('a fixture saved offline closes the form and is sent on reconnect', async ({
  server,
  openApp,
}) => {
  const { organiser, squad } = await createScenario(server);
  const page = await openApp(organiser, `/squads/${squad.id}/new-fixture`);
  await page.getByRole('textbox', { name: 'Notes' }).fill('Bring bibs');
  await updateDeviceState(page, { isOnline: false });

  await page.getByRole('button', { name: 'Save and invite 1 player' }).click();
  await expect(page).toHaveURL('/');
  await updateDeviceState(page, { isOnline: true });

  await expect.poll(() => listFixtures(organiser, squad)).toHaveLength(2);
});
