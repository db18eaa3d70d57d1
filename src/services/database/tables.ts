import { ENTITIES } from '@/types/records';

const DEVICE_ONLY_TABLES = [
  'device_state',
  'sync_queue',
  'media_upload',
  'media_download',
  'unknown_record',
  'replaced_edit',
] as const;

export const TABLES = [...ENTITIES, ...DEVICE_ONLY_TABLES];

export type Table = (typeof TABLES)[number];
