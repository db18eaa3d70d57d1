import { deleteRecords, updateRecord } from '@/services/database/recordWrites';

import { createTestServices } from '../../support/app/createTestServices';
import { insertRecords } from '../../support/records/insertRecords';
import { insertInstrument } from '../../support/records/instruments';

/** The instrument refers to the brand `maker`, which has not synced yet. */
const createFixture = async () => {
  const services = await createTestServices();
  const { recordStore } = services;
  const id = await insertInstrument(services, { model: 'Club' });
  const editInstrument = (changes: { brandId?: string; model?: string }) =>
    recordStore.write(transaction =>
      updateRecord(transaction, 'instrument', id, changes),
    );
  await editInstrument({ brandId: 'maker' });

  return {
    recordStore,
    editInstrument,
    saveBrand: (name: string) =>
      insertRecords(services, 'brand', [{ id: 'maker', name }]),
    readSortName: async () => {
      const [row] = await recordStore.query<{ sort_name: string }>(
        'SELECT sort_name FROM instrument',
      );
      return row?.sort_name.trim();
    },
  };
};

it('is the model while the brand is absent', async () => {
  const { readSortName } = await createFixture();

  expect(await readSortName()).toBe('club');
});

it('gains a brand that arrives after the instrument', async () => {
  const { saveBrand, readSortName } = await createFixture();

  await saveBrand('Höfner');

  expect(await readSortName()).toBe('hofner club');
});

it('follows a renamed brand', async () => {
  const { saveBrand, readSortName } = await createFixture();
  await saveBrand('Höfner');

  await saveBrand('Framus');

  expect(await readSortName()).toBe('framus club');
});

it('loses a deleted brand', async () => {
  const { recordStore, saveBrand, readSortName } = await createFixture();
  await saveBrand('Höfner');

  await recordStore.write(transaction =>
    deleteRecords(transaction, 'brand', ['maker']),
  );

  expect(await readSortName()).toBe('club');
});

it('follows an edited model', async () => {
  const { editInstrument, saveBrand, readSortName } = await createFixture();
  await saveBrand('Höfner');

  await editInstrument({ model: 'Violin Bass' });

  expect(await readSortName()).toBe('hofner violin bass');
});
