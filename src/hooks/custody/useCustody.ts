import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { useUndoableAction } from '@/hooks/useUndoableAction';
import { getRecord } from '@/services/database/recordQueries';
import {
  endLoans,
  endMissingReports,
  getCustody,
  listBorrowers,
} from '@/services/repositories/custody';
import {
  getInstrumentSummary,
  INSTRUMENT_SUMMARY_TABLES,
} from '@/services/repositories/instrumentSummaries';
import type {
  Custody,
  CustodyEditorData,
  CustodyEntity,
  Loan,
} from '@/types/custody';

export const useCustody = (instrumentId: string): UseQueryResult<Custody> =>
  useRecordQuery({
    queryKey: ['custody', instrumentId],
    tables: ['loan', 'missing_report'],
    read: reader => getCustody(reader, instrumentId),
  });

export const useBorrowers = (kind: Loan['kind']): UseQueryResult<string[]> =>
  useRecordQuery({
    queryKey: ['borrowers', kind],
    tables: ['loan'],
    read: reader => listBorrowers(reader, kind),
  });

/** The data is null when the instrument or the edited entry no longer exists. */
export const useCustodyEditorData = <E extends CustodyEntity>(
  entity: E,
  instrumentId: string,
  entryId: string | undefined,
): UseQueryResult<CustodyEditorData<E> | null> =>
  useRecordQuery<CustodyEditorData<E> | null>({
    queryKey: ['custodyEditorData', entity, instrumentId, entryId],
    tables: INSTRUMENT_SUMMARY_TABLES,
    read: async reader => {
      const instrument = await getInstrumentSummary(reader, instrumentId);
      if (entryId === undefined) {
        return instrument && { instrument, entry: null };
      }
      const entry = await getRecord(reader, entity, entryId);
      return instrument && entry && { instrument, entry };
    },
  });

export const useMarkReturned = (instrumentId: string): (() => void) =>
  useUndoableAction({
    apply: transaction => endLoans(transaction, instrumentId),
    message: 'Marked as returned',
  });

export const useMarkRecovered = (instrumentId: string): (() => void) =>
  useUndoableAction({
    apply: transaction => endMissingReports(transaction, instrumentId),
    message: 'Marked as recovered',
  });
