import { listRecords } from '@/services/database/recordQueries';
import { updateRecord } from '@/services/database/recordWrites';
import {
  getWishlistItem,
  listWishlistItems,
  saveWishlistItem,
} from '@/services/repositories/wishlistItems';
import {
  deleteWishlist,
  listWishlists,
  renameWishlist,
} from '@/services/repositories/wishlists';
import { DuplicateNameError } from '@/types/errors';

import {
  createTestServices,
  type TestServices,
} from '../../support/app/createTestServices';
import {
  insertWishlist,
  insertWishlistItem,
} from '../../support/records/wishlists';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

const listSummaries = () => listWishlists(services.recordStore);

const listModels = async (limit: number) => {
  const items = await listWishlistItems(services.recordStore, 'default', limit);
  return items.map(item => item.model);
};

const renameList = (id: string, name: string) =>
  services.recordStore.write(transaction =>
    renameWishlist(transaction, { id, name }),
  );

describe('the default list', () => {
  it('is the only list of a fresh install', async () => {
    expect(await listSummaries()).toMatchObject([{ name: 'My wishlist' }]);
  });

  it('is omitted while it is empty and another list exists', async () => {
    await insertWishlist(services, 'Someday');

    expect(await listSummaries()).toMatchObject([{ name: 'Someday' }]);
  });

  it('deletes its own items and no others', async () => {
    const wishlistId = await insertWishlist(services, 'Someday');
    await insertWishlistItem(services, { wishlistId, model: 'Mustang' });
    await insertWishlistItem(services);

    await services.recordStore.write(transaction =>
      deleteWishlist(transaction, 'default'),
    );

    expect(
      await listRecords(services.recordStore, 'wishlist_item'),
    ).toMatchObject([{ model: 'Mustang' }]);
  });

  it('reserves its name while it is listed', async () => {
    await insertWishlistItem(services);

    await expect(insertWishlist(services, 'My wishlist')).rejects.toThrow(
      DuplicateNameError,
    );
  });

  it('keeps its items when it is renamed', async () => {
    await insertWishlistItem(services);

    await renameList('default', 'Next up');

    expect(await listSummaries()).toMatchObject([
      { name: 'Next up', openCount: 1 },
    ]);
  });
});

it('rejects a name that differs from another list’s only in case', async () => {
  await insertWishlist(services, 'Someday');

  await expect(insertWishlist(services, 'SOMEDAY')).rejects.toThrow(
    DuplicateNameError,
  );
});

it('lets a rename change only the case of a name', async () => {
  await renameList(await insertWishlist(services, 'someday'), 'Someday');

  expect(await listSummaries()).toMatchObject([{ name: 'Someday' }]);
});

it('totals the targets of open items only', async () => {
  await insertWishlistItem(services, { targetPriceCents: 10_000 });
  await insertWishlistItem(services, { targetPriceCents: null });
  await insertWishlistItem(services, { boughtInstrumentId: 'guitar' });

  expect(await listSummaries()).toMatchObject([
    {
      openCount: 2,
      boughtCount: 1,
      unpricedCount: 1,
      totalTargetCents: 10_000,
    },
  ]);
});

describe('the items of a list', () => {
  beforeEach(async () => {
    await insertWishlistItem(services, { model: 'High', priority: 1 });
    await insertWishlistItem(services, { model: 'Low', priority: 3 });
    await insertWishlistItem(services, {
      model: 'Bought',
      priority: 1,
      boughtInstrumentId: 'guitar',
    });
  });

  it('are ordered by priority, with bought items last', async () => {
    expect(await listModels(10)).toEqual(['High', 'Low', 'Bought']);
  });

  it('stop at the limit', async () => {
    expect(await listModels(1)).toEqual(['High']);
  });
});

it('keeps a change that synced in while the item was being edited', async () => {
  const { recordStore } = services;
  const id = await insertWishlistItem(services);
  const initial = await getWishlistItem(recordStore, id);
  await recordStore.write(transaction =>
    updateRecord(transaction, 'wishlist_item', id, { notes: 'Sunburst' }),
  );

  await recordStore.write(transaction =>
    saveWishlistItem(transaction, {
      initial,
      fields: { ...initial, priority: 1 },
    }),
  );

  expect(await getWishlistItem(recordStore, id)).toMatchObject({
    notes: 'Sunburst',
    priority: 1,
  });
});
