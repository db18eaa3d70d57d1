import { z } from 'zod';

import {
  currencySchema,
  customTypeSchema,
  instrumentSchema,
  labelSchema,
  photoSchema,
  sortOrderSchema,
  valueSnapshotSchema,
} from './catalog';
import { idSchema, mediaKeySchema, timestampSchema } from './fields';
import {
  batterySchema,
  customizationSchema,
  customTuningSchema,
  loanSchema,
  missingReportSchema,
  pickupSchema,
  stringSetSchema,
  valuationSchema,
} from './history';
import {
  packingCheckSchema,
  showSchema,
  songPresetSchema,
  wishlistDeletionSchema,
  wishlistItemSchema,
  wishlistSchema,
} from './planning';

/** Each key is also the name of the entity's table. */
export const DATA_SCHEMAS = {
  currency: currencySchema,
  brand: labelSchema,
  tag: labelSchema,
  location: labelSchema,
  instrument_type: customTypeSchema,
  tuning: customTuningSchema,
  instrument: instrumentSchema,
  photo: photoSchema,
  sort_order: sortOrderSchema,
  string_set: stringSetSchema,
  pickup: pickupSchema,
  battery: batterySchema,
  customization: customizationSchema,
  valuation: valuationSchema,
  loan: loanSchema,
  missing_report: missingReportSchema,
  value_snapshot: valueSnapshotSchema,
  wishlist: wishlistSchema,
  wishlist_item: wishlistItemSchema,
  wishlist_deletion: wishlistDeletionSchema,
  show: showSchema,
  song_preset: songPresetSchema,
  packing_check: packingCheckSchema,
};

export type Entity = keyof typeof DATA_SCHEMAS;

export const isEntity = (name: string): name is Entity =>
  Object.hasOwn(DATA_SCHEMAS, name);

export const ENTITIES = Object.keys(DATA_SCHEMAS).filter(isEntity);

export type RecordData<E extends Entity> = z.infer<(typeof DATA_SCHEMAS)[E]>;

/** A record that is not deleted, as queries return it. */
export type LiveRecord<E extends Entity> = RecordData<E> & { id: string };

export const recordEnvelopeSchema = z.object({
  entity: idSchema,
  id: idSchema,
  updatedAt: timestampSchema,
  changeId: idSchema,
  deleted: z.boolean(),
  /** Empty in a tombstone. */
  data: z.record(z.string(), z.unknown()),
  mediaKeys: z.array(mediaKeySchema),
});

/** One version of a record, as it is stored, synced and backed up. */
export type RecordEnvelope = z.infer<typeof recordEnvelopeSchema>;

export type RecordVersion = Pick<RecordEnvelope, 'updatedAt' | 'changeId'>;

/** An envelope whose entity and data this version of the app understands. */
export type KnownEnvelope = RecordEnvelope & { entity: Entity };

/** Validates without copying, so fields from a newer app version stay in `data`. */
export const isKnownEnvelope = (
  envelope: RecordEnvelope,
): envelope is KnownEnvelope =>
  isEntity(envelope.entity) &&
  (envelope.deleted ||
    DATA_SCHEMAS[envelope.entity].safeParse(envelope.data).success);
