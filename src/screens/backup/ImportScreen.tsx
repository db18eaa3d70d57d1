import type { ReactNode } from 'react';

import { ProgressPanel } from '@/components/feedback/ProgressPanel';
import { StackScreen } from '@/components/screen/StackScreen';
import { useFileImport } from '@/hooks/backup/useFileImport';
import { useOpenCollection } from '@/hooks/useOpenCollection';
import { useToast } from '@/hooks/useToast';
import type { StackRouteProps } from '@/types/navigation';

import { BackupReview } from './BackupReview';
import { FileChoice } from './FileChoice';

export const ImportScreen = ({
  navigation,
}: StackRouteProps<'Import'>): ReactNode => {
  const showToast = useToast();
  const openCollection = useOpenCollection();
  const {
    task,
    openingFileName,
    backup,
    chooseFile,
    importBackup,
    discardBackup,
  } = useFileImport({
    onOtherDocument: document =>
      navigation.navigate('SpreadsheetImport', { document }),
    onImported: () => {
      openCollection({});
      showToast({ message: 'Backup imported' });
    },
  });

  const fileName = openingFileName ?? backup?.fileName;
  if (task.isRunning && fileName !== undefined) {
    return (
      <StackScreen title="Import backup">
        <ProgressPanel
          title={openingFileName ? 'Checking the backup' : 'Importing'}
          detail={fileName}
          fraction={task.fraction}
          onCancel={task.cancelTask}
        />
      </StackScreen>
    );
  }
  if (backup !== null) {
    return (
      <BackupReview
        backup={backup}
        onImport={choices => importBackup(backup, choices)}
        onCancel={discardBackup}
      />
    );
  }
  return (
    <FileChoice
      isPicking={task.isRunning}
      error={task.error}
      onChooseFile={chooseFile}
    />
  );
};
