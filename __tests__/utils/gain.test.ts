import { calculateInstrumentGain } from '@/utils/gain';

const instrument = {
  status: 'owned',
  purchasePriceCents: 80_000,
  estimatedValueCents: 95_000,
  soldPriceCents: null,
} as const;

it('subtracts the price from the estimate', () => {
  expect(calculateInstrumentGain(instrument)).toEqual({
    amountCents: 15_000,
    percent: 18.75,
  });
});

it('uses the sold price of a sold instrument', () => {
  const gain = calculateInstrumentGain({
    ...instrument,
    status: 'sold',
    soldPriceCents: 60_000,
  });

  expect(gain).toEqual({ amountCents: -20_000, percent: -25 });
});

it('has no percentage when the price is 0', () => {
  const gain = calculateInstrumentGain({
    ...instrument,
    purchasePriceCents: 0,
  });

  expect(gain).toEqual({ amountCents: 95_000, percent: null });
});

it('is null without a price', () => {
  expect(
    calculateInstrumentGain({ ...instrument, purchasePriceCents: null }),
  ).toBeNull();
});
