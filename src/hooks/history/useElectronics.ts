import type { UseQueryResult } from '@tanstack/react-query';

import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import { updateRecord } from '@/services/database/recordWrites';
import {
  getElectronics,
  saveBattery,
  savePickup,
} from '@/services/repositories/electronics';
import type { BatteryEdit, Electronics, PickupEdit } from '@/types/history';

export const useElectronics = (
  instrumentId: string,
): UseQueryResult<Electronics> =>
  useRecordQuery({
    queryKey: ['electronics', instrumentId],
    tables: ['pickup', 'battery'],
    read: reader => getElectronics(reader, instrumentId),
  });

export const useSavePickup = (): RecordMutation<PickupEdit> =>
  useRecordMutation(savePickup);

export const useSaveBattery = (): RecordMutation<BatteryEdit> =>
  useRecordMutation(saveBattery);

export const useSetBatteryChangedDate = (
  instrumentId: string,
): RecordMutation<string> =>
  useRecordMutation((transaction, changedDate: string) =>
    updateRecord(transaction, 'battery', instrumentId, { changedDate }),
  );
