import type { AppServices } from '@/services/appServices';
import { saveRecords } from '@/services/database/recordWrites';
import type { Entity, LiveRecord } from '@/types/records';

/** Skips the repositories' checks, so it can set up what only a sync produces, such as equal names. */
export const insertRecords = <E extends Entity>(
  { recordStore }: Pick<AppServices, 'recordStore'>,
  entity: E,
  records: LiveRecord<E>[],
) =>
  recordStore.write(transaction => saveRecords(transaction, entity, records));
