import type { ImportItem } from '@/types/spreadsheet';
import { toCalendarDate } from '@/utils/dates';
import type { InstrumentIdentity } from '@/utils/spreadsheet/duplicates';

import type { AppServices } from '../appServices';
import { forEachChunk, type Progress } from '../chunkedWork';
import type { Transaction } from '../database/transaction';
import { getEffectiveCurrencyCode } from '../repositories/currency';
import {
  createInstruments,
  ensureInstrumentLabels,
} from '../repositories/instruments';
import { listInstrumentTypes } from '../repositories/instrumentTypes';

import type { ImportContext } from './buildPreview';

export const loadImportContext = async ({
  recordStore,
  locale,
  clock,
}: AppServices): Promise<ImportContext> => ({
  types: await listInstrumentTypes(recordStore),
  existingInstruments: await recordStore.query<InstrumentIdentity>(
    `SELECT brand.name AS brandName,
            json_extract(instrument.data, '$.model') AS model,
            json_extract(instrument.data, '$.serial') AS serial
     FROM instrument LEFT JOIN brand ON brand.id = instrument.brand_id
     WHERE instrument.deleted = 0`,
  ),
  currencyCode: await getEffectiveCurrencyCode(recordStore, locale),
  today: toCalendarDate(clock.now()),
});

/** Aborting `progress.signal` rejects, which rolls `transaction` back. */
export const importItems = async (
  transaction: Transaction,
  items: ImportItem[],
  progress: Progress = {},
): Promise<void> => {
  const instruments = items.map(item => item.instrument);
  const resolvers = await ensureInstrumentLabels(transaction, instruments);
  await forEachChunk(
    instruments,
    chunk => createInstruments(transaction, chunk, resolvers),
    progress,
  );
};
