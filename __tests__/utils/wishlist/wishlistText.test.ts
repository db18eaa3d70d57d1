import { createFormatters } from '@/utils/formatters';
import {
  describeWishlistDeletion,
  formatWishlistTotals,
} from '@/utils/wishlist/wishlistText';

const formatters = createFormatters(
  { languageTag: 'en-US', currencyCode: 'USD', decimalSeparator: '.' },
  'USD',
);

it.each([
  [3, 0, '3 items · $4,130 at your target prices'],
  [1, 0, '1 item · $4,130 at your target price'],
  [3, 1, '3 items · $4,130 at your target prices · 1 without a target'],
  [3, 3, '3 items'],
  [0, 0, 'Nothing left to buy'],
])(
  'summarizes %i open items, %i without a target, as "%s"',
  (openCount, unpricedCount, expected) => {
    const wishlist = { openCount, unpricedCount, totalTargetCents: 413_000 };

    expect(formatWishlistTotals(wishlist, formatters)).toBe(expected);
  },
);

it('counts bought items in the consequence of a deletion', () => {
  expect(
    describeWishlistDeletion({ openCount: 2, boughtCount: 1 }, formatters),
  ).toBe(
    'This also deletes its 3 items. Gear you bought stays in your collection.',
  );
});
