import { z } from 'zod';

import type { EntryFields } from '@/types/history';
import { calendarDateSchema } from '@/types/records/fields';

import { createRequiredMoneySchema } from '../fieldSchemas';

type ValuationFormValues = { valueCents: string; date: string };

export const createValueSchema = (
  decimalSeparator: string,
): z.ZodType<number, string> =>
  createRequiredMoneySchema(decimalSeparator, 'Enter the value');

export const createValuationFormSchema = (
  decimalSeparator: string,
): z.ZodType<EntryFields<'valuation'>, ValuationFormValues> =>
  z.object({
    valueCents: createValueSchema(decimalSeparator),
    date: calendarDateSchema,
  });
