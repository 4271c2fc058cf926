import {
  checkScreen,
  createFixture,
  createScenario,
  DAY_MS,
  expect,
  KICKOFF_TIME,
  START_TIME,
  test,
  updateAttendees,
} from '../support';

test('the inbox with read and unread entries', async ({ server, openApp }) => {
  const { organiser, players, squad, fixture, attendees } = await createScenario(server, {
    players: [{ name: 'Dan Hughes', availability: 'in' }],
    fixture: { kickoffAt: KICKOFF_TIME + 7 * DAY_MS },
  });
  const cancelledFixture = await createFixture(organiser, squad);
  await organiser.sendRequest('POST', `/fixtures/${cancelledFixture.id}/cancel`);
  await organiser.sendRequest('PATCH', `/fixtures/${fixture.id}`, {
    venueName: 'Wolverhampton Wanderers Community Ground',
  });
  await players[0].sendRequest('POST', '/notifications/read');
  await server.setClock(START_TIME + DAY_MS);
  await organiser.sendRequest('POST', `/attendees/${attendees[0].id}/remind`);
  await updateAttendees(organiser, fixture, [{ name: 'Dan Hughes', payment: 'paid' }]);

  const page = await openApp(players[0], '/notifications');

  await expect(page.getByRole('heading', { name: 'Earlier' })).toBeVisible();
  await checkScreen(page, 'notifications-inbox');
});

test('the empty inbox', async ({ server, openApp }) => {
  const page = await openApp(await server.createAccount('Alex Doyle'), '/notifications');

  await expect(page.getByRole('heading', { name: 'No notifications yet' })).toBeVisible();
  await checkScreen(page, 'notifications-empty');
});

test('the permission sheet', async ({ server, openApp }) => {
  const { organiser, squad } = await createScenario(server);

  const page = await openApp(organiser, `/squads/${squad.id}`, { pushPermission: 'undetermined' });

  await expect(page.getByRole('button', { name: 'Turn on notifications' })).toBeInViewport();
  await checkScreen(page, 'notifications-permission');
});
