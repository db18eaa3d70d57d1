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
