import {
  createFixture,
  createScenario,
  DAY_MS,
  expect,
  KICKOFF_TIME,
  test,
  updateDeviceState,
} from '../support';

async function getUnreadCount(account) {
  return (await account.sendRequest('GET', '/notifications')).unreadCount;
}

test('the unread badge counts a new notification without a refresh', async ({
  server,
  openApp,
}) => {
  const { organiser, players, fixture } = await createScenario(server);
  const page = await openApp(players[0]);
  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();

  await organiser.sendRequest('POST', `/fixtures/${fixture.id}/cancel`);

  await expect(page.getByRole('button', { name: 'Notifications, 2 unread' })).toBeVisible();
});

test('an entry opens its fixture and becomes read', async ({ server, openApp }) => {
  const { organiser, players, fixture } = await createScenario(server);
  await organiser.sendRequest('PATCH', `/fixtures/${fixture.id}`, { feePence: 600 });
  const page = await openApp(players[0]);
  await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();

  await page.getByRole('button', { name: 'Unread, Fee changed to £6.00' }).click();

  await expect(page).toHaveURL(`/f/${fixture.id}`);
  await expect.poll(() => getUnreadCount(players[0])).toBe(1);
});

test('Mark all as read shows at once offline, and is sent on reconnect', async ({
  server,
  openApp,
}) => {
  const { players } = await createScenario(server);
  const page = await openApp(players[0], '/notifications');
  const unreadEntries = page.getByRole('button', { name: /^Unread/ });
  await expect(unreadEntries).toHaveCount(1);
  await updateDeviceState(page, { isOnline: false });

  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(unreadEntries).toHaveCount(0);
  await updateDeviceState(page, { isOnline: true });

  await expect.poll(() => getUnreadCount(players[0])).toBe(0);
});

test('scrolling to the end loads older entries', async ({ server, openApp }) => {
  const { organiser, players, squad } = await createScenario(server);
  for (let dayCount = 1; dayCount <= 30; dayCount += 1) {
    await createFixture(organiser, squad, { kickoffAt: KICKOFF_TIME + dayCount * DAY_MS });
  }
  const page = await openApp(players[0], '/notifications');
  await page.getByRole('heading', { name: 'Today' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByRole('button', { name: 'Thu 14 Jan' }).count()).toBe(1);
  }).toPass();
});
