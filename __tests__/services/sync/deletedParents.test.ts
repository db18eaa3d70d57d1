import { millisecondsInDay } from 'date-fns/constants';

import { listRecords } from '@/services/database/recordQueries';
import { updateRecord } from '@/services/database/recordWrites';
import { deleteMod, listMods } from '@/services/repositories/mods';
import { listWishlistItems } from '@/services/repositories/wishlistItems';
import {
  deleteWishlist,
  listWishlists,
  renameWishlist,
} from '@/services/repositories/wishlists';

import type { TestServices } from '../../support/app/createTestServices';
import {
  advanceSync,
  createDevicePair,
  getSummary,
} from '../../support/features/syncDevices';
import { insertMod } from '../../support/records/history';
import { insertJpegPhoto } from '../../support/records/photos';
import {
  insertWishlist,
  insertWishlistItem,
} from '../../support/records/wishlists';

jest.useFakeTimers();

let phone: TestServices;
let tablet: TestServices;

beforeEach(async () => {
  ({ phone, tablet } = await createDevicePair());
});
afterEach(() => jest.clearAllTimers());

const advanceClocks = (milliseconds: number) =>
  [phone, tablet, phone.server].forEach(({ clock }) =>
    clock.advanceBy(milliseconds),
  );

const setOnline = (isOnline: boolean) =>
  [phone, tablet].forEach(device => device.networkMonitor.setOnline(isOnline));

/** Runs `writes` a minute apart while both devices are offline, then syncs them. */
const writeOffline = async (...writes: (() => Promise<unknown>)[]) => {
  await advanceSync();
  setOnline(false);
  for (const write of writes) {
    advanceClocks(60_000);
    await write();
  }
  setOnline(true);
  await advanceSync(5_000);
};

describe('a wishlist deleted on the phone', () => {
  let wishlistId: string;
  let itemId: string;

  beforeEach(async () => {
    wishlistId = await insertWishlist(phone, 'Someday');
    itemId = await insertWishlistItem(phone, { wishlistId });
  });

  const deleteList = (id = wishlistId) =>
    phone.recordStore.write(transaction => deleteWishlist(transaction, id));

  const renameList = (id = wishlistId) =>
    tablet.recordStore.write(transaction =>
      renameWishlist(transaction, { id, name: 'Next up' }),
    );

  const addItem = () =>
    insertWishlistItem(tablet, { wishlistId, model: 'Mustang' });

  const editItem = () =>
    tablet.recordStore.write(transaction =>
      updateRecord(transaction, 'wishlist_item', itemId, {
        model: 'Jag-Stang',
      }),
    );

  const getModelsByListName = async () => {
    const modelsByListName: Record<string, string[]> = {};
    for (const { id, name } of await listWishlists(phone.recordStore)) {
      const items = await listWishlistItems(phone.recordStore, id, 10);
      modelsByListName[name] = items.map(item => item.model);
    }
    return modelsByListName;
  };

  it('returns with its items when the tablet renames it later', async () => {
    await writeOffline(deleteList, renameList);

    expect(await getModelsByListName()).toEqual({ 'Next up': ['Jaguar'] });
  });

  it('keeps an unsynced item hidden when the tablet deletes the list too', async () => {
    await writeOffline(
      () => insertWishlistItem(phone, { wishlistId, model: 'Mustang' }),
      deleteList,
      () =>
        tablet.recordStore.write(transaction =>
          deleteWishlist(transaction, wishlistId),
        ),
    );

    expect(await getModelsByListName()).toEqual({ 'My wishlist': [] });
  });

  it('returns with its items when it was the default list', async () => {
    await insertWishlistItem(phone, { model: 'Mustang' });

    await writeOffline(
      () => deleteList('default'),
      () => renameList('default'),
    );

    expect(await getModelsByListName()).toMatchObject({
      'Next up': ['Mustang'],
    });
  });

  it.each([
    ['added before', [addItem, deleteList], 'Mustang'],
    ['added after', [deleteList, addItem], 'Mustang'],
    ['edited before', [editItem, deleteList], 'Jag-Stang'],
    ['edited after', [deleteList, editItem], 'Jag-Stang'],
  ])(
    'leaves an item that the tablet %s the deletion in the default list',
    async (_description, writes, expectedModel) => {
      await writeOffline(...writes);

      expect(await getModelsByListName()).toEqual({
        'My wishlist': [expectedModel],
      });
    },
  );

  it('keeps only the item that the tablet added after 31 days', async () => {
    await writeOffline(addItem, deleteList);
    advanceClocks(31 * millisecondsInDay);

    await phone.syncEngine.syncNow();

    expect(await listRecords(phone.recordStore, 'wishlist_item')).toMatchObject(
      [{ model: 'Mustang' }],
    );
  });

  it('causes no conflict when the tablet deletes it with other items', async () => {
    await writeOffline(deleteList, addItem, () =>
      tablet.recordStore.write(transaction =>
        deleteWishlist(transaction, wishlistId),
      ),
    );

    expect([await getSummary(phone), await getSummary(tablet)]).toMatchObject([
      { replacedEditCount: 0 },
      { replacedEditCount: 0 },
    ]);
  });
});

it('returns a deleted mod with its photo when another device edits it later', async () => {
  const modId = await insertMod(phone);
  const mediaKey = await insertJpegPhoto(phone, 'guitar', 16, modId);
  const [mod] = await listMods(phone.recordStore, 'guitar');

  await writeOffline(
    () => phone.recordStore.write(transaction => deleteMod(transaction, mod)),
    () =>
      tablet.recordStore.write(transaction =>
        updateRecord(transaction, 'customization', modId, { title: 'Setup' }),
      ),
  );

  expect(await listMods(phone.recordStore, 'guitar')).toMatchObject([
    { title: 'Setup', photos: [{ mediaKey }] },
  ]);
});
