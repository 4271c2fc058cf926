import { createScenario, expect, getLedgerRow, pressBackButton, test } from '../support';

/** What the keyboard leaves of a small phone's screen. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 320, height: 340 };

test('Back closes a sheet and stays on its screen', async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server);
  const page = await openApp(organiser, `/f/${fixture.id}`);
  await getLedgerRow(page, 'Dan Hughes').click();
  await page.getByRole('dialog').waitFor();

  await pressBackButton(page);

  await expect(getLedgerRow(page, 'Dan Hughes')).toBeVisible();
});

for (const [formPath, fieldName] of [
  ['new-fixture', 'Notes'],
  ['payment-details', 'Reference'],
  ['edit', 'fee'],
]) {
  test(`the last field of the ${formPath} form stays above the keyboard`, async ({
    server,
    openApp,
  }) => {
    const { organiser, squad } = await createScenario(server);
    const page = await openApp(organiser, `/squads/${squad.id}/${formPath}`);
    const field = page.getByRole('textbox', { name: fieldName });
    await field.focus();

    await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

    await expect(field).toBeInViewport({ ratio: 1 });
  });
}
