import { z } from 'zod';

import type { InstrumentSort } from './instruments';

export const DEFAULT_COLLECTION_SORT: InstrumentSort = {
  field: 'value',
  direction: 'descending',
};

/** A missing or invalid stored value reads as its default. */
export const preferencesSchema = z.object({
  theme: z.enum(['system', 'dark', 'light']).catch('system'),
  collectionLayout: z.enum(['grid', 'list']).catch('grid'),
  collectionSort: z
    .object({
      field: z.enum(['name', 'purchaseDate', 'value', 'rating']),
      direction: z.enum(['ascending', 'descending']),
    })
    .catch(DEFAULT_COLLECTION_SORT),
  /** A copy of the currency record, which governs. Null until that record exists. */
  currencyCode: z.string().nullable().catch(null),
  /** Epoch milliseconds of the last shared backup. */
  lastExportAt: z.number().nullable().catch(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export type CollectionLayout = Preferences['collectionLayout'];
