import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from '@/platform/networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  fetch: jest.fn(),
}));

it('disables the reachability request', () => {
  createNetworkMonitor();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %p to isOnline %p', async (isConnected, expected) => {
  NetInfo.fetch.mockResolvedValue({ isConnected });

  expect(await createNetworkMonitor().isOnline()).toBe(expected);
});

it('notifies a subscriber when the connection drops', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
