import { deleteCustomType } from '@/services/repositories/instrumentTypes';

import { createTestServices } from '../../support/createTestServices';
import { insertInstrument } from '../../support/insertInstrument';
import { insertRecords } from '../../support/insertRecords';

it('refuses to delete a custom type that a sold instrument has', async () => {
  const services = await createTestServices();
  await insertRecords(services, 'instrument_type', [
    {
      id: 'theremin',
      name: 'Theremin',
      category: 'other',
      isGuitarLike: false,
    },
  ]);
  await insertInstrument(services, { typeId: 'theremin', status: 'sold' });

  await expect(
    services.recordStore.write(transaction =>
      deleteCustomType(transaction, 'theremin'),
    ),
  ).rejects.toThrow('typeId "theremin" is still referenced');
});
