import type { InstrumentType } from '@/types/instruments';
import type {
  Column,
  ForeignCurrency,
  ImportChoices,
  ImportPreview,
  Sheet,
  SheetRow,
} from '@/types/spreadsheet';
import { groupByKey } from '@/utils/collections';
import { createYearSchema } from '@/utils/fieldSchemas';
import {
  createDetectors,
  resolveFormats,
} from '@/utils/spreadsheet/columnFormats';
import { mapColumns } from '@/utils/spreadsheet/columns';
import { findForeignCurrencies } from '@/utils/spreadsheet/currencies';
import {
  findDuplicateRowNumbers,
  type InstrumentIdentity,
} from '@/utils/spreadsheet/duplicates';
import { isAmountField } from '@/utils/spreadsheet/fields';
import { qualifyHeaders } from '@/utils/spreadsheet/headers';
import { createItemCollector } from '@/utils/spreadsheet/itemCollector';

import { forEachChunk, scaleProgress, type Progress } from '../chunkedWork';

const DETECTION_PROGRESS_SHARE = 0.25;

/** The collection that a sheet is imported into. */
export type ImportContext = {
  types: InstrumentType[];
  existingInstruments: InstrumentIdentity[];
  currencyCode: string;
  today: string;
};

const splitHeader = ({ titleRows, rows }: Sheet, hasHeader: boolean) => {
  if (hasHeader) {
    const headers = qualifyHeaders(
      rows[0].cells,
      titleRows.at(-1)?.cells ?? [],
    );
    return { headers, rows: rows.slice(1) };
  }
  const length = rows.reduce((max, row) => Math.max(max, row.cells.length), 0);
  return { headers: Array.from({ length }, () => ''), rows };
};

const listForeignCurrencies = (
  columns: Column[],
  rows: SheetRow[],
  currencyCode: string,
): ForeignCurrency[] =>
  columns
    .filter(({ target }) => isAmountField(target) || target === 'currency')
    .filter(({ sampleValues }) => sampleValues.length > 0)
    .map(({ index, label }) => ({
      columnLabel: label,
      currencies: findForeignCurrencies(
        [label, ...rows.map(({ cells }) => cells[index] ?? '')],
        currencyCode,
      ),
    }))
    .filter(({ currencies }) => currencies.length > 0);

/** Interprets `sheet` without writing anything. */
export const buildPreview = async (
  sheet: Sheet,
  choices: ImportChoices,
  { types, existingInstruments, currencyCode, today }: ImportContext,
  progress: Progress = {},
): Promise<ImportPreview> => {
  const { headers, rows } = splitHeader(sheet, choices.hasHeader);
  const columns = mapColumns(headers, rows, choices.targets);

  const detectors = createDetectors(columns, today);
  await forEachChunk(
    rows,
    chunk => detectors.forEach(({ addRow }) => chunk.forEach(addRow)),
    scaleProgress(progress, 0, DETECTION_PROGRESS_SHARE),
  );
  const { formats, questions } = resolveFormats(detectors, choices.formats);

  const collector = createItemCollector({
    titleRows: sheet.titleRows,
    headers,
    columns,
    types,
    typeChoices: choices.types,
    layout: {
      columnsByTarget: groupByKey(columns, column => column.target),
      formats,
      today,
      yearSchema: createYearSchema(today),
    },
  });
  await forEachChunk(
    rows,
    chunk => chunk.forEach(collector.addRow),
    scaleProgress(progress, DETECTION_PROGRESS_SHARE, 1),
  );
  const result = collector.getResult();

  return {
    ...result,
    columns,
    questions,
    foreignCurrencies: listForeignCurrencies(columns, rows, currencyCode),
    duplicateRowNumbers: findDuplicateRowNumbers(
      result.items,
      existingInstruments,
    ),
  };
};
