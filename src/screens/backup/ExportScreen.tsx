import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { ProgressPanel } from '@/components/feedback/ProgressPanel';
import { StackScreen } from '@/components/screen/StackScreen';
import { QueryContent } from '@/components/states/QueryContent';
import { SkeletonList } from '@/components/states/Skeleton';
import { useBackupExport } from '@/hooks/backup/useBackupExport';
import { useExportSummary } from '@/hooks/backup/useExportSummary';
import { useSpreadsheetExport } from '@/hooks/spreadsheet/useSpreadsheetExport';
import { useProgressTask } from '@/hooks/useProgressTask';
import { useToast } from '@/hooks/useToast';
import type { ProgressOptions, ShareOutcome } from '@/types/files';
import { describeExportError } from '@/utils/backup/backupMessages';

import { ExportFormats } from './ExportFormats';

export const ExportScreen = (): ReactNode => {
  const summaryQuery = useExportSummary();
  const exportBackup = useBackupExport();
  const exportSpreadsheet = useSpreadsheetExport();
  const showToast = useToast();
  const task = useProgressTask();
  const [progressTitle, setProgressTitle] = useState('');

  const startExport = (
    formatName: 'Backup' | 'Spreadsheet',
    exportFile: (progress: ProgressOptions) => Promise<ShareOutcome>,
  ) =>
    task.startTask(async progress => {
      setProgressTitle(`Making the ${formatName.toLowerCase()}`);
      if ((await exportFile(progress)) === 'shared') {
        showToast({ message: `${formatName} exported` });
      }
    });

  return (
    <StackScreen title="Export">
      {task.error !== null && (
        <Banner
          variant="error"
          title="Couldn’t export"
          message={describeExportError(task.error)}
        />
      )}
      {task.isRunning ? (
        <ProgressPanel
          title={progressTitle}
          detail="Keep Tonecase open until it’s ready"
          fraction={task.fraction}
          onCancel={task.cancelTask}
        />
      ) : (
        <QueryContent
          query={summaryQuery}
          skeleton={<SkeletonList rowCount={2} rowHeight={210} />}
        >
          {summary => (
            <ExportFormats
              summary={summary}
              onExportBackup={() => startExport('Backup', exportBackup)}
              onExportSpreadsheet={() =>
                startExport('Spreadsheet', exportSpreadsheet)
              }
            />
          )}
        </QueryContent>
      )}
    </StackScreen>
  );
};
