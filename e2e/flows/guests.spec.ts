import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import {
  addGuests,
  createFixture,
  createScenario,
  DAY_MS,
  expect,
  getDeviceState,
  getGuestUrl,
  getLedgerRow,
  KICKOFF_TIME,
  listGuests,
  openAddGuestSheet,
  submitGuestClaim,
  test,
} from '../support';

const LEDGER_UPDATE_TIMEOUT_MS = 5000;

test("acceptance 8: a guest's claim appears in the organiser's ledger within 5 s", async ({
  server,
  openApp,
  page,
}) => {
  const { organiser, fixture } = await createScenario(server);
  const organiserPage = await openApp(organiser, `/f/${fixture.id}`);
  await expect(organiserPage.getByText('Dan Hughes')).toBeVisible();

  await page.goto(await getGuestUrl(organiser, fixture));
  await expect(page.getByText('£5.00')).toBeVisible();
  await expect(page.getByText('12-34-56')).toBeVisible();
  await expect(page.getByText('01234567')).toBeVisible();
  await submitGuestClaim(page, 'Tom Baker');

  await expect(getLedgerRow(organiserPage, 'Tom Baker')).toContainText('Claimed', {
    timeout: LEDGER_UPDATE_TIMEOUT_MS,
  });
});

test('acceptance 9: the guest page of a cancelled fixture hides the payment details', async ({
  server,
  page,
}) => {
  const { organiser, fixture } = await createScenario(server);
  const guestUrl = await getGuestUrl(organiser, fixture);
  await organiser.sendRequest('POST', `/fixtures/${fixture.id}/cancel`);

  await page.goto(guestUrl);

  await expect(page.getByRole('heading', { name: 'Fixture cancelled' })).toBeVisible();
  expect(await page.content()).not.toMatch(/12-34-56|01234567|monzo\.me/);
});

test('a double-submitted guest claim makes one row', async ({ server, page }) => {
  const { organiser, fixture } = await createScenario(server);
  await page.goto(await getGuestUrl(organiser, fixture));
  const claimRequest = page.waitForRequest('**/claim');

  await submitGuestClaim(page, 'Tom');
  const replayResponse = await page.request.fetch(await claimRequest);

  await expect(replayResponse).toBeOK();
  expect(await listGuests(organiser, fixture)).toHaveLength(1);
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the guest page takes a claim', async ({ server, page }) => {
    const { organiser, fixture } = await createScenario(server);
    await page.goto(await getGuestUrl(organiser, fixture));
    await expect(page.getByText('01234567')).toBeVisible();

    await submitGuestClaim(page, 'Tom');

    expect(await listGuests(organiser, fixture)).toMatchObject([
      { name: 'Tom', payment: 'claimed' },
    ]);
  });
});

test('the displayed QR code decodes to the guest URL', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server);
  const page = await openApp(organiser, `/f/${fixture.id}/guest-qr`);

  const screenshot = await page.getByRole('img', { name: 'QR code' }).screenshot();

  const { data, width, height } = PNG.sync.read(screenshot);
  const qrCode = decodeQrCode(new Uint8ClampedArray(data), width, height);
  expect(qrCode?.data).toBe(await getGuestUrl(organiser, fixture));
});

test('Copy link and Share pass on the guest URL', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server);
  const guestUrl = await getGuestUrl(organiser, fixture);
  const page = await openApp(organiser, `/f/${fixture.id}/guest-qr`);

  await page.getByRole('button', { name: 'Copy link' }).click();
  await page.getByRole('button', { name: 'Share' }).click();

  expect(await getDeviceState(page)).toMatchObject({
    clipboardText: guestUrl,
    sharedTexts: [expect.stringContaining(guestUrl)],
  });
});

test("one tap adds a guest from another of the squad's fixtures", async ({ server, openApp }) => {
  const { organiser, squad, fixture } = await createScenario(server);
  await addGuests(organiser, fixture, ['Tom Baker']);
  const nextFixture = await createFixture(organiser, squad, { kickoffAt: KICKOFF_TIME + DAY_MS });
  const page = await openApp(organiser, `/f/${nextFixture.id}`);
  const sheet = await openAddGuestSheet(page);

  await sheet.getByRole('button', { name: 'Tom Baker' }).click();

  await expect(getLedgerRow(page, 'Tom Baker')).toContainText('Unpaid');
});

test('Undo removes a guest who was added by name', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server);
  const page = await openApp(organiser, `/f/${fixture.id}`);
  const sheet = await openAddGuestSheet(page);
  await sheet.getByLabel("Guest's name").fill("  Siân O'Neill ");
  await sheet.getByRole('button', { name: 'Add guest' }).click();
  await expect(getLedgerRow(page, "Siân O'Neill")).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => listGuests(organiser, fixture)).toEqual([]);
});
