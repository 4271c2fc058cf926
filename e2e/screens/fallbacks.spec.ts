import {
  checkScreen,
  createScenario,
  expect,
  getPaidToggle,
  test,
  updateDeviceState,
} from '../support';

const ID = '00000000-0000-4000-8000-000000000000';
const API_ROUTE_PATTERN = /\/api\/(?!dev\/)/;
const PATHS_BY_SCREEN = {
  home: '/',
  notifications: '/notifications',
  squad: `/squads/${ID}/fixtures`,
  balances: `/squads/${ID}/balances`,
  squadForm: `/squads/${ID}/edit`,
  paymentDetailsForm: `/squads/${ID}/payment-details`,
  handOver: `/squads/${ID}/hand-over`,
  fixtureForm: `/squads/${ID}/new-fixture`,
  fixture: `/f/${ID}`,
  guestQr: `/f/${ID}/guest-qr`,
  reminders: `/f/${ID}/reminders`,
};

for (const [screenName, path] of Object.entries(PATHS_BY_SCREEN)) {
  test.describe(`${screenName} without data`, () => {
    let page;

    test.beforeEach(async ({ server, openApp }) => {
      page = await openApp(await server.createAccount('Alex Doyle'), path, { isOnline: false });
    });

    test('while offline', async () => {
      await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
      await checkScreen(page, `fallback-${screenName}-offline`);
    });

    test('while loading', async () => {
      // A handler that never responds leaves the request pending.
      await page.route(API_ROUTE_PATTERN, () => {});

      await updateDeviceState(page, { isOnline: true });

      await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
      await checkScreen(page, `fallback-${screenName}-loading`);
    });

    test('after a server error', async () => {
      await page.route(API_ROUTE_PATTERN, route => route.fulfill({ status: 500 }));

      await updateDeviceState(page, { isOnline: true });

      await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
      await checkScreen(page, `fallback-${screenName}-error`);
    });
  });
}

test('a deleted fixture', async ({ server, openApp }) => {
  const page = await openApp(await server.createAccount('Alex Doyle'), `/f/${ID}`);

  await expect(page.getByRole('heading', { name: 'No longer available' })).toBeVisible();
  await checkScreen(page, 'fallback-unavailable');
});

for (const [status, stateName] of [
  [404, 'dropped'],
  [500, 'blocking'],
]) {
  test(`a ${stateName} action`, async ({ server, openApp }) => {
    const players = [{ name: 'Dan Hughes', availability: 'in' }];
    const { organiser, fixture } = await createScenario(server, { players });
    const page = await openApp(organiser, `/f/${fixture.id}`);
    await page.route('**/payment', route => route.fulfill({ status, json: { code: 'not_found' } }));

    await getPaidToggle(page, 'Dan Hughes').click();

    await expect(page.getByRole('dialog')).toContainText("Dan Hughes's payment", {
      timeout: 20_000,
    });
    await checkScreen(page, `sync-${stateName}`);
  });
}
