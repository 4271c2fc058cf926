import type { Page } from '@playwright/test';

import { createScenario, DAY_MS, expect, KICKOFF_TIME, test } from '../support';

async function confirmAction(page: Page, name: string) {
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Returns a list that receives the page's text after each change to the DOM. */
async function recordPageTexts(page: Page) {
  const pageTexts: string[] = [];
  await page.exposeFunction('recordPageText', (text: string) => pageTexts.push(text));
  await page.evaluate(`
    new MutationObserver(() => recordPageText(document.body.textContent))
      .observe(document.body, { childList: true, subtree: true })
  `);
  return pageTexts;
}

test('lead times are saved as they are toggled and added', async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server);
  const page = await openApp(organiser, `/squads/${squad.id}/settings`);

  await page.getByRole('checkbox', { name: '72 h' }).click();
  await page.getByRole('checkbox', { name: '48 h' }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByLabel('Hours before kick-off').fill('168');
  await page.getByRole('button', { name: 'Add reminder' }).click();

  await expect
    .poll(() => organiser.sendRequest('GET', `/squads/${squad.id}`))
    .toMatchObject({ reminderLeadHours: [168, 72, 24, 3] });
});

test('a sixth lead time is refused with the limit', async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server, {
    squad: { reminderLeadHours: [168, 96, 48, 24, 3] },
  });
  const page = await openApp(organiser, `/squads/${squad.id}/settings`);

  await page.getByRole('checkbox', { name: '72 h' }).click();

  await expect(page.getByRole('status')).toContainText('You can have up to 5 reminders');
  await expect(page.getByRole('checkbox', { name: '72 h' })).not.toBeChecked();
});

test("handing over returns to a player's Settings", async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server, {
    players: [{ name: 'Dan Hughes' }, { name: 'Dan Hughes' }],
  });
  const page = await openApp(organiser, `/squads/${squad.id}/settings`);

  await page.getByRole('button', { name: 'Hand over squad' }).click();
  await page.getByRole('button', { name: 'Dan Hughes (2)' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Hand over squad' }).click();

  await expect(page.getByText('Set by Dan Hughes (2).')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Leave squad' })).toBeVisible();
});

test('deleting a squad returns Home without showing an error', async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server);
  await server.setClock(KICKOFF_TIME + DAY_MS);
  const page = await openApp(organiser, `/squads/${squad.id}/settings`);
  const pageTexts = await recordPageTexts(page);

  await confirmAction(page, 'Delete squad');

  await expect.poll(() => pageTexts.at(-1)).toContain('No squads yet');
  expect(pageTexts.join()).not.toContain('No longer available');
});

test('leaving a squad returns Home without it', async ({ server, openApp }) => {
  const { players, squad } = await createScenario(server);
  const page = await openApp(players[0], `/squads/${squad.id}/settings`);

  await confirmAction(page, 'Leave squad');

  await expect(page.getByText('No squads yet')).toBeVisible();
});
