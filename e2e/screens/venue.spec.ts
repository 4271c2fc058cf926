import { checkScreen, createScenario, expect, test } from '../support';

const LONG_VENUE = {
  venueName: 'The Wolverhampton and Bilston Community Leisure Village, Outdoor Floodlit Pitch',
  venueAddress: 'Rear entrance, 1200 Wednesfield Industrial Estate Road, Wolverhampton WV11 3QQ',
};
const STATES = [
  { name: 'map', fixture: {}, hasMap: true },
  { name: 'no-pin', fixture: { lat: null, lng: null }, hasMap: true },
  { name: 'no-map-long', fixture: LONG_VENUE, hasMap: false },
];

for (const state of STATES) {
  test(`venue card: ${state.name}`, async ({ server, openApp }) => {
    const { players, fixture } = await createScenario(server, { fixture: state.fixture });
    const page = await openApp(players[0], `/f/${fixture.id}`, { hasMap: state.hasMap });
    await expect(page.getByText(fixture.venueAddress)).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();

    // The scroll offset that reaches the card on the smallest screen reaches it on the others.
    await page.setViewportSize({ width: 320, height: 640 });
    await page
      .getByRole('button', { name: 'Directions to' })
      .evaluate(button => button.scrollIntoView({ block: 'center' }));

    await checkScreen(page, `venue-${state.name}`);
  });
}
