import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildSquad } from '@dev/testing/builders';
import { buildErrorResponse } from '@dev/testing/fakeServer';
import { renderApp } from '@dev/testing/renderApp';

function renderForm(routes = {}) {
  return renderApp({
    routes: {
      'GET /squads/squad-1': () => buildSquad(),
      'GET /squads/squad-1/fixtures': () => ({ items: [], nextCursor: null }),
      ...routes,
    },
    deviceState: { launchUrl: 'stumpup://squads/squad-1/new-fixture' },
  });
}

describe('CreateFixtureScreen', () => {
  it('shows the form when the fixture list fails to load', async () => {
    await renderForm({
      'GET /squads/squad-1/fixtures': () => buildErrorResponse(503, 'service_unavailable'),
    });

    expect(await screen.findByLabelText('Fee per player')).toHaveDisplayValue('5.00');
  });

  it('mounts a dialog time picker without a sheet', async () => {
    const { services } = await renderForm();
    services.timePicker.presentation = 'dialog';

    await fireEventAsync.press(await screen.findByLabelText('Kick-off, 19:00'));

    expect(screen.getByLabelText('Hour')).toBeOnTheScreen();
    expect(screen.queryByText('Done')).toBeNull();
  });

  it.each([
    ['', '10'],
    ['40', '40'],
  ])('increments the capacity from %j to %j', async (capacity, expectedCapacity) => {
    await renderForm();
    await fireEventAsync.changeText(await screen.findByLabelText('Capacity'), capacity);

    await fireEventAsync.press(screen.getByLabelText('More places'));

    expect(screen.getByLabelText('Capacity')).toHaveDisplayValue(expectedCapacity);
  });
});
