import { z } from 'zod';

import {
  calendarDateSchema,
  centsSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './fields';

export const MAX_CAPO_FRET = 12;

export const wishlistSchema = z.object({
  name: nameSchema,
  createdAt: timestampSchema,
});

export const wishlistItemSchema = z.object({
  wishlistId: idSchema,
  typeId: idSchema.nullable(),
  brandId: idSchema.nullable(),
  model: nameSchema,
  targetPriceCents: centsSchema.nullable(),
  /** 1 is the highest. */
  priority: z.literal([1, 2, 3]),
  notes: z.string(),
  boughtInstrumentId: idSchema.nullable(),
  createdAt: timestampSchema,
});

/**
 * The item versions that a wishlist held on the device that deleted it, which a tombstone
 * cannot carry. Two devices can delete the same list, so each deletion has its own id.
 */
export const wishlistDeletionSchema = z.object({
  wishlistId: idSchema,
  itemChangeIds: z.array(idSchema),
});

export const showSchema = z.object({
  title: nameSchema,
  date: calendarDateSchema,
  /** Wall time at the venue, as `HH:mm`. */
  time: z.iso.time({ precision: -1 }),
  venue: z.string().nullable(),
  status: z.enum(['planned', 'done', 'cancelled']),
  notes: z.string(),
  createdAt: timestampSchema,
});

export const songPresetSchema = z.object({
  /** Null for a preset in the song library. */
  showId: idSchema.nullable(),
  songTitle: nameSchema,
  instrumentId: idSchema,
  tuningId: idSchema.nullable(),
  capo: z.int().min(0).max(MAX_CAPO_FRET),
  ampSettings: z.array(z.object({ key: z.string(), value: z.string() })),
  /** In signal chain order. */
  effects: z.array(z.object({ name: z.string(), settings: z.string() })),
  createdAt: timestampSchema,
});

/** Its id is `showId:instrumentId`, so each checkbox syncs on its own. */
export const packingCheckSchema = z.object({
  showId: idSchema,
  instrumentId: idSchema,
  packed: z.boolean(),
});
