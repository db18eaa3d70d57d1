import type { ShareOutcome } from '@/types/files';
import { toCalendarDate } from '@/utils/dates';
import { DEFAULT_FILTER, SORT_BY_NAME } from '@/utils/instruments';
import {
  buildExportHeader,
  buildExportRow,
} from '@/utils/spreadsheet/exportRows';

import type { AppServices } from '../appServices';
import { forEachChunk, type Progress } from '../chunkedWork';
import { shareNewFile } from '../files/shareNewFile';
import { getEffectiveCurrencyCode } from '../repositories/currency';
import { searchInstrumentIds } from '../repositories/instrumentSearch';
import { listInstrumentSummaries } from '../repositories/instrumentSummaries';

// Without it, Excel decodes the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

const writeSpreadsheet = async (
  { recordStore, fileStorage, locale }: AppServices,
  path: string,
  progress: Progress,
): Promise<void> => {
  const { default: Papa } = await import('papaparse');
  // Where the comma is the decimal separator, Excel splits a CSV file at semicolons.
  const [decimalSeparator, delimiter] =
    locale.decimalSeparator === ',' ? [',', ';'] : ['.', ','];
  const formatRows = (rows: string[][]) =>
    `${Papa.unparse(rows, { delimiter, quotes: cell => /[,;\t]/.test(cell) })}\r\n`;

  const currencyCode = await getEffectiveCurrencyCode(recordStore, locale);
  const header = buildExportHeader(currencyCode);
  await fileStorage.appendText(path, BYTE_ORDER_MARK + formatRows([header]));

  const appendInstruments = async (ids: string[]) => {
    const instruments = await listInstrumentSummaries(recordStore, ids);
    const rows = instruments.map(instrument =>
      buildExportRow(instrument, decimalSeparator),
    );
    await fileStorage.appendText(path, formatRows(rows));
  };
  const instrumentIds = await searchInstrumentIds(recordStore, {
    filter: { ...DEFAULT_FILTER, status: 'all' },
    sort: SORT_BY_NAME,
  });
  await forEachChunk(instrumentIds, appendInstruments, progress);
};

/** Writes every instrument, owned or sold, to a CSV file and opens the share sheet. */
export const exportSpreadsheet = (
  services: AppServices,
  progress: Progress = {},
): Promise<ShareOutcome> =>
  shareNewFile(services, {
    fileName: `tonecase-${toCalendarDate(services.clock.now())}.csv`,
    mimeType: 'text/csv',
    writeFile: path => writeSpreadsheet(services, path, progress),
  });
