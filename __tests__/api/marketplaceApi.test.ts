import { once } from 'node:events';
import { createServer } from 'node:http';

import { createMarketplaceApi } from '@/api/marketplaceApi';

import { createFakeNetworkMonitor } from '../../dev/fakes/fakeNetworkMonitor';

const query = { brand: 'G&L', model: 'ASAT Classic', year: 1994 };
const listing = {
  id: '1',
  title: 'G&L ASAT Classic',
  price: 1249.5,
  currency: 'USD',
  condition: 'Good',
  photoUrl: 'https://shop.example/1.jpg',
  url: 'https://shop.example/1',
};

const handleRequest = jest.fn();
const server = createServer(handleRequest);
let networkMonitor;
let api;

const respondWith = (body, statusCode = 200) =>
  handleRequest.mockImplementation((_request, response) =>
    response.writeHead(statusCode).end(body),
  );

const respondWithListings = listings => respondWith(JSON.stringify(listings));

const getRequestUrl = () => handleRequest.mock.lastCall[0].url;

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

beforeEach(() => {
  handleRequest.mockReset();
  networkMonitor = createFakeNetworkMonitor();
  api = createMarketplaceApi(
    `http://127.0.0.1:${server.address().port}/search`,
    networkMonitor,
  );
});

afterEach(() => jest.useRealTimers());

afterAll(() => {
  server.closeAllConnections();
  return once(server.close(), 'close');
});

it('sends the brand, model and year as query parameters', async () => {
  respondWithListings([]);

  await api.search(query);

  expect(getRequestUrl()).toBe(
    '/search?brand=G%26L&model=ASAT+Classic&year=1994',
  );
});

it('omits an unknown brand and year', async () => {
  respondWithListings([]);

  await api.search({ brand: null, model: 'ASAT', year: null });

  expect(getRequestUrl()).toBe('/search?model=ASAT');
});

it('returns the listings of the response', async () => {
  respondWithListings([listing]);

  expect(await api.search(query)).toEqual([listing]);
});

it('returns at most 20 listings', async () => {
  respondWithListings(
    Array.from({ length: 21 }, (_, index) => ({ ...listing, id: `${index}` })),
  );

  expect(await api.search(query)).toHaveLength(20);
});

it('returns one listing for a repeated id', async () => {
  respondWithListings([listing, listing]);

  expect(await api.search(query)).toEqual([listing]);
});

it.each(['tel:5550100', 'file:///listing.html', '/listings/1'])(
  'drops a listing whose url is %s',
  async url => {
    respondWithListings([{ ...listing, id: '2', url }, listing]);

    expect(await api.search(query)).toEqual([listing]);
  },
);

it.each(['file:///photo.jpg', undefined])(
  'returns no photo when photoUrl is %s',
  async photoUrl => {
    respondWithListings([{ ...listing, photoUrl }]);

    expect(await api.search(query)).toEqual([{ ...listing, photoUrl: null }]);
  },
);

it.each([
  ['is not JSON', '<html></html>'],
  ['is not an array', '{}'],
  ['has a text price', JSON.stringify([{ ...listing, price: '$12' }])],
  ['has an invalid currency', JSON.stringify([{ ...listing, currency: '$' }])],
  [
    'has a price too large to store',
    JSON.stringify([{ ...listing, price: 1e12 }]),
  ],
  ['exceeds 1 MB', '[]'.padEnd(1_000_001)],
])('is unavailable when the response %s', async (_description, body) => {
  respondWith(body);

  await expect(api.search(query)).rejects.toMatchObject({
    reason: 'unavailable',
  });
});

it('is unavailable on an error status', async () => {
  respondWith('[]', 503);

  await expect(api.search(query)).rejects.toMatchObject({
    reason: 'unavailable',
  });
});

it('is unavailable when the response is incomplete after 10 seconds', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  handleRequest.mockImplementation((_request, response) => {
    response.write('[');
    jest.advanceTimersByTime(10_000);
  });

  await expect(api.search(query)).rejects.toMatchObject({
    reason: 'unavailable',
  });
});

it('is unavailable when no URL is configured', async () => {
  await expect(
    createMarketplaceApi(null, networkMonitor).search(query),
  ).rejects.toMatchObject({ reason: 'unavailable' });
});

it('is offline, with no request, when the device has no connection', async () => {
  networkMonitor.setOnline(false);

  await expect(api.search(query)).rejects.toMatchObject({ reason: 'offline' });
  expect(handleRequest).not.toHaveBeenCalled();
});

it('is offline when the connection drops during the request', async () => {
  handleRequest.mockImplementation(request => {
    networkMonitor.setOnline(false);
    request.socket.destroy();
  });

  await expect(api.search(query)).rejects.toMatchObject({ reason: 'offline' });
});
