import type { ReactNode } from 'react';

import { Typography } from '@/components/base/Typography';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { QueryContent } from '@/components/states/QueryContent';
import { SkeletonList } from '@/components/states/Skeleton';
import {
  useFailedItems,
  useRetryFailedItems,
} from '@/hooks/account/useFailedItems';
import { useFormatters } from '@/hooks/useFormatters';
import { useRunAction } from '@/hooks/useRunAction';
import type { FailedItem } from '@/types/sync';
import { getEntityLabel, getFailureReason } from '@/utils/account/recordLabels';
import { joinWithDots } from '@/utils/text';

const MAX_LISTED_COUNT = 20;

const renderItem = ({ key, entity, name, errorCode }: FailedItem) => (
  <ListRow
    key={key}
    icon={entity === 'photo' ? 'image-off-outline' : 'alert-circle-outline'}
    iconColor="warning"
    title={name ?? getEntityLabel(entity)}
    subtitle={joinWithDots([
      name && getEntityLabel(entity),
      getFailureReason(errorCode),
    ])}
  />
);

type FailedItemsSectionProps = { totalCount: number };

export const FailedItemsSection = ({
  totalCount,
}: FailedItemsSectionProps): ReactNode => {
  const itemsQuery = useFailedItems(MAX_LISTED_COUNT);
  const retryFailedItems = useRetryFailedItems();
  const runAction = useRunAction();
  const { formatNumber } = useFormatters();
  const unlistedCount = totalCount - MAX_LISTED_COUNT;

  return (
    <>
      <SectionHeader
        variant="label"
        title="Not synced"
        action={{ label: 'Retry', onPress: () => runAction(retryFailedItems) }}
      />
      <QueryContent query={itemsQuery} skeleton={<SkeletonList rowCount={1} />}>
        {items => <RowGroup>{items.map(renderItem)}</RowGroup>}
      </QueryContent>
      {unlistedCount > 0 && (
        <Typography variant="caption" color="textMuted" align="center">
          {`And ${formatNumber(unlistedCount)} more`}
        </Typography>
      )}
    </>
  );
};
