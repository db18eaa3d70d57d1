import { getValueOverview } from '@/services/repositories/valueOverview';

import { createTestServices } from '../../support/app/createTestServices';
import { insertMissingReport } from '../../support/records/custody';
import { insertInstrument } from '../../support/records/instruments';

const getOverviewOfGains = async (gainsCents: number[]) => {
  const services = await createTestServices();
  for (const gainCents of gainsCents) {
    await insertInstrument(services, {
      model: `Gain ${gainCents}`,
      purchasePriceCents: 1000,
      estimatedValueCents: 1000 + gainCents,
    });
  }
  return getValueOverview(services.recordStore);
};

it('ranks the three biggest gains by amount', async () => {
  const { biggestGains } = await getOverviewOfGains([10, 40, -50, 20, 30]);

  expect(biggestGains.map(instrument => instrument.model)).toEqual([
    'Gain 40',
    'Gain 30',
    'Gain 20',
  ]);
});

it('ranks only instruments that lost value as losses', async () => {
  const { biggestLosses } = await getOverviewOfGains([-10, 0, -50, 20]);

  expect(biggestLosses.map(instrument => instrument.model)).toEqual([
    'Gain -50',
    'Gain -10',
  ]);
});

it.each([
  ['has no purchase price', { estimatedValueCents: 900 }],
  ['is sold', { status: 'sold', purchasePriceCents: 100, soldPriceCents: 900 }],
] as const)('does not rank an instrument that %s', async (_, fields) => {
  const services = await createTestServices();
  await insertInstrument(services, fields);

  expect((await getValueOverview(services.recordStore)).biggestGains).toEqual(
    [],
  );
});

it('counts an instrument with two open reports as missing once', async () => {
  const services = await createTestServices();
  await insertInstrument(services, { id: 'guitar', estimatedValueCents: 900 });
  await insertMissingReport(services, { instrumentId: 'guitar' });
  await insertMissingReport(services, { instrumentId: 'guitar' });

  const { missing } = await getValueOverview(services.recordStore);

  expect(missing).toMatchObject({ itemCount: 1, totalValueCents: 900 });
});

it('does not count a sold instrument as missing', async () => {
  const services = await createTestServices();
  await insertInstrument(services, { id: 'guitar', status: 'sold' });
  await insertMissingReport(services, { instrumentId: 'guitar' });

  const { missing } = await getValueOverview(services.recordStore);

  expect(missing.itemCount).toBe(0);
});
