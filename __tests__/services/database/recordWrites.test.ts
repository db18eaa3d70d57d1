import { getEnvelopes } from '@/services/database/envelopes';
import { mergeRecords } from '@/services/database/recordMerge';
import {
  deleteRecords,
  saveRecord,
  updateRecord,
} from '@/services/database/recordWrites';
import { RecordNotFoundError } from '@/types/errors';

import {
  createTestServices,
  type TestServices,
} from '../../support/app/createTestServices';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  services.clock.setTime(new Date(5_000));
});

const saveBrand = (name: string) =>
  services.recordStore.write(transaction =>
    saveRecord(transaction, 'brand', { id: 'b1', name }),
  );

const deleteBrand = () =>
  services.recordStore.write(transaction =>
    deleteRecords(transaction, 'brand', ['b1']),
  );

const mergeBrand = (updatedAt: number, changeId: string, data) =>
  services.recordStore.write(transaction =>
    mergeRecords(
      transaction,
      [
        {
          entity: 'brand',
          id: 'b1',
          updatedAt,
          changeId,
          deleted: false,
          data,
          mediaKeys: [],
        },
      ],
      { enqueue: false },
    ),
  );

const getBrandEnvelope = async () =>
  (await getEnvelopes(services.recordStore, 'brand', ['b1'])).get('b1');

const listQueuedRecords = () =>
  services.recordStore.query('SELECT entity, id FROM sync_queue');

describe('a local write', () => {
  it('queues the record for sync', async () => {
    await saveBrand('Fender');

    expect(await listQueuedRecords()).toEqual([{ entity: 'brand', id: 'b1' }]);
  });

  it('outranks a stored version from the future', async () => {
    await mergeBrand(9_000, 'a', { name: 'Fendr' });

    await saveBrand('Fender');

    expect(await getBrandEnvelope()).toMatchObject({ updatedAt: 9_001 });
  });

  it('keeps fields from a newer app version', async () => {
    await mergeBrand(1, 'a', { name: 'Fendr', country: 'US' });

    await saveBrand('Fender');

    expect((await getBrandEnvelope()).data).toEqual({
      name: 'Fender',
      country: 'US',
    });
  });

  it('keeps the stamp when the content is unchanged', async () => {
    await saveBrand('Fender');
    services.clock.advanceBy(1_000);

    await saveBrand('Fender');

    expect(await getBrandEnvelope()).toMatchObject({ updatedAt: 5_000 });
  });

  it('stores SQL syntax, NUL and a lone surrogate as text', async () => {
    const name = "'); DROP TABLE brand; --\0\ud800";

    await saveBrand(name);

    expect((await getBrandEnvelope()).data).toEqual({ name });
  });

  it('leaves a tombstone with empty data on delete', async () => {
    await saveBrand('Fender');

    await deleteBrand();

    expect(await getBrandEnvelope()).toEqual(
      expect.objectContaining({ deleted: true, data: {} }),
    );
  });

  it('rejects an update of a deleted record', async () => {
    await saveBrand('Fender');
    await deleteBrand();

    const update = services.recordStore.write(transaction =>
      updateRecord(transaction, 'brand', 'b1', { name: 'Gibson' }),
    );

    await expect(update).rejects.toThrow(RecordNotFoundError);
  });

  it('stores nothing when queueing fails', async () => {
    services.database.failNextWrite(1);

    await expect(saveBrand('Fender')).rejects.toThrow('disk is full');

    expect(await getBrandEnvelope()).toBeUndefined();
  });

  it('announces the changed tables', async () => {
    const listener = jest.fn();
    services.recordStore.subscribe(listener);

    await saveBrand('Fender');

    expect(listener.mock.calls).toEqual([[new Set(['brand', 'sync_queue'])]]);
  });
});

describe('a merge', () => {
  it('ignores an older version', async () => {
    await saveBrand('Fender');

    await mergeBrand(4_999, 'z', { name: 'Older' });

    expect((await getBrandEnvelope()).data).toEqual({ name: 'Fender' });
  });

  it('breaks a tie on changeId, bytewise', async () => {
    await mergeBrand(1, 'Z', { name: 'Uppercase' });

    await mergeBrand(1, 'a', { name: 'Lowercase' });

    expect((await getBrandEnvelope()).data).toEqual({ name: 'Lowercase' });
  });
});
