import type { ReactNode } from 'react';

import { Button } from '@/components/base/Button';
import { Typography } from '@/components/base/Typography';
import { Banner } from '@/components/feedback/Banner';
import { useFormatters } from '@/hooks/useFormatters';
import { usePreferences } from '@/store/PreferencesContext';
import type { ExportSummary } from '@/types/backup';
import { toCalendarDate } from '@/utils/dates';
import { joinWithDots } from '@/utils/text';

import { FormatCard } from './FormatCard';

type ExportFormatsProps = {
  summary: ExportSummary;
  onExportBackup: () => void;
  onExportSpreadsheet: () => void;
};

export const ExportFormats = ({
  summary: { itemCount, photoCount, missingPhotoCount },
  onExportBackup,
  onExportSpreadsheet,
}: ExportFormatsProps): ReactNode => {
  const { formatCount, formatDate } = useFormatters();
  const { lastExportAt } = usePreferences().preferences;
  const items = formatCount(itemCount, 'item');

  return (
    <>
      <FormatCard
        icon="archive-outline"
        title="Backup"
        caption={joinWithDots(['Zip', items, formatCount(photoCount, 'photo')])}
        description="Everything in Tonecase: gear, photos, history, wishlists and shows. Import it on any device to bring it all back."
      >
        {missingPhotoCount > 0 && (
          <Banner
            variant="warning"
            icon="image-off-outline"
            message={`The backup will lack ${formatCount(missingPhotoCount, 'photo')} that this device hasn’t downloaded yet.`}
          />
        )}
        <Button
          label="Export backup"
          icon="tray-arrow-up"
          onPress={onExportBackup}
        />
        <Typography variant="caption" color="textMuted" align="center">
          {lastExportAt === null
            ? 'No backup from this device yet'
            : `Last backup on ${formatDate(toCalendarDate(lastExportAt))}`}
        </Typography>
      </FormatCard>
      <FormatCard
        icon="table-large"
        title="Spreadsheet"
        caption={joinWithDots(['CSV', items])}
        description="A row for each item, owned or sold, for Excel, Numbers or Google Sheets. It has no photos or history."
      >
        <Button
          variant="secondary"
          label="Export spreadsheet"
          disabled={itemCount === 0}
          onPress={onExportSpreadsheet}
        />
      </FormatCard>
      <Banner
        icon="lock-open-variant-outline"
        message="These files hold your serial numbers, prices and locations, and have no password. Keep them somewhere private."
      />
    </>
  );
};
