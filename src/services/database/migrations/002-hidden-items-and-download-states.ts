import { defineRecordTable } from './001-initial-schema';

export const HIDDEN_ITEMS_AND_DOWNLOAD_STATES = [
  ...defineRecordTable('wishlist_deletion', {
    wishlist_id: ['TEXT', 'wishlistId'],
  }),
  "ALTER TABLE media_download ADD COLUMN download_state TEXT NOT NULL DEFAULT 'pending'",
  'ALTER TABLE media_download ADD COLUMN failure_count INTEGER NOT NULL DEFAULT 0',
];
