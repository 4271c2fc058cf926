import { fireEventAsync, screen } from '@testing-library/react-native';

import { readPendingActions } from '@data/storage/pendingActions';
import { renderApp } from '@dev/testing/renderApp';

function renderOfflineProfile() {
  return renderApp({ deviceState: { launchUrl: 'stumpup://profile', isOnline: false } });
}

async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function typeName(displayName: string) {
  await pressButton(/^Name/);
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), displayName);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('opens the phone settings when notifications are denied', async () => {
  const { device } = await renderOfflineProfile();

  await pressButton('Open phone settings');

  expect(device.getState().openedUrls).toEqual(['app-settings:']);
});

it('keeps the typed name when the user declines to discard it', async () => {
  await renderOfflineProfile();
  await typeName('Alexandra Doyle');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Alexandra Doyle');
});

it('refuses a name with a control character', async () => {
  await renderOfflineProfile();
  await typeName('Alex\tDoyle');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Remove any tabs/);
});

it('deletes unsent actions when sign-out is confirmed', async () => {
  const { services } = await renderOfflineProfile();
  await typeName('Siân ⚽🏆');
  await pressButton('Save');

  await pressButton('Sign out');
  await pressButton('Sign out anyway');

  await screen.findByLabelText('Email');
  expect(await readPendingActions(services.database)).toEqual([]);
});
