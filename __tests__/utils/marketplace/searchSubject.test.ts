import { toInstrumentSubject } from '@/utils/marketplace/searchSubject';

const instrument = {
  id: 'guitar',
  status: 'owned',
  purchasePriceCents: 80_000,
  estimatedValueCents: null,
  soldPriceCents: null,
};

it('compares an instrument that has no estimate with its purchase price', () => {
  expect(toInstrumentSubject(instrument).referencePrice).toEqual({
    label: 'You paid',
    cents: 80_000,
  });
});

it('compares a sold instrument with its sold price, and has no estimate to update', () => {
  expect(
    toInstrumentSubject({
      ...instrument,
      status: 'sold',
      soldPriceCents: 90_000,
    }),
  ).toMatchObject({
    referencePrice: { label: 'Sold for', cents: 90_000 },
    ownedInstrumentId: null,
  });
});
