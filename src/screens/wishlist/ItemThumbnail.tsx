import type { ReactNode } from 'react';

import { InstrumentThumbnail } from '@/components/records/InstrumentThumbnail';
import type { WishlistItemSummary } from '@/types/wishlist';

type ItemThumbnailProps = { item: WishlistItemSummary; width?: number };

/** The picture of the bought instrument, or else the drawing of the item's type. */
export const ItemThumbnail = ({
  item: { boughtInstrument, type, model },
  width,
}: ItemThumbnailProps): ReactNode => (
  <InstrumentThumbnail
    instrument={
      boughtInstrument ?? { type, model, color: null, coverMediaKey: null }
    }
    width={width}
  />
);
