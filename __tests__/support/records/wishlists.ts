import { createRecord } from '@/services/database/recordWrites';
import { ensureLabel } from '@/services/repositories/labels';
import { createWishlist } from '@/services/repositories/wishlists';
import type { RecordData } from '@/types/records';

import {
  createTestServices,
  type TestServices,
} from '../app/createTestServices';

type ItemOverrides = Partial<
  RecordData<'wishlist_item'> & { brandName: string }
>;

/** Returns the new list's id. */
export const insertWishlist = ({ recordStore }: TestServices, name: string) =>
  recordStore.write(transaction => createWishlist(transaction, name));

/** Returns the id of the new item, by default a Fender Jaguar in the default list. */
export const insertWishlistItem = (
  { recordStore }: TestServices,
  { brandName = 'Fender', ...overrides }: ItemOverrides = {},
) =>
  recordStore.write(async transaction =>
    createRecord(transaction, 'wishlist_item', {
      wishlistId: 'default',
      typeId: 'electric-guitar',
      brandId: await ensureLabel(transaction, 'brand', brandName),
      model: 'Jaguar',
      targetPriceCents: 165_000,
      priority: 2,
      notes: '',
      boughtInstrumentId: null,
      createdAt: transaction.now,
      ...overrides,
    }),
  );

export const createServicesWithItem = async (overrides: ItemOverrides = {}) => {
  const services = await createTestServices();
  await insertWishlistItem(services, overrides);
  return services;
};
