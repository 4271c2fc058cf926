import type { Page } from '@playwright/test';

import type { Invite } from '@domain/contracts';

import { createScenario, DAY_MS, expect, getDeviceState, KICKOFF_TIME, test } from '../support';

test.describe('the organiser', () => {
  let page: Page;
  let getInvite: () => Promise<Invite>;

  test.beforeEach(async ({ server, openApp }) => {
    const { organiser, squad } = await createScenario(server, {
      players: [{ name: 'Dan Hughes', availability: 'in' }, { name: 'Dan Hughes' }],
    });
    await server.setClock(KICKOFF_TIME + DAY_MS);
    getInvite = () => organiser.sendRequest('GET', `/squads/${squad.id}/invite`);
    page = await openApp(organiser, `/squads/${squad.id}/members`);
  });

  async function pressInviteAction(name: string) {
    await page.getByRole('button', { name: 'Invite', exact: true }).click();
    await page.getByRole('button', { name }).click();
  }

  async function openRemovalDialog(name: string) {
    await page.getByRole('button', { name: `${name}, Player` }).click();
    await page.getByRole('button', { name: 'Remove from squad' }).click();
    return page.getByRole('dialog', { name: `Remove ${name}?` });
  }

  test('shares the invite link', async () => {
    await pressInviteAction('Share invite link');

    expect((await getDeviceState(page)).sharedTexts[0]).toContain((await getInvite()).url);
  });

  test('copies the new code after regenerating it', async () => {
    const previousInvite = await getInvite();

    await pressInviteAction('Regenerate code');
    const dialog = page.getByRole('dialog', { name: 'Regenerate the code?' });
    await dialog.getByRole('button', { name: 'Regenerate code' }).click();
    await page.getByRole('button', { name: 'Copy invite code' }).click();

    const { clipboardText } = await getDeviceState(page);
    expect(clipboardText).toBe((await getInvite()).code);
    expect(clipboardText).not.toBe(previousInvite.code);
  });

  test("opens a member's unpaid fixtures in Who owes", async () => {
    await page.getByRole('button', { name: 'Dan Hughes, Player, Owes £5.00' }).click();
    await page.getByRole('button', { name: 'See in Who owes' }).click();

    await expect(page.getByRole('button', { name: 'Share payment request' })).toBeVisible();
  });

  test('removes only one of two members with the same name', async () => {
    const dialog = await openRemovalDialog('Dan Hughes (2)');

    await dialog.getByRole('button', { name: 'Remove from squad' }).click();

    await expect(page.getByRole('heading', { name: '2 members' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Dan Hughes' })).toHaveAccessibleName(
      'Dan Hughes, Player, Owes £5.00',
    );
  });

  test('regenerates the invite code by default when removing a member', async () => {
    const previousInvite = await getInvite();
    const dialog = await openRemovalDialog('Dan Hughes');

    await dialog.getByRole('button', { name: 'Remove from squad' }).click();

    await expect(page.getByText('Dan Hughes removed')).toBeVisible();
    expect(await getInvite()).not.toEqual(previousInvite);
  });

  test('keeps the invite code by unchecking the option', async () => {
    const previousInvite = await getInvite();
    const dialog = await openRemovalDialog('Dan Hughes');

    await dialog.getByRole('checkbox', { name: 'Regenerate the invite code' }).click();
    await dialog.getByRole('button', { name: 'Remove from squad' }).click();

    await expect(page.getByText('Dan Hughes removed')).toBeVisible();
    expect(await getInvite()).toEqual(previousInvite);
  });
});

test("a player sees members without the organiser's information", async ({ server, openApp }) => {
  const { players, squad } = await createScenario(server, {
    players: [{ name: 'Ben Carter' }, { name: 'Dan Hughes', availability: 'in' }],
  });

  const page = await openApp(players[0], `/squads/${squad.id}/members`);

  await expect(page.getByText('Dan Hughes')).toBeVisible();
  await expect(page.getByText('Owes £5.00')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Invite' })).toBeHidden();
});
