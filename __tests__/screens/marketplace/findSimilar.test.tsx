import { Linking } from 'react-native';

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import axios from 'axios';

import { createMarketplaceApi } from '@/api/marketplaceApi';
import { Illustration } from '@/components/display/Illustration';

import { openDetail, openTab } from '../../support/flows/navigation';
import { pressButton } from '../../support/flows/userActions';
import { createServicesWithGuitar } from '../../support/records/instruments';
import { createServicesWithItem } from '../../support/records/wishlists';

const createListing = (price, overrides = {}) => ({
  id: `${price}`,
  title: 'Used guitar',
  price,
  currency: 'USD',
  condition: 'Good',
  photoUrl: null,
  url: `https://shop.example/${price}`,
  ...overrides,
});

const LISTINGS = [
  createListing(800),
  createListing(1000),
  createListing(1500),
  createListing(90_000, { currency: 'JPY' }),
];

const searchForItem = async services => {
  await openTab(services, 'Wishlist');
  await pressButton(/^Find similar/);
};

const searchForGuitar = async ({ listings = LISTINGS, ...overrides } = {}) => {
  const services = await createServicesWithGuitar({
    estimatedValueCents: 95_000,
    ...overrides,
  });
  const search = jest
    .spyOn(services.marketplaceApi, 'search')
    .mockResolvedValue(listings);
  await openDetail(services);
  await pressButton('Find similar');
  await screen.findAllByRole('link');
  return search;
};

describe('listings', () => {
  it('searches once, by the instrument’s model and year', async () => {
    const search = await searchForGuitar({ year: 1964 });

    expect(search.mock.calls).toEqual([
      [{ brand: null, model: 'Stratocaster', year: 1964 }],
    ]);
  });

  it('opens a listing in the system browser', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await searchForGuitar();

    fireEvent.press(screen.getByLabelText('Used guitar, ¥90,000, Good'));

    expect(openUrl).toHaveBeenCalledWith('https://shop.example/90000');
  });

  it('replaces a photo that fails to load with a drawing', async () => {
    await searchForGuitar({
      listings: [
        createListing(800, { photoUrl: 'https://shop.example/1.jpg' }),
      ],
    });

    fireEvent(screen.getByTestId('listing-photo'), 'error');

    const drawing = within(screen.getByRole('link')).UNSAFE_getByType(
      Illustration,
    );
    expect(drawing.props.artwork.illustration).toBe('electric-guitar');
  });
});

describe('price comparison', () => {
  it('covers only the listings in the user’s currency', async () => {
    await searchForGuitar();

    expect(
      screen.getByLabelText('Median asking price, $1,000'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('3 listings from $800 to $1,500'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/^1 listing not in USD left out/),
    ).toBeOnTheScreen();
  });

  it('has no median when every listing is in another currency', async () => {
    await searchForGuitar({
      listings: [createListing(800, { currency: 'EUR' })],
    });

    expect(screen.getByText('No prices to compare')).toBeOnTheScreen();
  });

  it('uses the median as the estimated value until Undo', async () => {
    await searchForGuitar();

    await pressButton('Use as estimated value');
    expect(
      await screen.findByLabelText('Your value, $1,000'),
    ).toBeOnTheScreen();

    await pressButton('Undo');
    expect(await screen.findByLabelText('Your value, $950')).toBeOnTheScreen();
  });

  it('shows a wishlist item’s target, and offers no estimate', async () => {
    await searchForItem(await createServicesWithItem());

    expect(
      await screen.findByLabelText('Your target, $1,650'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Use as estimated value')).toBeNull();
  });
});

describe('states', () => {
  const searchOffline = async () => {
    const services = await createServicesWithItem();
    services.networkMonitor.setOnline(false);
    await searchForItem(services);
    return services;
  };

  it('acceptance 11: shows the offline message in airplane mode', async () => {
    await searchOffline();

    expect(await screen.findByText('Offline — try later')).toBeOnTheScreen();
  });

  it('searches again on reconnect', async () => {
    const { networkMonitor } = await searchOffline();
    await screen.findByText('Offline — try later');

    await act(async () => networkMonitor.setOnline(true));

    expect(
      await screen.findByText('Fender Jaguar, one owner'),
    ).toBeOnTheScreen();
  });

  it('says when there are no listings', async () => {
    await searchForItem(await createServicesWithItem({ model: 'Prototype' }));

    expect(await screen.findByText('No similar listings')).toBeOnTheScreen();
  });

  const searchWithOneFailure = async () => {
    const services = await createServicesWithItem();
    jest
      .spyOn(services.marketplaceApi, 'search')
      .mockRejectedValueOnce(new Error('search failed'));
    await searchForItem(services);
    await screen.findByText('Marketplace unavailable');
    return services;
  };

  it('retries a failed search', async () => {
    await searchWithOneFailure();

    await pressButton('Try again');

    expect(
      await screen.findByText('Fender Jaguar, one owner'),
    ).toBeOnTheScreen();
  });

  it('copies the search text while the marketplace is unavailable', async () => {
    const services = await searchWithOneFailure();

    await pressButton('Copy search text');

    expect(services.clipboard.copiedText).toBe('Fender Jaguar');
  });

  it('shares the search text while the marketplace is unavailable', async () => {
    const services = await searchWithOneFailure();

    await pressButton('Share search text');

    expect(services.shareSheet.sharedTexts).toEqual(['Fender Jaguar']);
  });
});

describe('with the HTTP client', () => {
  const searchWithTransport = async sendRequest => {
    jest.spyOn(axios, 'get').mockImplementation(sendRequest);
    const services = await createServicesWithItem();
    const marketplaceApi = createMarketplaceApi(
      '/search',
      services.networkMonitor,
    );
    await searchForItem({ ...services, marketplaceApi });
  };

  it.each([
    ['malformed', '<html></html>'],
    ['oversized', '[]'.padEnd(1_000_001)],
  ])('is unavailable when the reply is %s', async (_description, data) => {
    await searchWithTransport(async () => ({ data }));

    expect(
      await screen.findByText('Marketplace unavailable'),
    ).toBeOnTheScreen();
  });

  it('goes from loading to unavailable when the reply takes 10 seconds', async () => {
    await searchWithTransport(
      (_url, { signal }) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', reject),
        ),
    );
    await screen.findByText('Listings like');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(
      await screen.findByText('Marketplace unavailable'),
    ).toBeOnTheScreen();
  });
});
