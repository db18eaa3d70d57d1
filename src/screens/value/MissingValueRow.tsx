import type { ReactNode } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenCollection } from '@/hooks/useOpenCollection';
import type { CollectionTotals } from '@/types/instruments';

type MissingValueRowProps = { missing: CollectionTotals };

export const MissingValueRow = ({
  missing,
}: MissingValueRowProps): ReactNode => {
  const { formatCount, formatMoney } = useFormatters();
  const openCollection = useOpenCollection();
  if (missing.itemCount === 0) {
    return null;
  }

  return (
    <RowGroup>
      <ListRow
        strong
        icon="alert-circle-outline"
        iconColor="negative"
        title={
          missing.valuedItemCount > 0
            ? `${formatMoney(missing.totalValueCents)} of gear is missing`
            : 'Gear is missing'
        }
        subtitle={`${formatCount(missing.itemCount, 'lost or stolen item')}, still in your total`}
        onPress={() => openCollection({ missingOnly: true })}
      />
    </RowGroup>
  );
};
