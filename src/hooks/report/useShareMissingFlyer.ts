import { useConfirm } from '@/hooks/useConfirm';
import {
  loadMissingFlyer,
  shareMissingFlyer,
} from '@/services/report/missingFlyer';
import { useServices } from '@/store/ServicesContext';
import { CancelledError } from '@/types/errors';
import type { ShareOutcome } from '@/types/files';
import { describeUnprintableCharacters } from '@/utils/report/printableText';

/**
 * Returns a function that shares the one-page PDF of a `missing_report`. It rejects on failure,
 * and with `CancelledError` when the user declines to print boxes for some characters.
 */
export const useShareMissingFlyer = (): ((
  missingReportId: string,
) => Promise<ShareOutcome>) => {
  const services = useServices();
  const confirm = useConfirm();

  return async missingReportId => {
    const flyer = await loadMissingFlyer(services, missingReportId);
    const isConfirmed =
      flyer.unprintableCharacters.length === 0 ||
      (await confirm({
        ...describeUnprintableCharacters(flyer.unprintableCharacters),
        confirmLabel: 'Share anyway',
      }));
    if (!isConfirmed) {
      throw new CancelledError();
    }
    return shareMissingFlyer(services, flyer);
  };
};
