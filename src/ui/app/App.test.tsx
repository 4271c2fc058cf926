import { act, screen, userEvent } from '@testing-library/react-native';

import { buildFixture, buildLedger } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';

const FIXTURE_ROUTES = {
  'GET /fixtures/fixture-1': () => buildFixture(),
  'GET /fixtures/fixture-1/ledger': () => buildLedger(),
};

it('opens the fixture of the link that launched the app', async () => {
  const deviceState = { launchUrl: 'https://stumpup.example/f/fixture-1' };

  await renderApp({ routes: FIXTURE_ROUTES, deviceState });

  expect(await screen.findByLabelText('Expected £5.00')).toBeVisible();
});

it('opens the fixture of a push that is tapped while the app is running', async () => {
  const { device } = await renderApp({ routes: FIXTURE_ROUTES });
  await screen.findByText('No squads yet');

  await act(async () =>
    device.linkListeners.forEach(listener => listener('stumpup://f/fixture-1')),
  );

  expect(await screen.findByLabelText('Expected £5.00')).toBeVisible();
});

it('recovers from a crash with Try again', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { server } = await renderApp({ routes: { 'GET /squads': () => [{ role: 'organiser' }] } });
  await screen.findByText('Something went wrong');
  server.routes['GET /squads'] = () => [];

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('No squads yet')).toBeVisible();
});
