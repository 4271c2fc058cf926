import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { buildUser } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';

const routes = { 'POST /auth/email/start': () => new Response(null, { status: 204 }) };

function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function submitEmail() {
  await fireEventAsync.changeText(await screen.findByLabelText('Email'), 'alex@example.com');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Email me a code' }));
}

async function renderCodeScreen() {
  const app = await renderApp({ routes, isSignedIn: false });
  await submitEmail();
  await screen.findByLabelText('6-digit code');
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows no social button when no provider is configured', async () => {
  await renderApp({ isSignedIn: false });

  await screen.findByLabelText('Email');

  expect(screen.queryByRole('button', { name: /Continue with/ })).toBeNull();
});

it('resends a request that got no response', async () => {
  const handleStart = jest.fn(routes['POST /auth/email/start']).mockImplementationOnce(() => {
    throw new TypeError('connection failed');
  });
  await renderApp({ routes: { 'POST /auth/email/start': handleStart }, isSignedIn: false });

  await submitEmail();
  await advanceTimers(5000);

  expect(screen.getByText('Check your email')).toBeOnTheScreen();
});

it('cancels a waiting request when the email is edited', async () => {
  const { device, server } = await renderApp({
    routes,
    deviceState: { isOnline: false },
    isSignedIn: false,
  });
  await submitEmail();
  await screen.findByText('Waiting for a connection');

  await fireEventAsync.changeText(screen.getByLabelText('Email'), 'sam@example.com');
  await act(async () => device.updateState({ isOnline: true }));
  await advanceTimers(5000);

  expect(server.requests).toEqual([]);
});

it('cancels a waiting verification when the code screen closes', async () => {
  const { device, server } = await renderCodeScreen();
  await act(async () => device.updateState({ isOnline: false }));
  await fireEventAsync.changeText(screen.getByLabelText('6-digit code'), '482917');
  await screen.findByText('Waiting for a connection');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Back' }));
  await act(async () => device.updateState({ isOnline: true }));
  await advanceTimers(5000);

  expect(server.requests.map(({ route }) => route)).toEqual(['POST /auth/email/start']);
});

it('offers no resend before 30 seconds have passed', async () => {
  const { device, services } = await renderCodeScreen();

  await act(async () => device.updateState({ frozenAt: services.clock.getTime() + 29_000 }));

  expect(screen.getByText('Send a new code in 0:01')).toBeOnTheScreen();
});

it('refuses to submit an incomplete code', async () => {
  await renderCodeScreen();
  await fireEventAsync.changeText(screen.getByLabelText('6-digit code'), '482');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Continue' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits.');
});

it('opens the launch link after sign-in', async () => {
  await renderApp({
    routes: { ...routes, 'POST /auth/email/verify': () => ({ token: 'token', user: buildUser() }) },
    deviceState: { launchUrl: 'https://stumpup.example/join/K7QM4XTD' },
    isSignedIn: false,
  });
  await submitEmail();

  await fireEventAsync.changeText(await screen.findByLabelText('6-digit code'), '482917');

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('K7QM 4XTD');
});
