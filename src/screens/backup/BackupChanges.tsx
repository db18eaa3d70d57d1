import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { useFormatters } from '@/hooks/useFormatters';
import type { BackupPreview } from '@/types/backup';
import {
  describeOutcome,
  describeOutcomeWithNames,
} from '@/utils/backup/backupMessages';

type BackupChangesProps = { preview: BackupPreview };

export const BackupChanges = ({
  preview: { outcomes, currency, recoveredPhotoCount, missingPhotoCount },
}: BackupChangesProps): ReactNode => {
  const formatters = useFormatters();
  const { formatCount } = formatters;
  const { deviceCode, resultCode } = currency;

  return (
    <>
      {outcomes.deleted.recordCount > 0 && (
        <Banner
          variant="warning"
          icon="trash-can-outline"
          title="Will be deleted from this device"
          message={`${describeOutcomeWithNames(outcomes.deleted, formatters)}. The backup has a deletion that is newer than your last change here.`}
        />
      )}
      <RowGroup>
        <ListRow
          strong
          icon="plus-circle-outline"
          iconColor="positive"
          title="New"
          subtitle={describeOutcome(outcomes.new, formatters)}
        />
        <ListRow
          strong
          icon="update"
          iconColor="accent"
          title="Updated"
          subtitle={describeOutcome(outcomes.updated, formatters)}
        />
        {recoveredPhotoCount > 0 && (
          <ListRow
            strong
            icon="image-plus-outline"
            iconColor="accent"
            title="Filled in"
            subtitle={`${formatCount(recoveredPhotoCount, 'photo')} that this device lacks`}
          />
        )}
        <ListRow
          strong
          icon="check-circle-outline"
          title="Unchanged"
          subtitle={describeOutcome(outcomes.unchanged, formatters)}
        />
      </RowGroup>
      {resultCode !== null && resultCode !== deviceCode && (
        <Banner
          icon="cash-multiple"
          message={`Your currency changes from ${deviceCode} to ${resultCode}, as in the backup.`}
        />
      )}
      {missingPhotoCount > 0 && (
        <Banner
          icon="image-off-outline"
          message={`This backup lacks ${formatCount(missingPhotoCount, 'photo')}. Sync downloads any that your account has.`}
        />
      )}
    </>
  );
};
