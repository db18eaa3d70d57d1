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
import type { Table } from '../database/tables';
import type { Transaction } from '../database/transaction';

/**
 * Has no record. It holds the visible items without a live list: those added before the first
 * list existed, and those added or edited while another device deleted their list.
 */
const DEFAULT_WISHLIST = { id: 'default', name: 'My wishlist' };

/** The tables that `RESOLVED_ITEMS` reads. */
export const WISHLIST_TABLES: Table[] = [
  'wishlist',
  'wishlist_item',
  'wishlist_deletion',
];

/** A subquery of the ids of the items that were deleted with their list, and return with it. */
export const HIDDEN_ITEM_IDS = `(
  SELECT id FROM wishlist_item
  WHERE (wishlist_id, change_id) IN (
    SELECT wishlist.id, item_change_id.value
    FROM wishlist
    JOIN wishlist_deletion ON wishlist_deletion.wishlist_id = wishlist.id
    JOIN json_each(wishlist_deletion.data, '$.itemChangeIds') AS item_change_id
    WHERE wishlist.deleted = 1
  )
)`;

/** A subquery of the visible items. `resolved_wishlist_id` is the list that displays each one. */
export const RESOLVED_ITEMS = `(
  SELECT wishlist_item.*,
         coalesce(wishlist.id, '${DEFAULT_WISHLIST.id}') AS resolved_wishlist_id
  FROM wishlist_item
  LEFT JOIN wishlist ON wishlist.id = wishlist_item.wishlist_id AND wishlist.deleted = 0
  WHERE wishlist_item.deleted = 0 AND wishlist_item.id NOT IN ${HIDDEN_ITEM_IDS}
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

const listItemVersions = (reader: SqlReader, wishlistId: string) =>
  reader.query<{ id: string; changeId: string }>(
    `SELECT id, change_id AS changeId FROM ${RESOLVED_ITEMS} WHERE resolved_wishlist_id = ?`,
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
    const items = await listItemVersions(transaction, id);
    const itemIds = items.map(item => item.id);
    await updateRecords(transaction, 'wishlist_item', itemIds, () => ({
      wishlistId,
    }));
    return wishlistId;
  }
  await updateRecord(transaction, 'wishlist', id, { name });
  return id;
};

/** Hides the list's items, for `purgeExpiredChildren`. The default list is only its items. */
export const deleteWishlist = async (
  transaction: Transaction,
  id: string,
): Promise<void> => {
  const items = await listItemVersions(transaction, id);
  if (id === DEFAULT_WISHLIST.id) {
    const itemIds = items.map(item => item.id);
    await deleteRecords(transaction, 'wishlist_item', itemIds);
    return;
  }
  const itemChangeIds = items.map(item => item.changeId);
  await createRecord(transaction, 'wishlist_deletion', {
    wishlistId: id,
    itemChangeIds,
  });
  await deleteRecords(transaction, 'wishlist', [id]);
};
