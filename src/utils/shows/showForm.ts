import { addDays } from 'date-fns/addDays';
import { z } from 'zod';

import { showSchema } from '@/types/records/planning';
import type { Show } from '@/types/shows';

import { toCalendarDate, toLocalDate } from '../dates';
import {
  createRequiredTextSchema,
  longTextSchema,
  optionalTextSchema,
} from '../fieldSchemas';

const DEFAULT_TIME = '20:00';

export const showFormSchema = z.object({
  title: createRequiredTextSchema('Enter a title'),
  date: showSchema.shape.date,
  time: showSchema.shape.time,
  venue: optionalTextSchema,
  notes: longTextSchema,
});

export type ShowFormValues = z.input<typeof showFormSchema>;

export const toShowFormValues = (
  show: Show | null,
  date: string,
): ShowFormValues => ({
  title: show?.title ?? '',
  date,
  time: show?.time ?? DEFAULT_TIME,
  venue: show?.venue ?? '',
  notes: show?.notes ?? '',
});

/** A duplicate starts on the day after its original, and never in the past. */
export const getDuplicateDate = (
  originalDate: string,
  today: string,
): string =>
  originalDate < today
    ? today
    : toCalendarDate(addDays(toLocalDate(originalDate), 1));
