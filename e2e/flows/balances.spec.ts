import { randomUUID } from 'node:crypto';

import type { Squad } from '@domain/contracts';

import {
  type Account,
  addRefundDue,
  createDebtScenario,
  createScenario,
  expect,
  getDeviceState,
  test,
} from '../support';

function fetchBalances(organiser: Account, squad: Squad) {
  return organiser.sendRequest('GET', `/squads/${squad.id}/balances`);
}

test('a circle marks one fixture paid, and its row stays in the sheet', async ({
  server,
  openApp,
}) => {
  const { organiser, squad } = await createDebtScenario(server);
  const page = await openApp(organiser, `/squads/${squad.id}/balances`);
  await page.getByRole('button', { name: 'Dan Hughes' }).click();

  await page.getByRole('checkbox', { name: '17 Dec' }).click();

  await expect.poll(() => fetchBalances(organiser, squad)).toMatchObject({ owedPence: 1000 });
  await expect(page.getByRole('button', { name: 'Mark all paid (£10.00)' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: '17 Dec' })).toBeChecked();
});

test('one Undo restores every row after Mark all paid, claims included', async ({
  server,
  openApp,
}) => {
  const { organiser, players, squad, fixture } = await createDebtScenario(server);
  await players[0].sendRequest('POST', `/fixtures/${fixture.id}/claim`);
  const page = await openApp(organiser, `/squads/${squad.id}/balances`);
  await page.getByRole('button', { name: 'Dan Hughes' }).click();
  await page.getByRole('button', { name: 'Mark all paid' }).click();
  await expect.poll(() => fetchBalances(organiser, squad)).toMatchObject({ owedPence: 0 });

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: 'Owes £15.00, 1 claim' })).toBeVisible();
});

test('Share payment request gives the amount, fixtures, bank details and reference', async ({
  server,
  openApp,
}) => {
  const { organiser, squad } = await createDebtScenario(server);
  const page = await openApp(organiser, `/squads/${squad.id}/balances`);
  await page.getByRole('button', { name: 'Dan Hughes' }).click();

  await page.getByRole('button', { name: 'Share payment request' }).click();

  const { sharedTexts } = await getDeviceState(page);
  expect(sharedTexts[0].split('\n')).toEqual([
    "Hi Dan Hughes, there's £15.00 to pay for Thursday Fives:",
    '• Thu 17 Dec, 19:00 – £5.00',
    '• Thu 7 Jan, 19:00 – £5.00',
    '• Thu 14 Jan, 19:00 – £5.00',
    '',
    'Pay to: Alex Doyle',
    'Sort code: 12-34-56',
    'Account number: 01234567',
    'Reference: FIVES DAN H',
    'Payment link: https://monzo.me/alexdoyle',
  ]);
});

test("Mark refunded clears a cancelled fixture's payment", async ({ server, openApp }) => {
  const scenario = await createScenario(server);
  const { organiser, squad } = scenario;
  await addRefundDue(scenario, 'Dan Hughes');
  const page = await openApp(organiser, `/squads/${squad.id}/balances`);

  await page.getByRole('button', { name: 'Mark refunded' }).click();

  await expect
    .poll(() => fetchBalances(organiser, squad))
    .toMatchObject({ collectedPence: 0, owedPence: 0, refundDuePence: 0 });
});

test('the exported CSV keeps its byte order mark, and names as text', async ({
  server,
  openApp,
}) => {
  const { organiser, squad, fixture } = await createScenario(server, {
    players: [{ name: 'Siân' }, { name: '=1+1' }],
  });
  const guest = { id: randomUUID(), name: '+1 Dave' };
  await organiser.sendRequest('POST', `/fixtures/${fixture.id}/guests`, guest);
  const page = await openApp(organiser, `/squads/${squad.id}/balances`);

  await page.getByRole('button', { name: 'Export as CSV' }).click();

  await expect
    .poll(() => getDeviceState(page))
    .toMatchObject({ sharedFiles: [{ fileName: 'Thursday Fives ledger 2027-01-14.csv' }] });
  const [{ text }] = (await getDeviceState(page)).sharedFiles;
  expect(text.split(',')).toEqual(
    expect.arrayContaining(['\ufeffDate', 'Siân', "'+1 Dave", "'=1+1"]),
  );
});

test('exporting offline says that it needs a connection', async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server);
  const page = await openApp(organiser, `/squads/${squad.id}/balances`);
  await expect(page.getByRole('button', { name: 'Dan Hughes' })).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Export as CSV' }).click();

  await expect(page.getByRole('status')).toContainText('This needs a connection');
});
