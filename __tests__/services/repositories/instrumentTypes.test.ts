import { getRecord } from '@/services/database/recordQueries';
import {
  deleteCustomType,
  saveCustomType,
} from '@/services/repositories/instrumentTypes';

import {
  createTestServices,
  type TestServices,
} from '../../support/app/createTestServices';
import { insertRecords } from '../../support/records/insertRecords';
import { insertInstrument } from '../../support/records/instruments';

const FIELDS = {
  name: 'Theremin',
  category: 'other',
  isGuitarLike: false,
} as const;
const THEREMIN = { ...FIELDS, id: 'theremin' };

const changeCategoryToKeys = async ({ recordStore }: TestServices) => {
  await recordStore.write(transaction =>
    saveCustomType(transaction, {
      initial: THEREMIN,
      fields: { ...FIELDS, category: 'keys' },
    }),
  );
  return getRecord(recordStore, 'instrument_type', 'theremin');
};

it('keeps a rename that synced in during an edit of the category', async () => {
  const services = await createTestServices();
  await insertRecords(services, 'instrument_type', [
    { ...THEREMIN, name: 'Etherwave' },
  ]);

  expect(await changeCategoryToKeys(services)).toMatchObject({
    name: 'Etherwave',
    category: 'keys',
  });
});

it('edits a type whose name another device also created', async () => {
  const services = await createTestServices();
  await insertRecords(services, 'instrument_type', [
    THEREMIN,
    { ...THEREMIN, id: 'duplicate' },
  ]);

  expect(await changeCategoryToKeys(services)).toMatchObject({
    category: 'keys',
  });
});

it('refuses to delete a custom type that a sold instrument has', async () => {
  const services = await createTestServices();
  await insertRecords(services, 'instrument_type', [THEREMIN]);
  await insertInstrument(services, { typeId: 'theremin', status: 'sold' });

  await expect(
    services.recordStore.write(transaction =>
      deleteCustomType(transaction, 'theremin'),
    ),
  ).rejects.toThrow('typeId "theremin" is still referenced');
});
