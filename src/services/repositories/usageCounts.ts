import type { LabelEntity } from '@/types/instruments';
import type { Usage, WithUsage } from '@/types/settings';
import type { SqlReader } from '@/types/sql';
import { indexById } from '@/utils/collections';

import { RESOLVED_ITEMS } from './wishlists';

type ReferencedEntity = LabelEntity | 'instrument_type';

/** Each selects the referenced id, an instrument id and a wishlist item id. */
const REFERENCE_QUERIES: Record<ReferencedEntity, string> = {
  brand: `SELECT brand_id, id, NULL FROM instrument
          UNION ALL SELECT brand_id, NULL, id FROM ${RESOLVED_ITEMS}`,
  instrument_type: `SELECT type_id, id, NULL FROM instrument
                    UNION ALL SELECT type_id, NULL, id FROM ${RESOLVED_ITEMS}`,
  location: 'SELECT location_id, id, NULL FROM instrument',
  tag: `SELECT tag_id.value, instrument.id, NULL
        FROM instrument, json_each(instrument.tag_ids) AS tag_id`,
};

/** An item with `ids` stands for all those records, and counts each referencing record once. */
export const addUsageCounts = async <
  Item extends { id: string; ids?: string[] },
>(
  reader: SqlReader,
  entity: ReferencedEntity,
  items: Item[],
): Promise<WithUsage<Item>[]> => {
  const itemIdsByRecordId = Object.fromEntries(
    items.flatMap(({ id, ids = [id] }) => ids.map(recordId => [recordId, id])),
  );
  // The cast gives `record_id` the affinity that SQLite needs to index it for the join.
  const rows = await reader.query<Usage & { id: string }>(
    `WITH reference (record_id, instrument_id, wishlist_item_id) AS (${REFERENCE_QUERIES[entity]}),
          item (record_id, id) AS MATERIALIZED (SELECT CAST(key AS TEXT), value FROM json_each(?))
     SELECT item.id,
            count(DISTINCT instrument_id) AS instrumentCount,
            count(DISTINCT wishlist_item_id) AS wishlistItemCount
     FROM reference CROSS JOIN item USING (record_id)
     GROUP BY item.id`,
    [JSON.stringify(itemIdsByRecordId)],
  );
  const usagesById = indexById(rows);
  return items.map(item => ({
    ...item,
    instrumentCount: usagesById.get(item.id)?.instrumentCount ?? 0,
    wishlistItemCount: usagesById.get(item.id)?.wishlistItemCount ?? 0,
  }));
};
