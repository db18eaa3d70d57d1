// Prints, as JSON, what the import makes of a file in an empty collection that uses USD.
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { buildPreview } from '@/services/spreadsheet/buildPreview';
import { readSheet } from '@/services/spreadsheet/readSheet';
import type { ImportItem, RowMessage } from '@/types/spreadsheet';
import { BUILT_IN_TYPES } from '@/utils/builtInTypes';
import { toCalendarDate } from '@/utils/dates';
import {
  createDefaultChoices,
  describeQuestion,
} from '@/utils/spreadsheet/questions';

const formatItem = ({ type, instrument }: ImportItem) => ({
  type: type.name,
  brand: instrument.brandName,
  model: instrument.model,
  year: instrument.year,
  serial: instrument.serial,
  color: instrument.color,
  location: instrument.locationName,
  purchasePriceCents: instrument.purchasePriceCents,
  purchaseDate: instrument.purchaseDate,
  estimatedValueCents: instrument.estimatedValueCents,
  status: instrument.status,
  soldPriceCents: instrument.soldPriceCents,
  soldDate: instrument.soldDate,
  tags: instrument.tagNames,
  notes: instrument.notes,
});

const formatMessage = ({ rowNumber, message }: RowMessage) => ({
  row: rowNumber,
  message,
});

const parseFile = async (path: string) => {
  const { size } = await stat(path);
  const document = { path, name: basename(path), sizeBytes: size };
  const sheet = await readSheet(document, readFile);
  const preview = await buildPreview(sheet, createDefaultChoices(sheet), {
    types: BUILT_IN_TYPES,
    existingInstruments: [],
    currencyCode: 'USD',
    today: toCalendarDate(Date.now()),
  });
  const questions = preview.questions.map(question => {
    const { title, detail } = describeQuestion(question);
    return { rowNumber: question.rowNumber, message: `${title} ${detail}` };
  });
  return {
    items: preview.items.map(formatItem),
    validationErrors: preview.problems.map(formatMessage),
    ambiguities: [...questions, ...preview.warnings].map(formatMessage),
  };
};

const printJson = (value: unknown) =>
  console.log(JSON.stringify(value, null, 2));

const path = process.argv[2];
if (path === undefined) {
  console.error('Usage: npm run -s csv:parse -- FILE');
  process.exitCode = 2;
} else {
  parseFile(path).then(printJson, ({ message }: Error) => {
    printJson({
      items: [],
      validationErrors: [{ row: null, message }],
      ambiguities: [],
    });
    process.exitCode = 1;
  });
}
