import { millisecondsInDay } from 'date-fns/constants';

import { listRecords } from '@/services/database/recordQueries';
import { deleteRecords } from '@/services/database/recordWrites';
import { purgeExpiredChildren } from '@/services/repositories/expiredChildren';
import {
  deleteInstruments,
  updateInstrument,
} from '@/services/repositories/instruments';
import { getInstrumentSummary } from '@/services/repositories/instrumentSummaries';

import {
  createTestServices,
  type TestServices,
} from '../../support/app/createTestServices';
import { insertInstrument } from '../../support/records/instruments';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

const saveChanges = (id: string, changes) =>
  services.recordStore.write(transaction =>
    updateInstrument(transaction, id, changes),
  );

const listValuations = () => listRecords(services.recordStore, 'valuation');

it('reuses a brand whose name differs only in case', async () => {
  await insertInstrument(services, { brandName: 'Fender' });
  await insertInstrument(services, { brandName: 'FENDER' });

  expect(await listRecords(services.recordStore, 'brand')).toMatchObject([
    { name: 'Fender' },
  ]);
});

it('reads a deleted brand as empty', async () => {
  const id = await insertInstrument(services, { brandName: 'Fender' });
  const [brand] = await listRecords(services.recordStore, 'brand');

  await services.recordStore.write(transaction =>
    deleteRecords(transaction, 'brand', [brand.id]),
  );

  expect(await getInstrumentSummary(services.recordStore, id)).toMatchObject({
    brandName: null,
    name: 'Stratocaster',
  });
});

it('adds a dated valuation when the estimate changes', async () => {
  const id = await insertInstrument(services, { estimatedValueCents: 95_000 });
  services.clock.advanceBy(millisecondsInDay);

  await saveChanges(id, { estimatedValueCents: 99_000 });

  expect(await listValuations()).toMatchObject([
    { date: '2027-01-15', valueCents: 95_000 },
    { date: '2027-01-16', valueCents: 99_000 },
  ]);
});

it('adds no valuation when another field changes', async () => {
  const id = await insertInstrument(services, { estimatedValueCents: 95_000 });

  await saveChanges(id, { serial: 'L1234' });

  expect(await listValuations()).toHaveLength(1);
});

it('merges guitar specs field by field', async () => {
  const id = await insertInstrument(services);
  await saveChanges(id, { guitarSpecs: { bodyWood: 'Alder' } });

  await saveChanges(id, { guitarSpecs: { fretCount: 21 } });

  const { guitarSpecs } = await getInstrumentSummary(services.recordStore, id);
  expect(guitarSpecs).toMatchObject({ bodyWood: 'Alder', fretCount: 21 });
});

it.each([
  [30, 1],
  [31, 0],
])(
  '%i days after a deletion, keeps %i valuations',
  async (dayCount, expectedCount) => {
    const id = await insertInstrument(services, {
      estimatedValueCents: 95_000,
    });
    await services.recordStore.write(transaction =>
      deleteInstruments(transaction, [id]),
    );
    services.clock.advanceBy(dayCount * millisecondsInDay);

    await services.recordStore.write(purgeExpiredChildren);

    expect(await listValuations()).toHaveLength(expectedCount);
  },
);
