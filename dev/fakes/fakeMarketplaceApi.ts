import {
  type Listing,
  type MarketplaceApi,
  MarketplaceError,
  type MarketplaceQuery,
} from '@/types/marketplace';
import type { NetworkMonitor } from '@/types/platform';

const LISTING_TEMPLATES = [
  { detail: 'with original case', condition: 'Excellent', priceFactor: 1.08 },
  { detail: 'one owner', condition: 'Very good', priceFactor: 1 },
  { detail: 'recently serviced', condition: 'Very good', priceFactor: 0.96 },
  { detail: 'barely played', condition: 'Mint', priceFactor: 1.22 },
  { detail: 'player grade', condition: 'Good', priceFactor: 0.84 },
  { detail: 'studio use only', condition: 'Excellent', priceFactor: 1.12 },
  { detail: 'toured, repaired', condition: 'Fair', priceFactor: 0.69 },
  {
    detail: 'ships from Berlin',
    condition: 'Good',
    priceFactor: 0.9,
    currency: 'EUR',
  },
];

/** Typical US dollar prices of some models in the sample data. */
const PRICE_BY_MODEL = new Map([
  ['AC15', 650],
  ['Bluesbreaker', 2450],
  ['CE-2', 260],
  ['D-28', 3800],
  ['Jaguar', 1750],
  ['Les Paul Standard', 2600],
  ['Precision Bass', 2900],
  ['Stratocaster', 18_000],
  ['TS9', 400],
]);
const DEFAULT_PRICE = 1200;

const createListings = ({
  brand,
  model,
  year,
}: MarketplaceQuery): Listing[] => {
  const name = [year, brand, model].filter(Boolean).join(' ');
  const typicalPrice = PRICE_BY_MODEL.get(model) ?? DEFAULT_PRICE;

  return LISTING_TEMPLATES.map(
    ({ detail, condition, priceFactor, currency = 'USD' }, index) => ({
      id: `listing-${index + 1}`,
      title: `${name}, ${detail}`,
      price: Math.round(typicalPrice * priceFactor),
      currency,
      condition,
      photoUrl: null,
      url: `https://example.com/listings/${index + 1}`,
    }),
  );
};

/**
 * Returns canned listings named after the query. A model that contains "prototype" has
 * no listings, and one that contains "unavailable" fails with that reason.
 */
export const createFakeMarketplaceApi = (
  networkMonitor: NetworkMonitor,
): MarketplaceApi => ({
  search: async query => {
    if (!(await networkMonitor.isOnline())) {
      throw new MarketplaceError('offline');
    }
    if (/unavailable/i.test(query.model)) {
      throw new MarketplaceError('unavailable');
    }
    return /prototype/i.test(query.model) ? [] : createListings(query);
  },
});
