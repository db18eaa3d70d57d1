import { useState } from 'react';

import { useProgressTask, type ProgressTask } from '@/hooks/useProgressTask';
import { useTemporaryPath } from '@/hooks/useTemporaryPath';
import { isBackupDocument } from '@/services/backup/extractBackup';
import { mergeBackup } from '@/services/backup/mergeBackup';
import { openBackup } from '@/services/backup/openBackup';
import { pickTemporaryDocument } from '@/services/files/temporaryFiles';
import { useServices } from '@/store/ServicesContext';
import type { BackupChoices, OpenedBackup } from '@/types/backup';
import type { PickedDocument } from '@/types/files';

type FileImportCallbacks = {
  /** Receives a picked file that is not a backup. */
  onOtherDocument: (document: PickedDocument) => void;
  onImported: () => void;
};

type FileImport = {
  task: ProgressTask;
  /** The name of the backup that is being checked. */
  openingFileName: string | null;
  backup: OpenedBackup | null;
  chooseFile: () => void;
  importBackup: (backup: OpenedBackup, choices: BackupChoices) => void;
  discardBackup: () => void;
};

export const useFileImport = ({
  onOtherDocument,
  onImported,
}: FileImportCallbacks): FileImport => {
  const services = useServices();
  const task = useProgressTask();
  const [openingFileName, setOpeningFileName] = useState<string | null>(null);
  const [backup, setBackup] = useState<OpenedBackup | null>(null);

  useTemporaryPath(backup?.directory);

  const discardBackup = () => setBackup(null);

  const chooseFile = () =>
    task.startTask(async progress => {
      const document = await pickTemporaryDocument(services);
      if (document === null || progress.signal.aborted) {
        return;
      }
      if (!(await isBackupDocument(services.zipArchiver, document))) {
        onOtherDocument(document);
        return;
      }
      setOpeningFileName(document.name);
      await openBackup(services, document, progress)
        .then(setBackup)
        .finally(() => setOpeningFileName(null));
    });

  const importBackup: FileImport['importBackup'] = (openedBackup, choices) =>
    task.startTask(progress =>
      mergeBackup(services, openedBackup, choices, progress)
        .then(onImported)
        .finally(discardBackup),
    );

  return {
    task,
    openingFileName,
    backup,
    chooseFile,
    importBackup,
    discardBackup,
  };
};
