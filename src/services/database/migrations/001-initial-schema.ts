/** Column name to its type and the field of `data` that it is generated from. */
type GeneratedColumns = Record<string, ['TEXT' | 'INTEGER', string]>;

// A tombstone's `data` is empty, so all its generated columns are NULL.
export const defineRecordTable = (
  table: string,
  columns: GeneratedColumns = {},
): string[] => [
  `CREATE TABLE ${table} (
    id TEXT NOT NULL PRIMARY KEY,
    updated_at INTEGER NOT NULL,
    change_id TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    ${Object.entries(columns)
      .map(
        ([name, [type, field]]) =>
          `${name} ${type} AS (data ->> '$.${field}') STORED,`,
      )
      .join('\n')}
    search_text TEXT NOT NULL,
    media_keys TEXT NOT NULL,
    data TEXT NOT NULL
  )`,
  `CREATE INDEX ${table}_with_media ON ${table} (media_keys) WHERE media_keys <> '[]'`,
];

const defineInstrumentChildTable = (
  table: string,
  columns: GeneratedColumns = {},
): string[] => [
  ...defineRecordTable(table, {
    instrument_id: ['TEXT', 'instrumentId'],
    ...columns,
  }),
  `CREATE INDEX ${table}_by_instrument ON ${table} (instrument_id)`,
];

// Records are written with REPLACE, so an edit or a deletion fires an insert trigger too.
const defineSortNameTrigger = (table: string, idColumn: string): string =>
  `CREATE TRIGGER ${table}_updates_sort_name AFTER INSERT ON ${table} BEGIN
    UPDATE instrument
    SET sort_name = coalesce(
      (SELECT brand.search_text || ' ' FROM brand WHERE brand.id = brand_id AND brand.deleted = 0),
      ''
    ) || search_text
    WHERE ${idColumn} = NEW.id;
  END`;

const NAME: GeneratedColumns = { name: ['TEXT', 'name'] };
const DATE: GeneratedColumns = { date: ['TEXT', 'date'] };
const CREATED_AT: GeneratedColumns = { created_at: ['INTEGER', 'createdAt'] };

const CATALOG_TABLES = [
  ...defineRecordTable('currency'),
  ...defineRecordTable('brand', NAME),
  ...defineRecordTable('tag', NAME),
  ...defineRecordTable('location', NAME),
  ...defineRecordTable('instrument_type'),
  ...defineRecordTable('tuning'),
  ...defineRecordTable('sort_order'),
  ...defineRecordTable('value_snapshot'),
  ...defineRecordTable('instrument', {
    status: ['TEXT', 'status'],
    type_id: ['TEXT', 'typeId'],
    brand_id: ['TEXT', 'brandId'],
    location_id: ['TEXT', 'locationId'],
    tag_ids: ['TEXT', 'tagIds'],
    favorite: ['INTEGER', 'favorite'],
    rating: ['INTEGER', 'rating'],
    purchase_date: ['TEXT', 'purchaseDate'],
    purchase_price_cents: ['INTEGER', 'purchasePriceCents'],
    estimated_value_cents: ['INTEGER', 'estimatedValueCents'],
    estimated_value_updated_at: ['INTEGER', 'estimatedValueUpdatedAt'],
    sold_price_cents: ['INTEGER', 'soldPriceCents'],
  }),
  `ALTER TABLE instrument ADD COLUMN value_cents INTEGER AS (
    iif(status = 'sold', sold_price_cents, coalesce(estimated_value_cents, purchase_price_cents))
  )`,
  // The name includes the brand's, and a generated column cannot read another table.
  'ALTER TABLE instrument ADD COLUMN sort_name TEXT',
  defineSortNameTrigger('instrument', 'id'),
  defineSortNameTrigger('brand', 'brand_id'),
  // Holds every column that a filter, a sort or a total reads, so that none loads `data`.
  `CREATE INDEX instrument_by_value ON instrument (
    status, value_cents DESC, sort_name, id, purchase_price_cents, purchase_date, rating,
    favorite, estimated_value_updated_at, type_id, brand_id, location_id, tag_ids
  )`,
  'CREATE INDEX instrument_by_type ON instrument (type_id, status, value_cents)',
  'CREATE INDEX instrument_by_brand ON instrument (brand_id, status, value_cents)',
  'CREATE INDEX instrument_by_location ON instrument (location_id, status, value_cents)',
  ...defineInstrumentChildTable('photo', {
    customization_id: ['TEXT', 'customizationId'],
    media_key: ['TEXT', 'mediaKey'],
  }),
  'CREATE INDEX photo_by_media_key ON photo (media_key)',
];

