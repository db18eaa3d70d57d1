import type { Instrument, InstrumentSummary } from '@/types/instruments';
import type { ReferencePrice, SearchSubject } from '@/types/marketplace';
import type { WishlistItemSummary } from '@/types/wishlist';

const toReferencePrice = (
  label: string,
  cents: number | null,
): ReferencePrice | null => (cents === null ? null : { label, cents });

const getInstrumentPrice = (instrument: Instrument): ReferencePrice | null =>
  instrument.status === 'sold'
    ? toReferencePrice('Sold for', instrument.soldPriceCents)
    : (toReferencePrice('Your value', instrument.estimatedValueCents) ??
      toReferencePrice('You paid', instrument.purchasePriceCents));

export const toInstrumentSubject = (
  instrument: InstrumentSummary,
): SearchSubject => ({
  ...instrument,
  referencePrice: getInstrumentPrice(instrument),
  ownedInstrumentId: instrument.status === 'owned' ? instrument.id : null,
});

export const toWishlistSubject = ({
  brandName,
  model,
  type,
  targetPriceCents,
}: WishlistItemSummary): SearchSubject => ({
  brandName,
  model,
  type,
  year: null,
  color: null,
  coverMediaKey: null,
  referencePrice: toReferencePrice('Your target', targetPriceCents),
  ownedInstrumentId: null,
});

/** Such as `1964 Fender Stratocaster`. */
export const formatSearchText = ({
  year,
  brandName,
  model,
}: SearchSubject): string => [year, brandName, model].filter(Boolean).join(' ');
