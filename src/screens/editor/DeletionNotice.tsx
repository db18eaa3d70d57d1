import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useRecord } from '@/hooks/records/useRecord';

type DeletionNoticeProps = { instrumentId: string };

export const DeletionNotice = ({
  instrumentId,
}: DeletionNoticeProps): ReactNode => {
  const { data: instrument } = useRecord('instrument', instrumentId);

  return (
    instrument === null && (
      <Banner
        variant="warning"
        title="Deleted on another device"
        message="Save to bring it back with your changes."
      />
    )
  );
};
