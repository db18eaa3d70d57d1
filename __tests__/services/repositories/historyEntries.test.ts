import { saveBattery } from '@/services/repositories/electronics';
import { saveEntry } from '@/services/repositories/historyEntries';
import { RecordNotFoundError } from '@/types/errors';

import { createTestServices } from '../../support/app/createTestServices';

const NEW_ENTRY = { instrumentId: 'deleted', initial: null };

it('refuses an entry for an instrument that no longer exists', async () => {
  const { recordStore } = await createTestServices();

  const write = recordStore.write(transaction =>
    saveEntry(transaction, 'pickup', {
      ...NEW_ENTRY,
      fields: { position: 'neck', make: 'EMG', model: '81', active: true },
    }),
  );

  await expect(write).rejects.toThrow(RecordNotFoundError);
});

it('refuses a battery for an instrument that no longer exists', async () => {
  const { recordStore } = await createTestServices();

  const write = recordStore.write(transaction =>
    saveBattery(transaction, {
      ...NEW_ENTRY,
      fields: { type: '9V', changedDate: '2027-01-15' },
    }),
  );

  await expect(write).rejects.toThrow(RecordNotFoundError);
});
