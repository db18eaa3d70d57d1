import { useEffect, useRef, useState } from 'react';

import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { importItems } from '@/services/spreadsheet/importItems';
import { useServices } from '@/store/ServicesContext';
import { CancelledError } from '@/types/errors';
import type { ImportItem } from '@/types/spreadsheet';

type ItemImport = {
  isRunning: boolean;
  hasFailed: boolean;
  progressFraction: number;
  startImport: (items: ImportItem[]) => void;
  cancelImport: () => void;
};

/** Writes the items in one transaction. Unmounting cancels it. */
export const useItemImport = (
  onImported: (items: ImportItem[]) => void,
): ItemImport => {
  const { recordStore } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const [hasFailed, setHasFailed] = useState(false);
  const [progressFraction, setProgressFraction] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);

  const cancelImport = () => abortControllerRef.current?.abort();
  useEffect(() => cancelImport, []);

  const startImport = (items: ImportItem[]) =>
    runTask(async () => {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      setHasFailed(false);
      setProgressFraction(0);
      try {
        await recordStore.write(transaction =>
          importItems(transaction, items, {
            signal,
            onProgress: setProgressFraction,
          }),
        );
        onImported(items);
      } catch (error) {
        setHasFailed(!(error instanceof CancelledError));
      }
    });

  return { isRunning, hasFailed, progressFraction, startImport, cancelImport };
};
