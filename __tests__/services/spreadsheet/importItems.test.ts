import { listRecords } from '@/services/database/recordQueries';
import { calculateMatchTotals } from '@/services/repositories/collectionOverview';
import { calculateOwnedTotals } from '@/services/repositories/collectionTotals';
import { importItems } from '@/services/spreadsheet/importItems';
import { CancelledError } from '@/types/errors';
import { DEFAULT_FILTER } from '@/utils/instruments';

import { createTestServices } from '../../support/app/createTestServices';
import {
  previewContent,
  readFixture,
} from '../../support/features/spreadsheets';

const importCleanFile = async () => {
  const { recordStore } = await createTestServices();
  const { items } = await previewContent(readFixture('clean.csv'));
  await recordStore.write(transaction => importItems(transaction, items));
  return recordStore;
};

it('adds the items to the total value', async () => {
  expect(await calculateOwnedTotals(await importCleanFile())).toMatchObject({
    itemCount: 3,
    totalValueCents: 306_999,
  });
});

it('makes an accented brand searchable without its accent', async () => {
  const filter = { ...DEFAULT_FILTER, searchText: 'hofner' };

  expect(
    await calculateMatchTotals(await importCleanFile(), filter),
  ).toMatchObject({
    owned: { itemCount: 1 },
  });
});

it('writes nothing when it is cancelled after the first chunk', async () => {
  const { recordStore } = await createTestServices();
  const { items } = await previewContent(
    `Brand,Model\n${'Vox,AC15\n'.repeat(600)}`,
  );
  const controller = new AbortController();
  const progress = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };

  await expect(
    recordStore.write(transaction => importItems(transaction, items, progress)),
  ).rejects.toThrow(CancelledError);

  expect(await listRecords(recordStore, 'instrument')).toEqual([]);
  expect(await listRecords(recordStore, 'brand')).toEqual([]);
});
