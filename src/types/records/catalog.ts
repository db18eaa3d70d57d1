import { z } from 'zod';

import {
  calendarDateSchema,
  centsSchema,
  idSchema,
  mediaKeySchema,
  nameSchema,
  timestampSchema,
} from './fields';

export const MIN_YEAR = 1700;
export const MAX_RATING = 5;
export const MIN_SCALE_LENGTH_INCHES = 10;
export const MAX_SCALE_LENGTH_INCHES = 40;

export const conditionSchema = z.enum([
  'mint',
  'excellent',
  'very_good',
  'good',
  'fair',
  'poor',
  'not_working',
]);
export type Condition = z.infer<typeof conditionSchema>;

/** In display order. */
export const typeCategorySchema = z.enum([
  'guitars',
  'amps',
  'effects',
  'keys',
  'drums',
  'strings',
  'winds',
  'studio',
  'other',
]);
export type TypeCategory = z.infer<typeof typeCategorySchema>;

/** 0 means unrated. */
export const ratingSchema = z.int().min(0).max(MAX_RATING);

const guitarSpecsSchema = z.object({
  scaleLengthInches: z
    .number()
    .min(MIN_SCALE_LENGTH_INCHES)
    .max(MAX_SCALE_LENGTH_INCHES)
    .nullable(),
  stringCount: z.int().positive().nullable(),
  fretCount: z.int().min(0).nullable(),
  bodyWood: z.string().nullable(),
  neck: z.string().nullable(),
  pickupConfiguration: z.string().nullable(),
});
export type GuitarSpecs = z.infer<typeof guitarSpecsSchema>;

export const instrumentSchema = z.object({
  typeId: idSchema,
  brandId: idSchema.nullable(),
  model: nameSchema,
  year: z.int().min(MIN_YEAR).nullable(),
  serial: z.string().nullable(),
  color: z.string().nullable(),
  condition: conditionSchema.nullable(),
  locationId: idSchema.nullable(),
  purchasePriceCents: centsSchema.nullable(),
  purchaseDate: calendarDateSchema.nullable(),
  estimatedValueCents: centsSchema.nullable(),
  estimatedValueUpdatedAt: timestampSchema.nullable(),
  rating: ratingSchema,
  favorite: z.boolean(),
  tagIds: z.array(idSchema),
  notes: z.string(),
  status: z.enum(['owned', 'sold']),
  soldPriceCents: centsSchema.nullable(),
  soldDate: calendarDateSchema.nullable(),
  guitarSpecs: guitarSpecsSchema.nullable(),
  createdAt: timestampSchema,
});

export const photoSchema = z.object({
  instrumentId: idSchema,
  /** Set when the photo belongs to one of the instrument's customizations. */
  customizationId: idSchema.nullable(),
  mediaKey: mediaKeySchema,
  createdAt: timestampSchema,
});

export const customTypeSchema = z.object({
  name: nameSchema,
  category: typeCategorySchema,
  isGuitarLike: z.boolean(),
});

/** A brand, tag or location. */
export const labelSchema = z.object({ name: nameSchema });

/** Its id is the id of the parent: an instrument for photos, a show for song presets. */
export const sortOrderSchema = z.object({ childIds: z.array(idSchema) });

/** Its id is the month, as `YYYY-MM`. */
export const valueSnapshotSchema = z.object({
  totalValueCents: z.number().min(0),
  totalCostCents: z.number().min(0),
});

export const CURRENCY_RECORD_ID = 'currency';

export const currencySchema = z.object({
  code: z.string().regex(/^[A-Z]{3}$/),
});