const HISTORY_TABLES = [
  ...defineInstrumentChildTable('string_set', {
    installed_date: ['TEXT', 'installedDate'],
    ...CREATED_AT,
  }),
  ...defineInstrumentChildTable('pickup', CREATED_AT),
  ...defineInstrumentChildTable('battery', {
    changed_date: ['TEXT', 'changedDate'],
  }),
  ...defineInstrumentChildTable('customization', {
    cost_cents: ['INTEGER', 'costCents'],
    ...DATE,
    ...CREATED_AT,
  }),
  ...defineInstrumentChildTable('valuation', { ...DATE, ...CREATED_AT }),
  ...defineInstrumentChildTable('loan', {
    kind: ['TEXT', 'kind'],
    lent_date: ['TEXT', 'lentDate'],
    due_date: ['TEXT', 'dueDate'],
    returned_date: ['TEXT', 'returnedDate'],
    ...CREATED_AT,
  }),
  ...defineInstrumentChildTable('missing_report', {
    kind: ['TEXT', 'kind'],
    recovered_date: ['TEXT', 'recoveredDate'],
    ...DATE,
    ...CREATED_AT,
  }),
  `CREATE VIEW active_loan AS
    SELECT * FROM loan WHERE deleted = 0 AND returned_date IS NULL`,
  `CREATE VIEW active_missing_report AS
    SELECT * FROM missing_report WHERE deleted = 0 AND recovered_date IS NULL`,
];

const PLANNING_TABLES = [
  ...defineRecordTable('wishlist', CREATED_AT),
  ...defineRecordTable('wishlist_item', {
    wishlist_id: ['TEXT', 'wishlistId'],
    type_id: ['TEXT', 'typeId'],
    brand_id: ['TEXT', 'brandId'],
    target_price_cents: ['INTEGER', 'targetPriceCents'],
    priority: ['INTEGER', 'priority'],
    bought_instrument_id: ['TEXT', 'boughtInstrumentId'],
    ...CREATED_AT,
  }),
  'CREATE INDEX wishlist_item_by_wishlist ON wishlist_item (wishlist_id)',
  ...defineRecordTable('show', { ...DATE, time: ['TEXT', 'time'] }),
  ...defineInstrumentChildTable('song_preset', {
    show_id: ['TEXT', 'showId'],
    ...CREATED_AT,
  }),
  'CREATE INDEX song_preset_by_show ON song_preset (show_id)',
  ...defineRecordTable('packing_check', { show_id: ['TEXT', 'showId'] }),
  'CREATE INDEX packing_check_by_show ON packing_check (show_id)',
];

const ENVELOPE_COLUMNS = `
  entity TEXT NOT NULL,
  id TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  change_id TEXT NOT NULL,
  deleted INTEGER NOT NULL,
  media_keys TEXT NOT NULL,
  data TEXT NOT NULL`;

const DEVICE_ONLY_TABLES = [
  'CREATE TABLE device_state (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL)',
  `CREATE TABLE sync_queue (
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    state TEXT NOT NULL DEFAULT 'pending',
    error_code TEXT,
    ancestor_change_ids TEXT,
    PRIMARY KEY (entity, id)
  ) WITHOUT ROWID`,
  `CREATE TABLE media_upload (
    media_key TEXT NOT NULL PRIMARY KEY,
    upload_state TEXT NOT NULL DEFAULT 'pending',
    remote_key TEXT,
    error_code TEXT
  ) WITHOUT ROWID`,
  'CREATE INDEX media_upload_by_state ON media_upload (upload_state)',
  'CREATE TABLE media_download (media_key TEXT NOT NULL PRIMARY KEY) WITHOUT ROWID',
  `CREATE TABLE unknown_record (${ENVELOPE_COLUMNS}, PRIMARY KEY (id, entity))`,
  `CREATE TABLE replaced_edit (
    ${ENVELOPE_COLUMNS},
    origin TEXT NOT NULL DEFAULT 'thisDevice',
    PRIMARY KEY (entity, id, change_id)
  )`,
];

export const INITIAL_SCHEMA = [
  ...CATALOG_TABLES,
  ...HISTORY_TABLES,
  ...PLANNING_TABLES,
  ...DEVICE_ONLY_TABLES,
];
