import { logEdits, revertEdits } from '@/services/database/editLog';
import { getRecord, listRecords } from '@/services/database/recordQueries';
import { applyBulkEdit } from '@/services/repositories/bulkEdits';
import {
  deleteInstruments,
  revalueInstrument,
  updateInstrument,
} from '@/services/repositories/instruments';

import {
  createTestServices,
  type TestServices,
} from '../../support/app/createTestServices';
import { insertInstrument } from '../../support/records/instruments';

const SALE = { status: 'sold', soldPriceCents: 90_000, soldDate: '2027-01-10' };

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await insertInstrument(services, {
    id: 'guitar',
    estimatedValueCents: 95_000,
  });
});

/** Commits `write`, and returns the function that reverts it. */
const commitWrite = async write => {
  const { recordStore } = services;
  const { editLog } = await recordStore.write(transaction =>
    logEdits(transaction, write),
  );
  return () =>
    recordStore.write(transaction => revertEdits(transaction, editLog));
};

const updateGuitar = changes =>
  commitWrite(transaction => updateInstrument(transaction, 'guitar', changes));

const deleteGuitar = () =>
  commitWrite(transaction => deleteInstruments(transaction, ['guitar']));

const getGuitar = () => getRecord(services.recordStore, 'instrument', 'guitar');

describe('reverting an update', () => {
  it('restores only the fields that it changed', async () => {
    const revertSale = await updateGuitar(SALE);
    await updateGuitar({ notes: 'Refretted' });

    await revertSale();

    expect(await getGuitar()).toMatchObject({
      status: 'owned',
      soldPriceCents: null,
      notes: 'Refretted',
    });
  });

  it('keeps all of its fields when one has a newer value', async () => {
    const revertSale = await updateGuitar(SALE);
    await updateGuitar({ soldPriceCents: 85_000 });

    await revertSale();

    expect(await getGuitar()).toMatchObject({
      status: 'sold',
      soldPriceCents: 85_000,
    });
  });

  it('does not restore a record that was deleted since', async () => {
    const revertSale = await updateGuitar(SALE);
    await deleteGuitar();

    await revertSale();

    expect(await getGuitar()).toBeNull();
  });

  it('restores the first value of a field that was written twice', async () => {
    const revertRatings = await commitWrite(async transaction => {
      await updateInstrument(transaction, 'guitar', { rating: 3 });
      await updateInstrument(transaction, 'guitar', { rating: 5 });
    });

    await revertRatings();

    expect(await getGuitar()).toMatchObject({ rating: 0 });
  });
});

describe('reverting a deletion', () => {
  it('restores the record', async () => {
    const expected = await getGuitar();
    const revertDeletion = await deleteGuitar();

    await revertDeletion();

    expect(await getGuitar()).toEqual(expected);
  });

  it('keeps a newer version of the record', async () => {
    const revertDeletion = await deleteGuitar();
    await insertInstrument(services, { id: 'guitar', model: 'Jaguar' });

    await revertDeletion();

    expect(await getGuitar()).toMatchObject({ model: 'Jaguar' });
  });
});

describe('reverting a creation', () => {
  it('deletes only the new record', async () => {
    const revertValuation = await commitWrite(transaction =>
      revalueInstrument(transaction, 'guitar', 120_000),
    );

    await revertValuation();

    expect(await listRecords(services.recordStore, 'valuation')).toMatchObject([
      { valueCents: 95_000 },
    ]);
  });

  it('keeps a new label', async () => {
    const revertMove = await commitWrite(transaction =>
      applyBulkEdit(transaction, ['guitar'], {
        kind: 'move',
        locationName: 'Studio',
      }),
    );

    await revertMove();

    expect(await listRecords(services.recordStore, 'location')).toMatchObject([
      { name: 'Studio' },
    ]);
  });
});
