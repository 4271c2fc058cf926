import { createNetwork } from './network';

const API_BASE_URL = 'https://stumpup.example';

function captureConfiguration() {
  const configure = jest.fn();
  createNetwork({ configure }, API_BASE_URL);
  return configure.mock.lastCall[0];
}

it('checks reachability with GET /health', () => {
  expect(captureConfiguration()).toMatchObject({
    reachabilityMethod: 'GET',
    reachabilityUrl: 'https://stumpup.example/health',
  });
});

it.each([
  [200, true],
  [503, false],
])('converts the health status %i to reachable=%p', async (status, expected) => {
  const { reachabilityTest } = captureConfiguration();

  expect(await reachabilityTest(new Response(null, { status }))).toBe(expected);
});

it.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'converts isConnected=%p and isInternetReachable=%p to isOnline=%p',
  (isConnected, isInternetReachable, expected) => {
    const netInfo = {
      configure: jest.fn(),
      addEventListener: handleState => handleState({ isConnected, isInternetReachable }),
    };
    const listener = jest.fn();

    createNetwork(netInfo, API_BASE_URL).subscribe(listener);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);
