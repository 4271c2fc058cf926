import { randomUUID } from 'node:crypto';

import {
  addRefundDue,
  createDebtScenario,
  createScenario,
  expect,
  test,
  updateAttendees,
} from '../support';

test('Home, the Fixtures tab and Who owes agree to the penny', async ({ server, openApp }) => {
  const scenario = await createScenario(server, {
    fixture: { feePence: 435 },
    players: [
      { name: 'Dan Hughes', availability: 'in', payment: 'claimed' },
      { name: 'Ben Carter', availability: 'in', payment: 'paid' },
    ],
  });
  const { organiser, fixture } = scenario;
  await updateAttendees(organiser, fixture, [{ name: 'Alex Doyle', availability: 'in' }]);
  await organiser.sendRequest('POST', `/fixtures/${fixture.id}/guests`, {
    id: randomUUID(),
    name: 'Tom',
  });
  await organiser.sendRequest('PATCH', `/fixtures/${fixture.id}`, { feePence: 501 });
  await addRefundDue(scenario, 'Ben Carter');
  // Dan and Tom owe £5.01 each, and Ben is £0.66 short. The organiser's own row is excluded.
  const expectedAmount = '£10.68';

  const page = await openApp(organiser);
  const total = page.getByRole('group', { name: `Still to collect ${expectedAmount}` });

  await expect(page.getByRole('button', { name: `${expectedAmount} owed to you` })).toBeVisible();
  await page.getByRole('button', { name: 'Thursday Fives' }).click();
  await expect(total).toBeVisible();
  await page.getByRole('button', { name: 'See who owes' }).click();
  await expect(page.getByRole('heading', { name: 'Who owes' })).toBeVisible();
  await expect(total).toBeVisible();
});

test("3 taps from Home create next week's fixture", async ({ server, openApp }) => {
  const { organiser } = await createScenario(server);
  const page = await openApp(organiser);

  await page.getByRole('button', { name: 'Thursday Fives' }).click();
  await page.getByRole('button', { name: 'Same again next week' }).click();
  await page.getByRole('button', { name: 'Create fixture' }).click();

  await expect(page.getByRole('button', { name: /^Thursday, 19:00.*21 Jan/ })).toBeVisible();
});

test('4 taps from Home record one payment for three weeks', async ({ server, openApp }) => {
  const { organiser, squad } = await createDebtScenario(server);
  const page = await openApp(organiser);

  await page.getByRole('button', { name: 'Thursday Fives' }).click();
  await page.getByRole('button', { name: 'See who owes' }).click();
  await page.getByRole('button', { name: 'Dan Hughes' }).click();
  await page.getByRole('button', { name: 'Mark all paid (£15.00)' }).click();

  await expect
    .poll(() => organiser.sendRequest('GET', `/squads/${squad.id}/balances`))
    .toMatchObject({ collectedPence: 1500, owedPence: 0 });
});
