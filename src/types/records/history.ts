import { z } from 'zod';

import {
  calendarDateSchema,
  centsSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './fields';

export const stringSetSchema = z.object({
  instrumentId: idSchema,
  brand: z.string(),
  gauge: z.string(),
  stringCount: z.int().positive(),
  tuningId: idSchema,
  installedDate: calendarDateSchema,
  createdAt: timestampSchema,
});

export const customTuningSchema = z.object({
  name: nameSchema,
  /** One per string, from the string nearest the player's head, such as `Eb` or `F#`. */
  notes: z.array(z.string().regex(/^[A-G][#b]?$/)).min(1),
});

export const pickupSchema = z.object({
  instrumentId: idSchema,
  position: z.enum(['neck', 'middle', 'bridge', 'other']),
  make: z.string(),
  model: z.string(),
  active: z.boolean(),
  createdAt: timestampSchema,
});

/** Its id is `instrumentId`, so two devices cannot give one instrument two batteries. */
export const batterySchema = z.object({
  instrumentId: idSchema,
  type: z.string(),
  changedDate: calendarDateSchema,
});

export const customizationSchema = z.object({
  instrumentId: idSchema,
  date: calendarDateSchema,
  title: nameSchema,
  description: z.string(),
  costCents: centsSchema.nullable(),
  createdAt: timestampSchema,
});

export const valuationSchema = z.object({
  instrumentId: idSchema,
  date: calendarDateSchema,
  valueCents: centsSchema,
  createdAt: timestampSchema,
});

export const loanSchema = z.object({
  instrumentId: idSchema,
  kind: z.enum(['loan', 'repair']),
  borrower: nameSchema,
  lentDate: calendarDateSchema,
  dueDate: calendarDateSchema.nullable(),
  returnedDate: calendarDateSchema.nullable(),
  createdAt: timestampSchema,
});

export const missingReportSchema = z.object({
  instrumentId: idSchema,
  kind: z.enum(['lost', 'stolen']),
  date: calendarDateSchema,
  lastSeenLocation: z.string(),
  policeReference: z.string(),
  distinguishingMarks: z.string(),
  contact: z.string(),
  recoveredDate: calendarDateSchema.nullable(),
  createdAt: timestampSchema,
});
