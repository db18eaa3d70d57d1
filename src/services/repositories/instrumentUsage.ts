import type { SqlReader } from '@/types/sql';

import { IN_JSON_ARRAY, queryRow } from '../database/sql';

import { IS_VISIBLE_PRESET } from './songQueries';

export const countInstrumentPresets = async (
  reader: SqlReader,
  instrumentIds: string[],
): Promise<number> => {
  const { presetCount } = await queryRow<{ presetCount: number }>(
    reader,
    `SELECT count(*) AS presetCount FROM song_preset
     WHERE instrument_id ${IN_JSON_ARRAY} AND ${IS_VISIBLE_PRESET}`,
    [JSON.stringify(instrumentIds)],
  );
  return presetCount;
};
