import { DuplicateNameError } from '@/types/errors';
import type { SqlReader } from '@/types/sql';
import type { WishlistSummary } from '@/types/wishlist';
import { indexById } from '@/utils/collections';
import { getNameKey } from '@/utils/searchText';

import { listRecords } from '../database/recordQueries';
import {
  createRecord,
  deleteRecords,
  updateRecord,
  updateRecords,
} from '../database/recordWrites';
import { queryIds } from '../database/sql';
import type { Transaction } from '../database/transaction';

/**
 * Has no record. It holds every item without a live list: those added before the first list
 * existed, and those whose list was deleted on another device.
 */
const DEFAULT_WISHLIST = { id: 'default', name: 'My wishlist' };

/** A subquery of the live items. `resolved_wishlist_id` is the list that displays each one. */
export const RESOLVED_ITEMS = `(
  SELECT wishlist_item.*,
         coalesce(wishlist.id, '${DEFAULT_WISHLIST.id}') AS resolved_wishlist_id
  FROM wishlist_item
  LEFT JOIN wishlist ON wishlist.id = wishlist_item.wishlist_id AND wishlist.deleted = 0
  WHERE wishlist_item.deleted = 0
)`;

const TOTALS_QUERY = `
  SELECT resolved_wishlist_id AS id,
         sum(bought_instrument_id IS NULL) AS openCount,
         count(bought_instrument_id) AS boughtCount,
         sum(bought_instrument_id IS NULL AND target_price_cents IS NULL) AS unpricedCount,
         total(iif(bought_instrument_id IS NULL, target_price_cents, 0)) AS totalTargetCents
  FROM ${RESOLVED_ITEMS}
  GROUP BY resolved_wishlist_id`;

const EMPTY_TOTALS = {
  openCount: 0,
  boughtCount: 0,
  unpricedCount: 0,
  totalTargetCents: 0,
};

/** Oldest first. The default list is included when it has items or no other list exists. */
export const listWishlists = async (
  reader: SqlReader,
): Promise<WishlistSummary[]> => {
  const [records, totals] = await Promise.all([
    listRecords(reader, 'wishlist', { orderBy: 'created_at, id' }),
    reader.query<Omit<WishlistSummary, 'name' | 'isDefault'>>(TOTALS_QUERY),
  ]);
  const totalsById = indexById(totals);
  const needsDefault =
    records.length === 0 || totalsById.has(DEFAULT_WISHLIST.id);
  const wishlists = needsDefault ? [DEFAULT_WISHLIST, ...records] : records;

  return wishlists.map(({ id, name }) => ({
    ...(totalsById.get(id) ?? EMPTY_TOTALS),
    id,
    name,
    isDefault: id === DEFAULT_WISHLIST.id,
  }));
};

const listItemIds = (
  reader: SqlReader,
  wishlistId: string,
): Promise<string[]> =>
  queryIds(
    reader,
    `SELECT id FROM ${RESOLVED_ITEMS} WHERE resolved_wishlist_id = ?`,
    [wishlistId],
  );

const assertNameIsUnused = async (
  reader: SqlReader,
  name: string,
  renamedId?: string,
): Promise<void> => {
  const wishlists = await listWishlists(reader);
  const isUsed = wishlists.some(
    wishlist =>
      wishlist.id !== renamedId &&
      getNameKey(wishlist.name) === getNameKey(name),
  );
  if (isUsed) {
    throw new DuplicateNameError('wishlist', name);
  }
};

/** Returns the id of the new list. Throws `DuplicateNameError` when another list has `name`. */
export const createWishlist = async (
  transaction: Transaction,
  name: string,
): Promise<string> => {
  await assertNameIsUnused(transaction, name);
  return createRecord(transaction, 'wishlist', {
    name,
    createdAt: transaction.now,
  });
};

/** Returns the id of the renamed list. The default list becomes a record, with a new id. */
export const renameWishlist = async (
  transaction: Transaction,
  { id, name }: Pick<WishlistSummary, 'id' | 'name'>,
): Promise<string> => {
  await assertNameIsUnused(transaction, name, id);
  if (id === DEFAULT_WISHLIST.id) {
    // A `createdAt` of 0 keeps the list first.
    const wishlistId = await createRecord(transaction, 'wishlist', {
      name,
      createdAt: 0,
    });
    const itemIds = await listItemIds(transaction, id);
    await updateRecords(transaction, 'wishlist_item', itemIds, () => ({
      wishlistId,
    }));
    return wishlistId;
  }
  await updateRecord(transaction, 'wishlist', id, { name });
  return id;
};

/** Also deletes the list's items. */
export const deleteWishlist = async (
  transaction: Transaction,
  id: string,
): Promise<void> => {
  const itemIds = await listItemIds(transaction, id);
  await deleteRecords(transaction, 'wishlist', [id]);
  await deleteRecords(transaction, 'wishlist_item', itemIds);
};
