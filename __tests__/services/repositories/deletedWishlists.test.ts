import { millisecondsInDay } from 'date-fns/constants';

import { logEdits, revertEdits } from '@/services/database/editLog';
import { saveEditorFields } from '@/services/repositories/editorSave';
import { getEditorSource } from '@/services/repositories/editorSource';
import { purgeExpiredChildren } from '@/services/repositories/expiredChildren';
import {
  listCustomTypesWithUsage,
  replaceCustomType,
} from '@/services/repositories/instrumentTypes';
import { listLabels } from '@/services/repositories/labels';
import { addUsageCounts } from '@/services/repositories/usageCounts';
import {
  getWishlistItem,
  saveWishlistItem,
} from '@/services/repositories/wishlistItems';
import {
  deleteWishlist,
  listWishlists,
} from '@/services/repositories/wishlists';

import {
  createTestServices,
  type TestServices,
} from '../../support/app/createTestServices';
import { exportZip, importZip, openZip } from '../../support/features/backups';
import { insertRecords } from '../../support/records/insertRecords';
import { insertWishlistItem } from '../../support/records/wishlists';

let services: TestServices;
let itemId: string;

const saveList = () =>
  insertRecords(services, 'wishlist', [
    { id: 'someday', name: 'Someday', createdAt: 1 },
  ]);

const deleteList = () =>
  services.recordStore.write(transaction =>
    deleteWishlist(transaction, 'someday'),
  );

const getItem = () => getWishlistItem(services.recordStore, itemId);

beforeEach(async () => {
  services = await createTestServices();
  await saveList();
  await insertRecords(services, 'instrument_type', [
    { id: 'offset', name: 'Offset', category: 'guitars', isGuitarLike: true },
  ]);
  itemId = await insertWishlistItem(services, {
    wishlistId: 'someday',
    typeId: 'offset',
  });
});

describe('an item of a deleted list', () => {
  it('is in no list’s totals', async () => {
    await deleteList();

    expect(await listWishlists(services.recordStore)).toMatchObject([
      { name: 'My wishlist', openCount: 0, totalTargetCents: 0 },
    ]);
  });

  it('is hidden even when its updatedAt is later than the deletion’s', async () => {
    services.clock.advanceBy(millisecondsInDay);
    itemId = await insertWishlistItem(services, { wishlistId: 'someday' });
    services.clock.advanceBy(-millisecondsInDay);

    await deleteList();

    expect(await getItem()).toBeNull();
  });

  it('does not count as a use of its brand', async () => {
    const { recordStore } = services;
    const brands = await listLabels(recordStore, 'brand');

    await deleteList();

    expect(await addUsageCounts(recordStore, 'brand', brands)).toMatchObject([
      { name: 'Fender', wishlistItemCount: 0 },
    ]);
  });

  it('does not count as a use of its custom type', async () => {
    await deleteList();

    expect(await listCustomTypesWithUsage(services.recordStore)).toMatchObject([
      { name: 'Offset', wishlistItemCount: 0 },
    ]);
  });

  it('stays hidden when its custom type is replaced', async () => {
    await deleteList();

    await services.recordStore.write(transaction =>
      replaceCustomType(transaction, {
        typeId: 'offset',
        replacementTypeId: 'electric-guitar',
      }),
    );

    expect(await getItem()).toBeNull();
  });

  it('stays hidden when a "Bought" editor that was already open saves', async () => {
    const { recordStore, fileStorage } = services;
    const source = await getEditorSource(
      recordStore,
      { mode: 'buy', wishlistItemId: itemId },
      '2027-01-15',
    );
    await deleteList();

    await recordStore.write(transaction =>
      saveEditorFields(transaction, fileStorage, source, source.draft),
    );

    expect(await getItem()).toBeNull();
  });

  it('moves to the default list when its own editor saves a change', async () => {
    const initial = await getItem();
    await deleteList();

    await services.recordStore.write(transaction =>
      saveWishlistItem(transaction, {
        initial,
        fields: { ...initial, notes: 'Sunburst' },
      }),
    );

    expect(await getItem()).toMatchObject({
      wishlistId: 'default',
      notes: 'Sunburst',
    });
  });

  it('returns to the list on Undo', async () => {
    const { recordStore } = services;
    const { editLog } = await recordStore.write(transaction =>
      logEdits(transaction, logged => deleteWishlist(logged, 'someday')),
    );

    await recordStore.write(transaction => revertEdits(transaction, editLog));

    expect(await getItem()).toMatchObject({ wishlistId: 'someday' });
  });

  it('returns when an import restores the list', async () => {
    const zip = await exportZip(services);
    await deleteList();

    await importZip(services, zip, { restoresDeleted: true });

    expect(await getItem()).toMatchObject({ wishlistId: 'someday' });
  });

  it('stays hidden on a device that imports a backup', async () => {
    await deleteList();
    const target = await createTestServices();

    await importZip(target, await exportZip(services));

    expect(await getWishlistItem(target.recordStore, itemId)).toBeNull();
  });

  it('stays deleted after the purge, when an import restores deleted items', async () => {
    await deleteList();
    const zip = await exportZip(services);
    services.clock.advanceBy(31 * millisecondsInDay);
    await services.recordStore.write(purgeExpiredChildren);

    await importZip(services, zip, { restoresDeleted: true });

    expect(await getItem()).toBeNull();
  });

  it('is not counted in a backup’s preview, unlike one added later', async () => {
    await deleteList();
    await insertWishlistItem(services, { wishlistId: 'someday' });

    const { preview } = await openZip(
      await createTestServices(),
      await exportZip(services),
    );

    expect(preview.outcomes.new.countsByEntity).toEqual({
      brand: 1,
      instrument_type: 1,
      wishlist_item: 1,
    });
  });
});

it.each([
  [30, 1],
  [31, 0],
])(
  'restores a list after %i days with %i items',
  async (dayCount, expectedCount) => {
    await deleteList();
    services.clock.advanceBy(dayCount * millisecondsInDay);
    await services.recordStore.write(purgeExpiredChildren);

    await saveList();

    expect(await listWishlists(services.recordStore)).toMatchObject([
      { name: 'Someday', openCount: expectedCount },
    ]);
  },
);
