import { deleteRecords } from '@/services/database/recordWrites';
import { listValueBreakdown } from '@/services/repositories/valueBreakdown';

import { createTestServices } from '../../support/app/createTestServices';
import { insertRecords } from '../../support/records/insertRecords';
import { insertInstrument } from '../../support/records/instruments';

it('sums owned instruments by type, from the most valuable', async () => {
  const services = await createTestServices();
  await insertInstrument(services, {
    estimatedValueCents: 95_000,
    purchasePriceCents: 80_000,
  });
  await insertInstrument(services, { purchasePriceCents: 40_050 });
  await insertInstrument(services, { typeId: 'amp' });
  await insertInstrument(services, {
    typeId: 'bass',
    status: 'sold',
    soldPriceCents: 500_000,
  });

  expect(await listValueBreakdown(services.recordStore, 'type')).toMatchObject([
    { name: 'Electric Guitar', itemCount: 2, valueCents: 135_050 },
    { name: 'Amp', itemCount: 1, valueCents: 0 },
  ]);
});

it('counts an unknown type as Other Gear', async () => {
  const services = await createTestServices();
  await insertInstrument(services, {
    typeId: 'other',
    estimatedValueCents: 100,
  });
  await insertInstrument(services, {
    typeId: 'deleted-type',
    estimatedValueCents: 200,
  });

  expect(await listValueBreakdown(services.recordStore, 'type')).toMatchObject([
    {
      name: 'Other Gear',
      itemCount: 2,
      valueCents: 300,
      filter: { typeIds: ['other'] },
    },
  ]);
});

it('merges brands with equal names', async () => {
  const services = await createTestServices();
  await insertRecords(services, 'brand', [
    { id: 'a', name: 'Höfner' },
    { id: 'b', name: 'Vox' },
  ]);
  await insertInstrument(services, {
    brandName: 'Höfner',
    estimatedValueCents: 100,
  });
  await insertInstrument(services, {
    brandName: 'Vox',
    estimatedValueCents: 200,
  });
  await insertRecords(services, 'brand', [{ id: 'b', name: 'HÖFNER' }]);

  expect(await listValueBreakdown(services.recordStore, 'brand')).toMatchObject(
    [
      {
        name: 'Höfner',
        itemCount: 2,
        valueCents: 300,
        filter: { brandIds: ['a', 'b'] },
      },
    ],
  );
});

it('counts a deleted location as no location', async () => {
  const services = await createTestServices();
  await insertRecords(services, 'location', [{ id: 'attic', name: 'Attic' }]);
  await insertInstrument(services, {
    locationName: 'Attic',
    estimatedValueCents: 100,
  });
  await insertInstrument(services, { estimatedValueCents: 200 });
  await services.recordStore.write(transaction =>
    deleteRecords(transaction, 'location', ['attic']),
  );

  expect(
    await listValueBreakdown(services.recordStore, 'location'),
  ).toMatchObject([
    {
      name: 'No location',
      itemCount: 2,
      valueCents: 300,
      filter: { locationIds: [null] },
    },
  ]);
});
