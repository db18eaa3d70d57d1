import type { Entity, KnownEnvelope } from '@/types/records';
import type { SqlReader } from '@/types/sql';

import { compareRecords } from './compareRecords';

const PARENT_ENTITIES: Entity[] = [
  'instrument',
  'customization',
  'show',
  'wishlist',
];

/** Returns a check for whether one of `records` is hidden with a parent that stays deleted. */
export const loadHiddenRecordCheck = async (
  reader: SqlReader,
  records: KnownEnvelope[],
): Promise<(record: KnownEnvelope) => boolean> => {
  const parentTombstones = await compareRecords(
    reader,
    records.filter(
      ({ entity, deleted }) => deleted && PARENT_ENTITIES.includes(entity),
    ),
  );
  const deletedParentIds = new Set<unknown>(
    parentTombstones
      .filter(
        ({ outcome, stored }) =>
          outcome === 'deleted' || stored?.deleted !== false,
      )
      .map(({ incoming }) => incoming.id),
  );
  const deletedItemChangeIds = new Set(
    records
      .filter(({ entity }) => entity === 'wishlist_deletion')
      .flatMap(({ data }) => data.itemChangeIds),
  );

  return ({ entity, changeId, data }) => {
    if (entity === 'wishlist_item') {
      return (
        deletedParentIds.has(data.wishlistId) &&
        deletedItemChangeIds.has(changeId)
      );
    }
    return 'showId' in data
      ? deletedParentIds.has(data.showId)
      : deletedParentIds.has(data.instrumentId) ||
          deletedParentIds.has(data.customizationId);
  };
};
