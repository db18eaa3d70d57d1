import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import { useToday } from '@/hooks/useToday';
import { useUndoableWrite } from '@/hooks/useUndoableWrite';
import { updateRecord } from '@/services/database/recordWrites';
import {
  createShow,
  duplicateShow,
  getShowPlan,
  getShowSchedule,
  savePackingCheck,
} from '@/services/repositories/shows';
import { SONG_TABLES } from '@/services/repositories/songQueries';
import type { RecordData } from '@/types/records';
import type {
  ShowFields,
  ShowPlan,
  ShowSchedule,
  ShowStatus,
} from '@/types/shows';

type ShowChanges = Partial<RecordData<'show'>>;

export const useShowSchedule = (): UseQueryResult<ShowSchedule> => {
  const today = useToday();
  return useRecordQuery({
    queryKey: ['showSchedule', today],
    tables: ['show', 'song_preset'],
    read: reader => getShowSchedule(reader, today),
    placeholderData: keepPreviousData,
  });
};

/** The data is null when the show no longer exists. */
export const useShowPlan = (showId: string): UseQueryResult<ShowPlan | null> =>
  useRecordQuery({
    queryKey: ['showPlan', showId],
    tables: [...SONG_TABLES, 'packing_check'],
    read: reader => getShowPlan(reader, showId),
  });

export const useCreateShow = (): RecordMutation<ShowFields, string> =>
  useRecordMutation(createShow);

export const useDuplicateShow = (
  originalId: string,
): RecordMutation<ShowFields, string> =>
  useRecordMutation((transaction, fields: ShowFields) =>
    duplicateShow(transaction, originalId, fields),
  );

export const useUpdateShow = (showId: string): RecordMutation<ShowChanges> =>
  useRecordMutation((transaction, changes: ShowChanges) =>
    updateRecord(transaction, 'show', showId, changes),
  );

/** Returns a function that saves `status`, then shows `message` with Undo. */
export const useSaveShowStatus = (
  showId: string,
): ((status: ShowStatus, message: string) => Promise<void>) => {
  const writeWithUndo = useUndoableWrite();
  return (status, message) =>
    writeWithUndo({
      apply: transaction =>
        updateRecord(transaction, 'show', showId, { status }),
      message,
    });
};

export const useSavePackingCheck = (): RecordMutation<
  RecordData<'packing_check'>
> => useRecordMutation(savePackingCheck);
