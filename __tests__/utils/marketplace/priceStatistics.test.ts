import {
  calculateAxisPercent,
  calculatePriceStatistics,
} from '@/utils/marketplace/priceStatistics';

const createListings = (prices, currency = 'USD') =>
  prices.map(price => ({ price, currency }));

it('orders prices by number for the range and the median', () => {
  expect(
    calculatePriceStatistics(createListings([1000, 90, 200]), 'USD'),
  ).toMatchObject({
    minimumCents: 9_000,
    medianCents: 20_000,
    maximumCents: 100_000,
  });
});

it('rounds the mean of the two middle prices to a whole cent', () => {
  expect(
    calculatePriceStatistics(createListings([19.99, 20]), 'USD'),
  ).toMatchObject({ medianCents: 2_000 });
});

it('excludes listings in another currency', () => {
  const listings = [
    ...createListings([100]),
    ...createListings([90_000], 'JPY'),
  ];

  expect(calculatePriceStatistics(listings, 'USD')).toMatchObject({
    pricesCents: [10_000],
  });
});

it('has no statistics when no listing is in the currency', () => {
  expect(calculatePriceStatistics(createListings([100]), 'EUR')).toBeNull();
});

it('positions a price in proportion to the axis', () => {
  expect(calculateAxisPercent(150, [300, 100])).toBe(25);
});

it('centers a price on an axis that has no span', () => {
  expect(calculateAxisPercent(100, [100, 100])).toBe(50);
});
