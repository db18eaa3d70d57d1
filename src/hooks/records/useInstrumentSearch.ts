import { useCallback, useRef, useState } from 'react';

import type { ViewabilityConfig } from 'react-native';

import {
  hashKey,
  keepPreviousData,
  replaceEqualDeep,
} from '@tanstack/react-query';

import { useRecordQuery } from '@/hooks/useRecordQuery';
import { searchInstrumentIds } from '@/services/repositories/instrumentSearch';
import {
  INSTRUMENT_SUMMARY_TABLES,
  listInstrumentSummaries,
} from '@/services/repositories/instrumentSummaries';
import type {
  InstrumentFilter,
  InstrumentSort,
  InstrumentSummary,
} from '@/types/instruments';
import type { SqlReader } from '@/types/sql';
import { indexById } from '@/utils/collections';

const PAGE_SIZE = 24;

/** The number of pages before and from the viewport's page that each read covers. */
const PAGE_RADIUS = 2;

/** Pages further from the viewport's are released, except the first. */
const RETAINED_PAGE_COUNT = 10;

const VIEWABILITY_CONFIG: ViewabilityConfig = {
  itemVisiblePercentThreshold: 1,
  minimumViewTime: 0,
};

type ViewabilityChange = { viewableItems: { index: number | null }[] };

export type InstrumentSearchResult = {
  /**
   * The rows loaded so far, with null for a released one.
   * Those of the previous search stay until the next one loads.
   */
  data: (InstrumentSummary | null)[] | undefined;
  isError: boolean;
  refetch: () => unknown;
  /** Spread onto the FlashList or FlatList of `data`, to load pages as it scrolls. */
  pagingProps: {
    viewabilityConfig: ViewabilityConfig;
    onViewableItemsChanged: (change: ViewabilityChange) => void;
  };
};

/**
 * Each read gets the order from SQL, but summaries only near the viewport, so neither a refresh
 * nor memory grows much with the scroll position. Rows further up are read again on approach.
 */
export const useInstrumentSearch = (
  filter: InstrumentFilter,
  sort: InstrumentSort,
): InstrumentSearchResult => {
  const summaryCacheRef = useRef(new Map<string, InstrumentSummary>());
  const [pageIndex, setPageIndex] = useState(0);
  const [furthestPageIndex, setFurthestPageIndex] = useState(0);

  const searchKey = hashKey([filter, sort]);
  const [previousSearchKey, setPreviousSearchKey] = useState(searchKey);
  if (searchKey !== previousSearchKey) {
    setPreviousSearchKey(searchKey);
    setPageIndex(0);
    setFurthestPageIndex(0);
  } else if (pageIndex > furthestPageIndex) {
    setFurthestPageIndex(pageIndex);
  }

  const readPages = async (reader: SqlReader) => {
    const isNearViewport = (index: number) =>
      index >= (pageIndex - PAGE_RADIUS) * PAGE_SIZE &&
      index < (pageIndex + PAGE_RADIUS) * PAGE_SIZE;
    const isRetained = (index: number) =>
      index < PAGE_SIZE ||
      Math.abs(index / PAGE_SIZE - pageIndex) <= RETAINED_PAGE_COUNT;
    const limit = (furthestPageIndex + PAGE_RADIUS) * PAGE_SIZE;
    const page = { offset: 0, limit };
    const ids = await searchInstrumentIds(reader, { filter, sort, page });

    const cache = new Map(summaryCacheRef.current);
    const summaries = await listInstrumentSummaries(
      reader,
      ids.filter(
        (id, index) =>
          isNearViewport(index) || (isRetained(index) && !cache.has(id)),
      ),
    );
    for (const summary of summaries) {
      // An unchanged summary keeps its identity, so that its memoized row does not render.
      cache.set(summary.id, replaceEqualDeep(cache.get(summary.id), summary));
    }
    const rows = ids.map((id, index) =>
      isRetained(index) ? (cache.get(id) ?? null) : null,
    );
    summaryCacheRef.current = indexById(rows.filter(row => row !== null));
    return rows;
  };

  const { data, isError, refetch } = useRecordQuery({
    queryKey: ['instrumentSearch', searchKey, pageIndex],
    tables: INSTRUMENT_SUMMARY_TABLES,
    read: readPages,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: ViewabilityChange) => {
      const indexes = viewableItems.flatMap(item => item.index ?? []);
      if (indexes.length > 0) {
        setPageIndex(Math.floor(Math.max(...indexes) / PAGE_SIZE));
      }
    },
    [],
  );

  return {
    data,
    isError,
    refetch,
    pagingProps: {
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged,
    },
  };
};
