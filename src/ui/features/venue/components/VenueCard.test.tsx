import { fireEvent, screen } from '@testing-library/react-native';

import { buildAttendee, buildFixture } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import type { Fixture } from '@domain/contracts';

async function renderFixture(overrides: Partial<Fixture> = {}) {
  const fixture = buildFixture({ role: 'player', ownAttendee: buildAttendee(), ...overrides });
  const app = await renderApp({
    routes: {
      'GET /fixtures/fixture-1': () => fixture,
      'GET /fixtures/fixture-1/payment-details': () => null,
    },
    deviceState: { launchUrl: 'stumpup://f/fixture-1' },
  });
  await screen.findByText(fixture.venueAddress);
  return app;
}

describe('VenueCard', () => {
  it('adds one calendar event on a double tap', async () => {
    const { device } = await renderFixture();

    fireEvent.press(screen.getByText('Add to calendar'));
    fireEvent.press(screen.getByText('Add to calendar'));

    await screen.findByText('Updated in your calendar');
    expect(Object.keys(device.getState().calendarEvents)).toHaveLength(1);
  });

  it("puts the fee, the notes and the fixture's link in the event", async () => {
    const { device } = await renderFixture({ notes: 'Bring bibs' });

    fireEvent.press(screen.getByText('Add to calendar'));

    await screen.findByText('Added to your calendar');
    expect(Object.values(device.getState().calendarEvents)).toMatchObject([
      { notes: 'Fee: £5.00\n\nBring bibs\n\nhttps://stumpup.example/f/fixture-1' },
    ]);
  });

  it('shows a toast when the calendar rejects the event', async () => {
    const { services } = await renderFixture();
    services.calendar.saveEvent = () => Promise.reject(new Error('No writable calendar exists'));

    fireEvent.press(screen.getByText('Add to calendar'));

    expect(await screen.findByText(/Couldn't add this fixture/)).toBeOnTheScreen();
  });

  it('omits Add to calendar for a completed fixture', async () => {
    await renderFixture({ status: 'completed' });

    expect(screen.queryByText('Add to calendar')).toBeNull();
  });
});
