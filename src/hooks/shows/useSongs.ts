import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import {
  listRecentInstruments,
  listSongs,
  SONG_TABLES,
} from '@/services/repositories/songQueries';
import {
  copySongs,
  saveSetlistOrder,
  saveSong,
} from '@/services/repositories/songWrites';
import type { InstrumentSummary } from '@/types/instruments';
import type { Song, SongEdit, SongSource } from '@/types/shows';

/** The previous results stay until those of a new source or search have loaded. */
export const useSongSearch = (
  source: SongSource,
  searchText: string,
): UseQueryResult<Song[]> =>
  useRecordQuery({
    queryKey: ['songs', source, searchText],
    tables: SONG_TABLES,
    read: reader => listSongs(reader, source, searchText),
    placeholderData: keepPreviousData,
  });

export const useRecentInstruments = (): UseQueryResult<InstrumentSummary[]> =>
  useRecordQuery({
    queryKey: ['recentInstruments'],
    tables: SONG_TABLES,
    read: listRecentInstruments,
  });

export const useSaveSong = (): RecordMutation<SongEdit> =>
  useRecordMutation(saveSong);

export const useCopySongs = (showId: string): RecordMutation<string[]> =>
  useRecordMutation((transaction, presetIds: string[]) =>
    copySongs(transaction, showId, presetIds),
  );

export const useSaveSetlistOrder = (showId: string): RecordMutation<string[]> =>
  useRecordMutation((transaction, presetIds: string[]) =>
    saveSetlistOrder(transaction, showId, presetIds),
  );
