import { millisecondsInDay } from 'date-fns/constants';

import type { Entity } from '@/types/records';

import { deleteRecords } from '../database/recordWrites';
import { IN_JSON_ARRAY, queryIds } from '../database/sql';
import type { Transaction } from '../database/transaction';

import { HIDDEN_ITEM_IDS } from './wishlists';

/** Until then, a later edit on another device can restore the parent with its children. */
const RETENTION_MS = 30 * millisecondsInDay;

type Parent = { entity: Entity; isDeleted: string; childEntities: Entity[] };

const PARENTS: Parent[] = [
  {
    entity: 'instrument',
    // Only a tombstone has no status, and `status` is indexed.
    isDeleted: 'status IS NULL',
    // Song presets stay, and show that the instrument was removed.
    childEntities: [
      'photo',
      'string_set',
      'pickup',
      'battery',
      'customization',
      'valuation',
      'loan',
      'missing_report',
    ],
  },
  {
    entity: 'customization',
    // Only a tombstone has no instrument, and `instrument_id` is indexed.
    isDeleted: 'instrument_id IS NULL',
    childEntities: ['photo'],
  },
  {
    entity: 'show',
    isDeleted: 'deleted = 1',
    childEntities: ['song_preset', 'packing_check'],
  },
  {
    entity: 'wishlist',
    isDeleted: 'deleted = 1',
    childEntities: ['wishlist_item', 'wishlist_deletion'],
  },
];

/** Tombstones the hidden children of parents deleted more than 30 days ago. */
export const purgeExpiredChildren = async (
  transaction: Transaction,
): Promise<void> => {
  for (const { entity, isDeleted, childEntities } of PARENTS) {
    const parentIds = await queryIds(
      transaction,
      `SELECT id FROM ${entity} WHERE ${isDeleted} AND updated_at < ?`,
      [transaction.now - RETENTION_MS],
    );
    if (parentIds.length === 0) {
      continue;
    }

    for (const childEntity of childEntities) {
      // The other items of a deleted wishlist are in the default list.
      const isHidden =
        childEntity === 'wishlist_item' ? `id IN ${HIDDEN_ITEM_IDS}` : 'TRUE';
      const childIds = await queryIds(
        transaction,
        `SELECT id FROM ${childEntity} WHERE ${entity}_id ${IN_JSON_ARRAY} AND ${isHidden}`,
        [JSON.stringify(parentIds)],
      );
      await deleteRecords(transaction, childEntity, childIds);
    }
    await deleteRecords(transaction, 'sort_order', parentIds);
  }
};
