import type { ReactNode } from 'react';

import { Typography } from '@/components/base/Typography';
import { useMatchingIds } from '@/hooks/collection/useMatchingIds';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import type { InstrumentFilter } from '@/types/instruments';
import { joinWithDots } from '@/utils/text';

type SelectionCountProps = { ids: string[]; filter: InstrumentFilter };

/** A selection outlasts a change of filter, so this also counts the items that are out of view. */
export const SelectionCount = ({
  ids,
  filter,
}: SelectionCountProps): ReactNode => {
  const { formatNumber } = useFormatters();
  const matchingIds = new Set(useMatchingIds(filter).data ?? ids);
  const hiddenCount = ids.filter(id => !matchingIds.has(id)).length;
  const countText = `${formatNumber(ids.length)} selected`;
  useAnnouncement(countText);

  return (
    <Typography variant="chip" align="center">
      {joinWithDots([
        countText,
        hiddenCount > 0 && `${formatNumber(hiddenCount)} hidden by filters`,
      ])}
    </Typography>
  );
};
