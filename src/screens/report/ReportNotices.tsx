import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useFormatters } from '@/hooks/useFormatters';
import type { ReportReview } from '@/types/report';
import { describeUnprintableCharacters } from '@/utils/report/printableText';
import {
  isTableReport,
  MAX_PHOTO_REPORT_ITEM_COUNT,
} from '@/utils/report/reportItems';

type ReportNoticesProps = { review: ReportReview; selectedCount?: number };

export const ReportNotices = ({
  review: { items, incompleteItems, missingPhotoCount, unprintableCharacters },
  selectedCount = 0,
}: ReportNoticesProps): ReactNode => {
  const { formatCount } = useFormatters();
  const isTable = isTableReport(items);
  const omittedCount = selectedCount - items.length;

  return (
    <>
      {omittedCount > 0 && (
        <Banner
          message={`The report leaves out ${formatCount(omittedCount, 'selected item')} that you no longer own.`}
        />
      )}
      {items.length === 0 && selectedCount === 0 && (
        <Banner message="None of your gear matches. Change the type, tags or location." />
      )}
      {isTable && (
        <Banner
          icon="table-large"
          title="A table without photos"
          message={`Past ${MAX_PHOTO_REPORT_ITEM_COUNT} items the report is a table. For photos, make a report for each location, tag or type.`}
        />
      )}
      {!isTable && missingPhotoCount > 0 && (
        <Banner
          variant="warning"
          icon="image-off-outline"
          message={`The report will lack ${formatCount(missingPhotoCount, 'photo')} that this device hasn’t downloaded yet.`}
        />
      )}
      {unprintableCharacters.length > 0 && (
        <Banner
          variant="warning"
          {...describeUnprintableCharacters(unprintableCharacters)}
        />
      )}
      {items.length > 0 && incompleteItems.length === 0 && (
        <Banner
          icon="check-circle-outline"
          message="Every item has a serial, a photo and a value."
        />
      )}
    </>
  );
};
