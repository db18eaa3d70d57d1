import axios from 'axios';
import { z } from 'zod';

import {
  type Listing,
  type MarketplaceApi,
  MarketplaceError,
  type MarketplaceQuery,
} from '@/types/marketplace';
import type { NetworkMonitor } from '@/types/platform';
import { MAX_AMOUNT_CENTS } from '@/types/records/fields';
import { indexById } from '@/utils/collections';

const TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 1_000_000;
const MAX_LISTING_COUNT = 20;

const responseSchema = z.array(
  z.object({
    id: z.string().min(1),
    title: z.string().min(1),
    price: z
      .number()
      .nonnegative()
      .max(MAX_AMOUNT_CENTS / 100),
    currency: z.string().regex(/^[A-Z]{3}$/),
    condition: z.string(),
    photoUrl: z.string().nullish(),
    url: z.string(),
  }),
);

const isHttpUrl = (url: string): boolean => /^https?:\/\/[^\s/]\S*$/i.test(url);

const parseListings = (body: string): Listing[] => {
  const listingsById = indexById(responseSchema.parse(JSON.parse(body)));
  return [...listingsById.values()]
    .filter(listing => isHttpUrl(listing.url))
    .slice(0, MAX_LISTING_COUNT)
    .map(({ photoUrl, ...listing }) => ({
      ...listing,
      photoUrl: photoUrl && isHttpUrl(photoUrl) ? photoUrl : null,
    }));
};

/**
 * Enforces both limits by aborting. The XHR adapter ignores `maxContentLength`,
 * and on iOS `timeout` limits only the idle time between packets.
 */
const fetchResponseBody = async (
  searchUrl: string,
  query: MarketplaceQuery,
): Promise<string> => {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const { data } = await axios.get<string>(searchUrl, {
      params: { brand: query.brand, model: query.model, year: query.year },
      responseType: 'text',
      withCredentials: false,
      signal: controller.signal,
      onDownloadProgress: ({ loaded, total }) => {
        if ((total ?? loaded) > MAX_RESPONSE_BYTES) {
          controller.abort();
        }
      },
    });
    // Progress events are throttled, so a fast response can complete between two of them.
    if (data.length > MAX_RESPONSE_BYTES) {
      throw new Error(
        `Response length ${data.length} exceeds ${MAX_RESPONSE_BYTES}`,
      );
    }
    return data;
  } finally {
    clearTimeout(timeoutId);
  }
};

/** `searchUrl` is null in a build that has no marketplace. */
export const createMarketplaceApi = (
  searchUrl: string | null,
  networkMonitor: NetworkMonitor,
): MarketplaceApi => ({
  search: async query => {
    if (!(await networkMonitor.isOnline())) {
      throw new MarketplaceError('offline');
    }
    if (searchUrl === null) {
      throw new MarketplaceError('unavailable');
    }
    try {
      return parseListings(await fetchResponseBody(searchUrl, query));
    } catch {
      const isOnline = await networkMonitor.isOnline();
      throw new MarketplaceError(isOnline ? 'unavailable' : 'offline');
    }
  },
});
