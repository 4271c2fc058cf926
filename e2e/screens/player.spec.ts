import type { Page } from '@playwright/test';

import {
  checkScreen,
  createScenario,
  DAY_MS,
  expect,
  joinSquad,
  KICKOFF_TIME,
  SAMPLE_PLAYERS,
  test,
  updateAttendees,
} from '../support';

async function checkState(page: Page, state: string, expectedText: string) {
  await expect(page.getByText(expectedText).last()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await checkScreen(page, `player-${state}`);
}

test("a player's fixture in each payment state", async ({ server, openApp }) => {
  const { organiser, players, fixture } = await createScenario(server, {
    players: SAMPLE_PLAYERS,
    fixture: { capacity: 10 },
  });
  const setPayment = payment =>
    updateAttendees(organiser, fixture, [{ name: 'Dan Hughes', payment }]);
  const setFee = feePence =>
    organiser.sendRequest('PATCH', `/fixtures/${fixture.id}`, { feePence });
  const page = await openApp(players[0], `/f/${fixture.id}`);

  await checkState(page, 'unpaid', 'FIVES DAN H');
  await setPayment('claimed');
  await checkState(page, 'claimed', 'Waiting for Alex to confirm');
  await setFee(600);
  await checkState(page, 'claimed-below-fee', 'Send Alex the other £1.00');
  await setPayment('paid');
  await checkState(page, 'underpaid', "You've paid £5.00 of £6.00");
  await setFee(500);
  await checkState(page, 'paid', 'Alex has your payment');
  await setFee(400);
  await checkState(page, 'refund-due', '£1.00 refund due');
  await setPayment('waived');
  await checkState(page, 'waived', 'Alex has waived your fee');
  await setFee(0);
  await checkState(page, 'free', 'Free');
});

test("a player's fixture in each availability state", async ({ server, openApp }) => {
  const { organiser, players, fixture, attendees } = await createScenario(server, {
    players: SAMPLE_PLAYERS,
    fixture: { capacity: 10 },
  });
  const page = await openApp(players.at(-1), `/f/${fixture.id}`);

  await checkState(page, 'no-reply', 'FIVES OWEN P');
  await updateAttendees(organiser, fixture, [{ name: 'Alex Doyle', availability: 'in' }]);
  await checkState(page, 'full', 'Wait for a place before you pay');
  await page.getByRole('radio', { name: 'Out' }).click();
  await checkState(page, 'out', "You only pay when you're in");
  await organiser.sendRequest('DELETE', `/attendees/${attendees.at(-1).id}`);
  await checkState(page, 'removed', "You're off this fixture");
  await organiser.sendRequest('POST', `/fixtures/${fixture.id}/cancel`);
  await checkState(page, 'cancelled', "This one's off");
});

test("a player's past fixture, with and without a row", async ({ server, openApp }) => {
  const { organiser, players, squad, fixture } = await createScenario(server, {
    players: SAMPLE_PLAYERS,
  });
  await server.setClock(KICKOFF_TIME + DAY_MS);
  const newMember = await server.createAccount('Tom Baker');
  await joinSquad(organiser, squad, newMember);

  await checkState(await openApp(players[0], `/f/${fixture.id}`), 'past', 'You played');
  await checkState(
    await openApp(newMember, `/f/${fixture.id}`),
    'no-row',
    "You weren't on this fixture",
  );
});

test("a player's fixture without payment details", async ({ server, openApp }) => {
  const { organiser, players, squad, fixture } = await createScenario(server, {
    players: SAMPLE_PLAYERS.slice(0, 2),
    fixture: { notes: 'Bring a dark and a light top.\nThe gate code is 4412.' },
  });
  await organiser.sendRequest('PUT', `/squads/${squad.id}/organiser`, {
    userId: players[1].user.id,
  });

  const page = await openApp(players[0], `/f/${fixture.id}`);

  await checkState(page, 'no-details', 'No payment details yet');
});

test("a player's fixture with unsynced changes", async ({ server, openApp }) => {
  const { players, fixture } = await createScenario(server, {
    players: SAMPLE_PLAYERS,
    fixture: { capacity: 12 },
  });
  const page = await openApp(players.at(-1), `/f/${fixture.id}`);
  await expect(page.getByText('FIVES OWEN P')).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('radio', { name: 'In' }).click();
  await page.getByRole('button', { name: "I've paid" }).click();
  await checkState(page, 'offline', '£5.00 sent');
  await page.getByRole('button', { name: "Who's in" }).click();
  await checkState(page, 'players-in', 'Owen Price (you)');
});

test("a player's fixture with the longest values", async ({ server, openApp }) => {
  const { players, fixture } = await createScenario(server, {
    players: [{ name: 'Maximiliana Featherstonehaugh-Montgomery', availability: 'in' }],
    squad: { name: 'West Yorkshire Wednesday Wanderers Mixed', sport: 'Netball' },
    paymentDetails: {
      accountName: 'West Yorkshire Wednesday Wanderers Mixed',
      iban: 'GB82WEST12345698765432',
      referenceHint: 'WANDERERS',
    },
    fixture: {
      venueName: 'The Queen Elizabeth II Diamond Jubilee Community Sports Centre, Outdoor Court 12',
      feePence: 100_000,
      capacity: 40,
    },
  });

  const page = await openApp(players[0], `/f/${fixture.id}`);

  await checkState(page, 'long-values', 'GB82 WEST 1234 5698 7654 32');
});

test("a player's fixture whose payment details fail to load", async ({ server, openApp }) => {
  const { players, fixture } = await createScenario(server);
  const page = await openApp(players[0], 'about:blank');
  await page.route('**/payment-details', route => route.fulfill({ status: 500 }));

  await page.goto(`/f/${fixture.id}`);

  await checkState(page, 'details-error', 'Something went wrong at our end');
});
