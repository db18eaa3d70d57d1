import type { InstrumentSummary } from './instruments';

export type MarketplaceQuery = {
  brand: string | null;
  model: string;
  year: number | null;
};

export type Listing = {
  id: string;
  title: string;
  /** In major units of `currency`, such as 1249.5. */
  price: number;
  /** ISO 4217 code. */
  currency: string;
  condition: string;
  photoUrl: string | null;
  url: string;
};

export class MarketplaceError extends Error {
  constructor(readonly reason: 'offline' | 'unavailable') {
    super(`Marketplace search failed with reason "${reason}"`);
  }
}

export type MarketplaceApi = {
  /** Returns at most 20 listings, or rejects with `MarketplaceError`. */
  search: (query: MarketplaceQuery) => Promise<Listing[]>;
};

/** The user's own amount, which the asking prices are compared with. */
export type ReferencePrice = { label: string; cents: number };

/** The instrument or wishlist item that a search is for. */
export type SearchSubject = Pick<
  InstrumentSummary,
  'brandName' | 'model' | 'year' | 'type' | 'color' | 'coverMediaKey'
> & {
  referencePrice: ReferencePrice | null;
  /** Null for a wishlist item or a sold instrument, which have no estimate to update. */
  ownedInstrumentId: string | null;
};

export type PriceStatistics = {
  /** In ascending order. */
  pricesCents: number[];
  minimumCents: number;
  medianCents: number;
  maximumCents: number;
};
