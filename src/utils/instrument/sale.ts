import { z } from 'zod';

import type { Instrument } from '@/types/instruments';
import { calendarDateSchema } from '@/types/records/fields';

import { createRequiredMoneySchema } from '../fieldSchemas';

export type SaleFields = Pick<
  Instrument,
  'status' | 'soldPriceCents' | 'soldDate'
>;

type SaleFormValues = { soldPriceCents: string; soldDate: string };

export const UNSOLD_FIELDS: SaleFields = {
  status: 'owned',
  soldPriceCents: null,
  soldDate: null,
};

/** Also true when the dates are equal, or either is unknown. */
export const isPurchaseBeforeSale = (
  purchaseDate: string | null,
  soldDate: string | null,
): boolean =>
  purchaseDate === null || soldDate === null || purchaseDate <= soldDate;

export const createSaleFormSchema = (
  decimalSeparator: string,
  purchaseDate: string | null,
): z.ZodType<SaleFields, SaleFormValues> =>
  z
    .object({
      soldPriceCents: createRequiredMoneySchema(
        decimalSeparator,
        'Enter the sold price',
      ),
      soldDate: calendarDateSchema.refine(
        soldDate => isPurchaseBeforeSale(purchaseDate, soldDate),
        'Choose a date on or after the purchase date',
      ),
    })
    .transform((sale): SaleFields => ({ status: 'sold', ...sale }));
