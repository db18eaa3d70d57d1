import { z } from 'zod';

import type { Pickup } from '@/types/history';
import type { InstrumentType } from '@/types/instruments';
import { calendarDateSchema } from '@/types/records/fields';
import { pickupSchema } from '@/types/records/history';

import { createRequiredTextSchema, shortTextSchema } from '../fieldSchemas';

/** From the neck to the bridge. */
export const PICKUP_POSITIONS = pickupSchema.shape.position.options;

export const PICKUP_POSITION_LABELS: Record<Pickup['position'], string> = {
  neck: 'Neck',
  middle: 'Middle',
  bridge: 'Bridge',
  other: 'Other',
};

export const COMMON_PICKUP_MAKES = [
  'Seymour Duncan',
  'DiMarzio',
  'Fender',
  'Gibson',
  'EMG',
  'Fishman',
  'Bare Knuckle',
  'Lollar',
  'Fralin',
  'TV Jones',
  'Bartolini',
  'LR Baggs',
  'K&K',
];

export const COMMON_BATTERY_TYPES = [
  '9V',
  '18V (2 × 9V)',
  'AA',
  'AAA',
  'CR2032',
  'Rechargeable',
];

export const canHavePickups = ({ category }: InstrumentType): boolean =>
  !['amps', 'effects', 'studio'].includes(category);

export const comparePickupPositions = (first: Pickup, second: Pickup): number =>
  PICKUP_POSITIONS.indexOf(first.position) -
  PICKUP_POSITIONS.indexOf(second.position);

export const formatPickupName = ({ make, model }: Pickup): string =>
  `${make} ${model}`.trim();

export const pickupFormSchema = z
  .object({
    position: pickupSchema.shape.position,
    make: shortTextSchema,
    model: shortTextSchema,
    active: z.boolean(),
  })
  .refine(({ make, model }) => make !== '' || model !== '', {
    path: ['make'],
    message: 'Enter the make or the model',
  });

export const batteryFormSchema = z.object({
  type: createRequiredTextSchema('Enter the battery type'),
  changedDate: calendarDateSchema,
});
