import { listRecords } from '@/services/database/recordQueries';
import { saveRecords, updateRecord } from '@/services/database/recordWrites';
import {
  applyBulkEdit,
  summarizeSelection,
} from '@/services/repositories/bulkEdits';
import { listInstrumentSummaries } from '@/services/repositories/instrumentSummaries';
import type { BulkEdit } from '@/types/collection';

import { createTestServices } from '../../support/app/createTestServices';
import {
  deleteInstrument,
  insertInstruments,
} from '../../support/records/instruments';

const IDS = ['first', 'second'];
const MOVE: BulkEdit = { kind: 'move', locationName: 'Studio' };

const createFixture = async () => {
  const { recordStore, database } = await createTestServices();
  await insertInstruments({ recordStore }, [
    {
      id: 'first',
      locationName: 'Garage',
      tagNames: ['Touring'],
      favorite: true,
    },
    { id: 'second' },
  ]);
  return {
    recordStore,
    database,
    applyEdit: (edit: BulkEdit) =>
      recordStore.write(transaction => applyBulkEdit(transaction, IDS, edit)),
    listInstruments: () => listInstrumentSummaries(recordStore, IDS),
  };
};

it('moves every instrument to a new location', async () => {
  const { applyEdit, listInstruments } = await createFixture();

  await applyEdit(MOVE);

  expect(await listInstruments()).toMatchObject([
    { locationName: 'Studio' },
    { locationName: 'Studio' },
  ]);
});

it('changes nothing when a write fails partway', async () => {
  const { recordStore, database, applyEdit, listInstruments } =
    await createFixture();
  database.failNextWrite(3);

  await expect(applyEdit(MOVE)).rejects.toThrow('disk is full');

  expect(await listInstruments()).toMatchObject([
    { locationName: 'Garage' },
    { locationName: null },
  ]);
  expect(await listRecords(recordStore, 'location')).toMatchObject([
    { name: 'Garage' },
  ]);
});

it('does not restore an instrument that was deleted after its selection', async () => {
  const { recordStore, applyEdit, listInstruments } = await createFixture();
  await deleteInstrument({ recordStore }, 'first');

  await applyEdit(MOVE);

  expect(await listInstruments()).toMatchObject([{ id: 'second' }]);
});

it('does not add a tag twice', async () => {
  const { applyEdit, listInstruments } = await createFixture();

  await applyEdit({ kind: 'addTag', tagName: 'touring' });

  const instruments = await listInstruments();
  expect(instruments.map(({ tagIds }) => tagIds.length)).toEqual([1, 1]);
});

it('removes a tag that two devices created under the same name', async () => {
  const { recordStore, applyEdit, listInstruments } = await createFixture();
  await recordStore.write(async transaction => {
    await saveRecords(transaction, 'tag', [
      { id: 'duplicate', name: 'touring' },
    ]);
    await updateRecord(transaction, 'instrument', 'second', {
      tagIds: ['duplicate'],
    });
  });

  await applyEdit({ kind: 'removeTag', tagName: 'Touring' });

  expect(await listInstruments()).toMatchObject([
    { tagIds: [] },
    { tagIds: [] },
  ]);
});

it.each([
  [['first'], { areAllFavorites: true, tagNames: ['Touring'] }],
  [['first', 'second'], { areAllFavorites: false, tagNames: ['Touring'] }],
  [[], { areAllFavorites: false, tagNames: [] }],
])('summarizes the selection %j', async (ids, expected) => {
  const { recordStore } = await createFixture();

  expect(await summarizeSelection(recordStore, ids)).toMatchObject(expected);
});
