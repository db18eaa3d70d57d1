import type { SqlReader } from '@/types/sql';

import { queryRow } from '../database/sql';

export const countInstrumentPresets = async (
  reader: SqlReader,
  instrumentId: string,
): Promise<number> => {
  const { presetCount } = await queryRow<{ presetCount: number }>(
    reader,
    'SELECT count(*) AS presetCount FROM song_preset WHERE instrument_id = ?',
    [instrumentId],
  );
  return presetCount;
};
