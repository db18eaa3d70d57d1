import { type z } from 'zod';

import { wishlistItemSchema } from '@/types/records/planning';
import type { WishlistItemFields, WishlistItemSummary } from '@/types/wishlist';

import {
  createMoneySchema,
  longTextSchema,
  modelSchema,
  shortTextSchema,
} from '../fieldSchemas';
import type { Formatters } from '../formatters';

const DEFAULT_PRIORITY = 2;

type ItemFormValues = Omit<WishlistItemFields, 'targetPriceCents'> & {
  targetPriceCents: string;
};

export const createItemFormSchema = (
  decimalSeparator: string,
): z.ZodType<WishlistItemFields, ItemFormValues> =>
  wishlistItemSchema
    .pick({ wishlistId: true, typeId: true, priority: true })
    .extend({
      brandName: shortTextSchema.nullable(),
      model: modelSchema,
      targetPriceCents: createMoneySchema(decimalSeparator),
      notes: longTextSchema,
    });

/** `wishlistId` is the list of a new item. */
export const toItemFormValues = (
  item: WishlistItemSummary | null,
  wishlistId: string,
  { formatMoneyInput }: Formatters,
): ItemFormValues => ({
  wishlistId: item?.wishlistId ?? wishlistId,
  typeId: item?.typeId ?? null,
  brandName: item?.brandName ?? null,
  model: item?.model ?? '',
  targetPriceCents: formatMoneyInput(item?.targetPriceCents ?? null),
  priority: item?.priority ?? DEFAULT_PRIORITY,
  notes: item?.notes ?? '',
});
