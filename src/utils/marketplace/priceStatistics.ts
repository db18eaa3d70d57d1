import type { Listing, PriceStatistics } from '@/types/marketplace';

export const getPriceCents = (listing: Listing): number =>
  Math.round(listing.price * 100);

/** Counts only listings in `currencyCode`, since nothing is converted. Returns null when there are none. */
export const calculatePriceStatistics = (
  listings: Listing[],
  currencyCode: string,
): PriceStatistics | null => {
  const pricesCents = listings
    .filter(listing => listing.currency === currencyCode)
    .map(getPriceCents)
    .sort((first, second) => first - second);
  const middleIndex = (pricesCents.length - 1) / 2;
  const lowerMiddleCents = pricesCents[Math.floor(middleIndex)];
  const upperMiddleCents = pricesCents[Math.ceil(middleIndex)];
  if (lowerMiddleCents === undefined || upperMiddleCents === undefined) {
    return null;
  }
  return {
    pricesCents,
    minimumCents: Math.min(...pricesCents),
    medianCents: Math.round((lowerMiddleCents + upperMiddleCents) / 2),
    maximumCents: Math.max(...pricesCents),
  };
};

/** Returns the position of `cents`, from 0 to 100, on an axis that spans `axisPricesCents`. */
export const calculateAxisPercent = (
  cents: number,
  axisPricesCents: number[],
): number => {
  const startCents = Math.min(...axisPricesCents);
  const spanCents = Math.max(...axisPricesCents) - startCents;
  return spanCents === 0 ? 50 : ((cents - startCents) / spanCents) * 100;
};
