import type { SqlFragment, SqlReader } from '@/types/sql';
import type {
  WishlistItem,
  WishlistItemEdit,
  WishlistItemSummary,
} from '@/types/wishlist';
import { OTHER_TYPE } from '@/utils/builtInTypes';
import { pickChangedFields } from '@/utils/changes';
import { indexById } from '@/utils/collections';
import { findType } from '@/utils/editor/typeSearch';
import { formatInstrumentName } from '@/utils/instruments';

import { parseDataRow, type DataRow } from '../database/recordQueries';
import { createRecord, updateRecord } from '../database/recordWrites';
import type { Table } from '../database/tables';
import type { Transaction } from '../database/transaction';

import {
  INSTRUMENT_SUMMARY_TABLES,
  listInstrumentSummaries,
} from './instrumentSummaries';
import { listInstrumentTypes } from './instrumentTypes';
import { ensureLabel } from './labels';
import { RESOLVED_ITEMS, WISHLIST_TABLES } from './wishlists';

/** The tables that a `WishlistItemSummary` reads. */
export const WISHLIST_ITEM_TABLES: Table[] = [
  ...WISHLIST_TABLES,
  ...INSTRUMENT_SUMMARY_TABLES,
];

type ItemRow = DataRow & Pick<WishlistItemSummary, 'wishlistId' | 'brandName'>;

/** `clauses` filter, order and limit the rows of the table aliased as `item`. */
const queryItemSummaries = async (
  reader: SqlReader,
  clauses: SqlFragment,
): Promise<WishlistItemSummary[]> => {
  const rows = await reader.query<ItemRow>(
    `SELECT item.id, item.data, item.resolved_wishlist_id AS wishlistId, brand.name AS brandName
     FROM ${RESOLVED_ITEMS} AS item
     LEFT JOIN brand ON brand.id = item.brand_id
     ${clauses.sql}`,
    clauses.parameters,
  );
  const items = rows.map(({ id, data, ...references }) => ({
    ...parseDataRow<'wishlist_item'>({ id, data }),
    ...references,
  }));
  const [types, instruments] = await Promise.all([
    listInstrumentTypes(reader),
    listInstrumentSummaries(
      reader,
      items.flatMap(item => item.boughtInstrumentId ?? []),
    ),
  ]);
  const instrumentsById = indexById(instruments);

  return items.map(item => ({
    ...item,
    name: formatInstrumentName(item.brandName, item.model),
    type: findType(types, item.typeId) ?? OTHER_TYPE,
    boughtInstrument:
      item.boughtInstrumentId === null
        ? null
        : (instrumentsById.get(item.boughtInstrumentId) ?? null),
  }));
};

/** Returns open items by priority, then bought items. Ties are newest first. */
export const listWishlistItems = (
  reader: SqlReader,
  wishlistId: string,
  limit: number,
): Promise<WishlistItemSummary[]> =>
  queryItemSummaries(reader, {
    sql: `WHERE item.resolved_wishlist_id = ?
          ORDER BY iif(item.bought_instrument_id IS NULL, item.priority, NULL) NULLS LAST,
                   item.created_at DESC, item.id DESC
          LIMIT ?`,
    parameters: [wishlistId, limit],
  });

/** Returns null for an item that is missing or deleted. */
export const getWishlistItem = async (
  reader: SqlReader,
  id: string,
): Promise<WishlistItemSummary | null> => {
  const [item] = await queryItemSummaries(reader, {
    sql: 'WHERE item.id = ?',
    parameters: [id],
  });
  return item ?? null;
};

export const saveWishlistItem = async (
  transaction: Transaction,
  { initial, fields: { brandName, ...fields } }: WishlistItemEdit,
): Promise<void> => {
  if (initial === null) {
    await createRecord(transaction, 'wishlist_item', {
      ...fields,
      brandId: await ensureLabel(transaction, 'brand', brandName),
      boughtInstrumentId: null,
      createdAt: transaction.now,
    });
    return;
  }

  const changes: Partial<WishlistItem> = pickChangedFields(initial, fields);
  if (brandName !== initial.brandName) {
    changes.brandId = await ensureLabel(transaction, 'brand', brandName);
  }
  await updateRecord(transaction, 'wishlist_item', initial.id, changes);
};

/** Skips an item that was deleted, alone or with its list, while the instrument editor was open. */
export const markWishlistItemBought = async (
  transaction: Transaction,
  id: string,
  boughtInstrumentId: string,
): Promise<void> => {
  if ((await getWishlistItem(transaction, id)) !== null) {
    await updateRecord(transaction, 'wishlist_item', id, {
      boughtInstrumentId,
    });
  }
};
