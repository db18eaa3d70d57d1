import { exportBackup } from '@/services/backup/exportBackup';
import { usePreferences } from '@/store/PreferencesContext';
import { useServices } from '@/store/ServicesContext';
import type { ProgressOptions, ShareOutcome } from '@/types/files';

/** Returns a function that shares a backup, and records the time unless the user dismisses it. */
export const useBackupExport = (): ((
  progress: ProgressOptions,
) => Promise<ShareOutcome>) => {
  const services = useServices();
  const { updatePreferences } = usePreferences();

  return async progress => {
    const outcome = await exportBackup(services, progress);
    if (outcome === 'shared') {
      updatePreferences({ lastExportAt: services.clock.now() });
    }
    return outcome;
  };
};
