import { checkScreen, createSquad, expect, test } from '../support';

test('the new squad form, empty and with errors', async ({ server, openApp }) => {
  const page = await openApp(await server.createAccount('Alex Doyle'), '/squads/new');
  await expect(page.getByRole('heading', { name: 'New squad' })).toBeVisible();
  await checkScreen(page, 'squadForm-create');

  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('button', { name: 'Save squad' }).click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await checkScreen(page, 'squadForm-errors');
});

test('the edit squad form with a long name', async ({ server, openApp }) => {
  const organiser = await server.createAccount('Alex Doyle');
  const squad = await createSquad(organiser, {
    name: 'Wharfedale Wednesday Walking Netball 2nd',
    sport: 'Netball',
    defaultFeePence: 100_000,
  });
  const page = await openApp(organiser, `/squads/${squad.id}/edit`);
  await expect(page.getByRole('radio', { name: 'Netball' })).toBeChecked();
  await checkScreen(page, 'squadForm-edit');
});
