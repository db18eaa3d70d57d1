import { saveRecord } from '@/services/database/recordWrites';
import {
  listValueSnapshots,
  refreshValueSnapshot,
} from '@/services/repositories/valueSnapshots';

import {
  createTestServices,
  type TestServices,
} from '../../support/app/createTestServices';
import { insertInstrument } from '../../support/records/instruments';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

it('totals the estimate, or else the price, of owned instruments', async () => {
  await insertInstrument(services, {
    purchasePriceCents: 80_000,
    estimatedValueCents: 95_000,
  });
  await insertInstrument(services, { purchasePriceCents: 1_999 });
  await insertInstrument(services, {
    purchasePriceCents: 500,
    status: 'sold',
    soldPriceCents: 700,
  });

  expect(await listValueSnapshots(services.recordStore)).toEqual([
    { id: '2027-01', totalValueCents: 96_999, totalCostCents: 81_999 },
  ]);
});

it('starts a new snapshot at local midnight on a year end', async () => {
  services.clock.setTime(new Date(2026, 11, 31, 23, 59));
  await insertInstrument(services, { estimatedValueCents: 100 });

  services.clock.setTime(new Date(2027, 0, 1, 0, 0));
  await insertInstrument(services, { estimatedValueCents: 200 });

  expect(await listValueSnapshots(services.recordStore)).toMatchObject([
    { id: '2026-12', totalValueCents: 100 },
    { id: '2027-01', totalValueCents: 300 },
  ]);
});

it('writes no snapshot for a collection without amounts', async () => {
  await insertInstrument(services);

  expect(await listValueSnapshots(services.recordStore)).toEqual([]);
});

it('keeps a snapshot from another device while local totals are unchanged', async () => {
  const snapshot = { id: '2027-01', totalValueCents: 900, totalCostCents: 0 };
  await insertInstrument(services, { estimatedValueCents: 100 });
  await services.recordStore.write(transaction =>
    saveRecord(transaction, 'value_snapshot', snapshot),
  );

  await services.recordStore.write(refreshValueSnapshot);

  expect(await listValueSnapshots(services.recordStore)).toEqual([snapshot]);
});
