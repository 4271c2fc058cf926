import { configure, renderAsync } from '@testing-library/react-native';

import { saveCredentials } from '@data/session/credentials';
import { App } from '@ui/app/App';

import type { DeviceState } from '../fakes/device';
import { buildUser } from './builders';
import { type FakeServer, installFakeServer } from './fakeServer';
import { createTestDevice, type TestDevice } from './testDevice';

// A screen's first render can transform lazily loaded modules, which exceeds the default 1 s.
configure({ asyncUtilTimeout: 30_000 });

type RenderOptions = {
  routes?: FakeServer['routes'];
  /** Set `launchUrl` to open a screen, as in `stumpup://f/fixture-1`. */
  deviceState?: Partial<DeviceState>;
  isSignedIn?: boolean;
};

/** Renders the whole app on a fake device, against a fake server with an empty account. */
export async function renderApp({
  routes,
  deviceState,
  isSignedIn = true,
}: RenderOptions = {}): Promise<TestDevice & { server: FakeServer }> {
  const server = installFakeServer({
    'GET /me': () => buildUser(),
    'DELETE /me/push-token': () => new Response(null, { status: 204 }),
    'GET /squads': () => [],
    'GET /notifications': () => ({ items: [], nextCursor: null, unreadCount: 0 }),
    ...routes,
  });
  const { device, services } = await createTestDevice(deviceState);
  if (isSignedIn) {
    await saveCredentials(services, { token: 'token-alex', user: buildUser() });
  }
  await renderAsync(<App services={services} />);
  return { device, services, server };
}
