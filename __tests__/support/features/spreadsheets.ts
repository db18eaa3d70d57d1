import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  buildPreview,
  type ImportContext,
} from '@/services/spreadsheet/buildPreview';
import { readSheet } from '@/services/spreadsheet/readSheet';
import type { ImportChoices } from '@/types/spreadsheet';
import { BUILT_IN_TYPES } from '@/utils/builtInTypes';
import { createDefaultChoices } from '@/utils/spreadsheet/questions';

type Content = string | Uint8Array;

export const readFixture = (name: string) =>
  new Uint8Array(
    readFileSync(join(__dirname, '../../fixtures/spreadsheets', name)),
  );

export const readContent = (content: Content, name = 'gear.csv') => {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return readSheet(
    { path: name, name, sizeBytes: bytes.length },
    async () => new Uint8Array(bytes),
  );
};

/** By default the collection is empty and in USD, and the date is 2027-01-15. */
export const previewContent = async (
  content: Content,
  choices: Partial<ImportChoices> = {},
  context: Partial<ImportContext> = {},
) => {
  const sheet = await readContent(content);
  return buildPreview(
    sheet,
    { ...createDefaultChoices(sheet), ...choices },
    {
      types: BUILT_IN_TYPES,
      existingInstruments: [],
      currencyCode: 'USD',
      today: '2027-01-15',
      ...context,
    },
  );
};

export const readInstruments = async (
  content: Content,
  choices: Partial<ImportChoices> = {},
) =>
  (await previewContent(content, choices)).items.map(item => item.instrument);

/** Returns a sheet with a row for each of `cells`, beside a model column. */
export const buildColumn = (header: string, ...cells: string[]) =>
  [`Model\t${header}`, ...cells.map(cell => `Jaguar\t${cell}`)].join('\n');

/** Returns the instrument of a sheet that has one row. */
export const readCell = async (header: string, cell: string) =>
  (await readInstruments(buildColumn(header, cell)))[0];
