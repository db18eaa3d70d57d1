import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createFakeNetworkMonitor } from '../../dev/fakes/fakeNetworkMonitor';

// axios selects its adapter on import, so React Native's XMLHttpRequest is installed first.
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
const { createMarketplaceApi } = jest.requireActual('@/api/marketplaceApi');

const REQUEST_ID = 7;
const UNKNOWN_LENGTH = -1;

it('aborts the native request once a streamed response exceeds 1 MB', async () => {
  NativeModules.Networking.sendRequest.mockImplementation(
    (_request, onCreated) => {
      onCreated(REQUEST_ID);
      DeviceEventEmitter.emit('didReceiveNetworkResponse', [
        REQUEST_ID,
        200,
        {},
      ]);
      DeviceEventEmitter.emit('didReceiveNetworkIncrementalData', [
        REQUEST_ID,
        '['.padEnd(1_000_001),
        1_000_001,
        UNKNOWN_LENGTH,
      ]);
    },
  );
  const api = createMarketplaceApi('/search', createFakeNetworkMonitor());

  await expect(
    api.search({ brand: null, model: 'ASAT', year: null }),
  ).rejects.toMatchObject({ reason: 'unavailable' });
  expect(NativeModules.Networking.abortRequest).toHaveBeenCalledWith(
    REQUEST_ID,
  );
});
