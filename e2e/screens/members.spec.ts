import type { Page } from '@playwright/test';

import type { Member } from '@domain/contracts';

import {
  checkScreen,
  createScenario,
  expect,
  pressBackButton,
  SAMPLE_PLAYERS,
  test,
  updateDeviceState,
} from '../support';

const LONG_NAME = 'Maximilian Featherstonehaugh-Cholmondley';

/** Extends the members response, because creating each member would take three requests. */
async function appendMembers(page: Page, memberCount: number) {
  const extraMembers = Array.from({ length: memberCount }, (_, index): Member => ({
    userId: `user-${index}`,
    name: `Reserve ${index + 1}`,
    role: 'player',
    joinedAt: 0,
  }));
  await page.route('**/api/squads/*/members', async route => {
    const members = await (await route.fetch()).json();
    await route.fulfill({ json: [...members, ...extraMembers] });
  });
}

test('members and their sheets', async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server, { players: SAMPLE_PLAYERS });
  const page = await openApp(organiser, `/squads/${squad.id}/members`);
  await expect(page.getByRole('button', { name: 'Ben Carter, Player, Paid up' })).toBeVisible();
  await checkScreen(page, 'members-organiser');

  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await expect(page.getByRole('img', { name: 'Invite QR code' })).toBeVisible();
  await checkScreen(page, 'members-invite');
  await pressBackButton(page);

  await page.getByRole('button', { name: 'Dan Hughes' }).click();
  await expect(page.getByRole('group', { name: 'Owes £5.00' })).toBeVisible();
  await checkScreen(page, 'members-member');

  await page.getByRole('button', { name: 'Remove from squad' }).click();
  await expect(page.getByText('They still owe £5.00')).toBeVisible();
  await checkScreen(page, 'members-remove');
});

test('a squad without players, online and offline', async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server, { players: [] });
  const page = await openApp(organiser, `/squads/${squad.id}/members`);
  await expect(page.getByText('No players yet')).toBeVisible();
  await checkScreen(page, 'members-empty');

  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByRole('button', { name: 'Regenerate code' }).click();
  await updateDeviceState(page, { isOnline: false });
  const dialog = page.getByRole('dialog', { name: 'Regenerate the code?' });
  await dialog.getByRole('button', { name: 'Regenerate code' }).click();
  await expect(dialog.getByRole('alert')).toContainText('This needs a connection');
  await checkScreen(page, 'members-regenerate-offline');
});

test('a full squad with a long name and a large debt', async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server, {
    players: [{ name: LONG_NAME, availability: 'in' }],
    fixture: { feePence: 100_000 },
  });
  const page = await openApp(organiser, `/squads/${squad.id}/settings`);
  await appendMembers(page, 198);
  await page.getByRole('tab', { name: 'Members' }).click();
  await expect(page.getByText('This squad has reached its limit of 200 members.')).toBeVisible();
  await checkScreen(page, 'members-full');

  await page.getByRole('button', { name: LONG_NAME }).click();
  await expect(page.getByRole('group', { name: 'Owes £1,000.00' })).toBeVisible();
  await checkScreen(page, 'members-member-long');
  await pressBackButton(page);

  await page.getByLabel('Search members').fill('Zara');
  await expect(page.getByText('Nobody by that name')).toBeVisible();
  await checkScreen(page, 'members-no-match');
});
