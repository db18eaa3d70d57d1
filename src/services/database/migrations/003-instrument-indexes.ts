export const INSTRUMENT_INDEXES = [
  // Has the columns of `instrument_by_value`, so that a page in name order needs no full scan.
  `CREATE INDEX instrument_by_name ON instrument (
    status, sort_name, id, value_cents, purchase_price_cents, purchase_date, rating,
    favorite, estimated_value_updated_at, type_id, brand_id, location_id, tag_ids
  )`,
  // Orders the gains, and is the smallest index that covers the collection's totals.
  `CREATE INDEX owned_instrument_by_gain ON instrument (
    value_cents - purchase_price_cents, value_cents, purchase_price_cents
  ) WHERE status = 'owned'`,
];
