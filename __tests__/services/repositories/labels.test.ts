import { listLabels, saveLabel } from '@/services/repositories/labels';
import { addUsageCounts } from '@/services/repositories/usageCounts';

import { createTestServices } from '../../support/app/createTestServices';
import { insertRecords } from '../../support/records/insertRecords';
import { insertInstrument } from '../../support/records/instruments';

it('accepts a rename that changes only the case', async () => {
  const services = await createTestServices();
  await insertRecords(services, 'brand', [{ id: 'a', name: 'Dbx' }]);

  await services.recordStore.write(transaction =>
    saveLabel(transaction, 'brand', { ids: ['a'], name: 'dbx' }),
  );

  expect(await listLabels(services.recordStore, 'brand')).toEqual([
    { id: 'a', ids: ['a'], name: 'dbx' },
  ]);
});

it('counts an instrument once when it has two tags with equal names', async () => {
  const services = await createTestServices();
  await insertRecords(services, 'tag', [
    { id: 'a', name: 'Vintage' },
    { id: 'b', name: 'Old' },
  ]);
  await insertInstrument(services, { tagNames: ['Vintage', 'Old'] });
  await insertInstrument(services, { tagNames: ['Old'] });
  await insertRecords(services, 'tag', [{ id: 'b', name: 'vintage' }]);
  const tags = await listLabels(services.recordStore, 'tag');

  expect(await addUsageCounts(services.recordStore, 'tag', tags)).toMatchObject(
    [{ name: 'Vintage', instrumentCount: 2 }],
  );
});
