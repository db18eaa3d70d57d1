import type { AppServices } from '@/services/appServices';
import { createRecord } from '@/services/database/recordWrites';
import { ensureLabel } from '@/services/repositories/labels';
import { createWishlist } from '@/services/repositories/wishlists';
import type { WishlistItemFields } from '@/types/wishlist';

type SampleItem = Omit<WishlistItemFields, 'wishlistId' | 'notes'> & {
  notes?: string;
  boughtInstrumentId?: string;
};

const ITEMS_BY_WISHLIST: Record<string, SampleItem[]> = {
  'Next up': [
    {
      typeId: 'electric-guitar',
      brandName: 'Fender',
      model: 'Jaguar',
      targetPriceCents: 165_000,
      priority: 1,
    },
    {
      typeId: 'amp',
      brandName: 'Marshall',
      model: 'Bluesbreaker',
      targetPriceCents: 220_000,
      priority: 2,
    },
    {
      typeId: 'pedal',
      brandName: 'Boss',
      model: 'CE-2',
      targetPriceCents: 28_000,
      priority: 3,
      notes: 'Made in Japan, with the black label.',
    },
    {
      typeId: 'pedal',
      brandName: 'Boss',
      model: 'DD-8',
      targetPriceCents: 15_000,
      priority: 2,
      boughtInstrumentId: 'dd-8',
    },
  ],
  Someday: [
    {
      typeId: 'acoustic-guitar',
      brandName: 'Gibson',
      model: 'J-45',
      targetPriceCents: 540_000,
      priority: 2,
      notes: 'Early sixties. Check the neck angle and the bridge plate.',
    },
    {
      typeId: 'keys',
      brandName: 'Wurlitzer',
      model: '200A',
      targetPriceCents: null,
      priority: 3,
    },
  ],
  Studio: [
    {
      typeId: 'microphone',
      brandName: 'Neumann',
      model: 'U 87 Ai',
      targetPriceCents: 260_000,
      priority: 1,
    },
  ],
};

export const loadSampleWishlists = ({
  recordStore,
}: AppServices): Promise<void> =>
  recordStore.write(async transaction => {
    for (const [name, items] of Object.entries(ITEMS_BY_WISHLIST)) {
      const wishlistId = await createWishlist(transaction, name);
      for (const { brandName, ...fields } of items) {
        await createRecord(transaction, 'wishlist_item', {
          notes: '',
          boughtInstrumentId: null,
          ...fields,
          wishlistId,
          brandId: await ensureLabel(transaction, 'brand', brandName),
          createdAt: transaction.now,
        });
      }
    }
  });
