import type { UseQueryResult } from '@tanstack/react-query';

import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import { useUndoableAction } from '@/hooks/useUndoableAction';
import { updateRecord } from '@/services/database/recordWrites';
import {
  getElectronics,
  saveBattery,
} from '@/services/repositories/electronics';
import type { BatteryEdit, Electronics } from '@/types/history';

export const useElectronics = (
  instrumentId: string,
): UseQueryResult<Electronics> =>
  useRecordQuery({
    queryKey: ['electronics', instrumentId],
    tables: ['pickup', 'battery'],
    read: reader => getElectronics(reader, instrumentId),
  });

export const useSaveBattery = (): RecordMutation<BatteryEdit> =>
  useRecordMutation(saveBattery);

/** Returns a press handler that sets the change date to today. */
export const useLogBatteryChange = (instrumentId: string): (() => void) =>
  useUndoableAction({
    apply: transaction =>
      updateRecord(transaction, 'battery', instrumentId, {
        changedDate: transaction.today,
      }),
    message: 'Battery change logged',
  });
