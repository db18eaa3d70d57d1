import { isEntity, type Entity } from '@/types/records';

const ENTITY_LABELS: Record<Entity, string> = {
  currency: 'Currency',
  brand: 'Brand',
  tag: 'Tag',
  location: 'Location',
  instrument_type: 'Custom type',
  tuning: 'Tuning',
  instrument: 'Instrument',
  photo: 'Photo',
  sort_order: 'Photo or song order',
  string_set: 'String set',
  pickup: 'Pickup',
  battery: 'Battery',
  customization: 'Mod',
  valuation: 'Value',
  loan: 'Loan',
  missing_report: 'Missing report',
  value_snapshot: 'Monthly total',
  wishlist: 'Wishlist',
  wishlist_item: 'Wishlist item',
  wishlist_deletion: 'Deleted wishlist',
  show: 'Show',
  song_preset: 'Song',
  packing_check: 'Packing list',
};

const FAILURE_REASONS: Record<string, string> = {
  quota_exceeded: 'Your account is full',
  record_too_large: 'Too much text to sync',
  payload_too_large: 'Too large to sync',
  network_error: 'The upload didn’t finish',
};

export const getEntityLabel = (entity: string): string =>
  isEntity(entity) ? ENTITY_LABELS[entity] : 'Item from a newer Tonecase';

export const getFailureReason = (errorCode: string): string =>
  FAILURE_REASONS[errorCode] ?? 'The server didn’t accept it';
