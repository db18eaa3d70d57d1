import type { InstrumentSummary } from '@/types/instruments';
import type { SqlReader } from '@/types/sql';
import { OTHER_TYPE } from '@/utils/builtInTypes';
import { indexById, removeDuplicates } from '@/utils/collections';
import { formatInstrumentName } from '@/utils/instruments';

import { parseDataRow, type DataRow } from '../database/recordQueries';
import type { Table } from '../database/tables';

import { listInstrumentTypes } from './instrumentTypes';
import { listLabels } from './labels';
import { listPhotosByInstrument } from './photos';

/** The tables that an `InstrumentSummary` or an `InstrumentFilter` reads. */
export const INSTRUMENT_SUMMARY_TABLES: Table[] = [
  'instrument',
  'instrument_type',
  'brand',
  'location',
  'tag',
  'photo',
  'sort_order',
  'battery',
  'loan',
  'missing_report',
];

type SummaryRow = DataRow &
  Pick<
    InstrumentSummary,
    | 'brandName'
    | 'locationName'
    | 'batteryChangedDate'
    | 'activeLoanKind'
    | 'activeMissingKind'
  >;

const SUMMARY_QUERY = `
  SELECT instrument.id, instrument.data,
         brand.name AS brandName,
         location.name AS locationName,
         battery.changed_date AS batteryChangedDate,
         (SELECT kind FROM active_loan WHERE instrument_id = instrument.id) AS activeLoanKind,
         (SELECT kind FROM active_missing_report WHERE instrument_id = instrument.id) AS activeMissingKind
  FROM json_each(?) AS requested
  CROSS JOIN instrument ON instrument.id = requested.value AND instrument.deleted = 0
  LEFT JOIN brand ON brand.id = instrument.brand_id
  LEFT JOIN location ON location.id = instrument.location_id
  LEFT JOIN battery ON battery.id = instrument.id
  ORDER BY requested.key`;

/** Keeps the order of `ids`, and omits instruments that are missing or deleted. */
export const listInstrumentSummaries = async (
  reader: SqlReader,
  ids: string[],
): Promise<InstrumentSummary[]> => {
  const [rows, types, tags, photosByInstrument] = await Promise.all([
    reader.query<SummaryRow>(SUMMARY_QUERY, [JSON.stringify(ids)]),
    listInstrumentTypes(reader),
    listLabels(reader, 'tag'),
    listPhotosByInstrument(reader, ids),
  ]);
  const typesById = indexById(types);
  const tagNamesById = new Map(
    tags.flatMap(tag => tag.ids.map(tagId => [tagId, tag.name])),
  );

  return rows.map(({ id, data, ...references }) => {
    const instrument = parseDataRow<'instrument'>({ id, data });
    return {
      ...instrument,
      ...references,
      name: formatInstrumentName(references.brandName, instrument.model),
      type: typesById.get(instrument.typeId) ?? OTHER_TYPE,
      tagNames: removeDuplicates(
        instrument.tagIds.flatMap(tagId => tagNamesById.get(tagId) ?? []),
      ),
      coverMediaKey: photosByInstrument.get(id)?.[0]?.mediaKey ?? null,
    };
  });
};

/** Returns null for an instrument that is missing or deleted. */
export const getInstrumentSummary = async (
  reader: SqlReader,
  id: string,
): Promise<InstrumentSummary | null> => {
  const [summary] = await listInstrumentSummaries(reader, [id]);
  return summary ?? null;
};
