import type { SqlReader } from '@/types/sql';
import type { Tuning } from '@/types/tunings';
import { BUILT_IN_TUNINGS } from '@/utils/builtInTunings';

import { listRecords } from '../database/recordQueries';

/** Returns the built-in tunings, then the custom ones in alphabetical order. */
export const listTunings = async (reader: SqlReader): Promise<Tuning[]> => {
  const records = await listRecords(reader, 'tuning', {
    orderBy: 'search_text, id',
  });
  return [
    ...BUILT_IN_TUNINGS,
    ...records.map(record => ({ ...record, family: null })),
  ];
};
