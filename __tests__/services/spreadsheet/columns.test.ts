import { reassignColumn } from '@/utils/spreadsheet/columns';
import { matchHeader } from '@/utils/spreadsheet/headers';
import { HEADER_VOCABULARY } from '@/utils/spreadsheet/headerVocabulary';

import {
  buildColumn,
  previewContent,
  readInstruments,
} from '../../support/features/spreadsheets';

const listTargets = async (content: string) =>
  (await previewContent(content)).columns.map(column => column.target);

it.each([
  ['Serial #', 'serial'],
  ['serialNumber', 'serial'],
  ['PURCHASE_PRICE', 'purchasePrice'],
  ['Price paid, in USD', 'purchasePrice'],
  ['Est. Value ($)', 'estimatedValue'],
  ['Date of purchase (DD/MM/YYYY)', 'purchaseDate'],
  ['Price (sold)', 'soldPrice'],
  ['Kaufpreis [€]', 'purchasePrice'],
  ['Date d’achat', 'purchaseDate'],
  ['Número de serie', 'serial'],
  ['Purchased from', 'extra'],
  ['Made in', 'extra'],
  ['Case type', 'extra'],
])('maps the header %s to %s', async (header, expected) => {
  expect(await listTargets(buildColumn(header, '1'))).toEqual([
    'model',
    expected,
  ]);
});

it('gives no header phrase to two fields', () => {
  const conflicts = Object.entries(HEADER_VOCABULARY).flatMap(
    ([field, phrases]) =>
      phrases.split(',').filter(phrase => matchHeader(phrase)?.value !== field),
  );

  expect(conflicts).toEqual([]);
});

it.each([
  ['Sold', 'yes', 'status'],
  ['Sold', '2022-08-30', 'soldDate'],
  ['Sold', '$410', 'soldPrice'],
  ['Bought', '2019', 'purchaseDate'],
  ['Bought', '850', 'purchasePrice'],
])('maps %s above %s to %s', async (header, cell, expected) => {
  expect(await listTargets(buildColumn(header, cell))).toEqual([
    'model',
    expected,
  ]);
});

it('gives a field to the more specific of two headers', async () => {
  expect(await listTargets('Model,Price,Price paid\nJaguar,900,800')).toEqual([
    'model',
    'extra',
    'purchasePrice',
  ]);
});

it('takes a description as the name when no column is a model', async () => {
  expect(await readInstruments('Description,Value\nJaguar,900')).toMatchObject([
    { model: 'Jaguar', notes: '' },
  ]);
});

it.each([
  'Item,Description,Value\n17,Jaguar,900',
  'Item #,Description,Value\nG-001,Jaguar,900',
  'Item,Description,Value\n1,Jaguar,900\nTotal,,900',
])('does not take an item number as the name in %j', async content => {
  expect(await readInstruments(content)).toMatchObject([{ model: 'Jaguar' }]);
});

it('tells repeated headers apart by the merged cells above them', async () => {
  expect(
    await listTargets(
      ',Sale,,Purchase,\nModel,Date,Price,Date,Price\nJaguar,,950,,800',
    ),
  ).toEqual([
    'model',
    'soldDate',
    'soldPrice',
    'purchaseDate',
    'purchasePrice',
  ]);
});

it('takes an Instrument column beside a model as the type', async () => {
  expect(await readInstruments('Instrument,Model\nBass,Mustang')).toMatchObject(
    [{ typeId: 'bass', notes: '' }],
  );
});

it('keeps unknown, repeated and unnamed columns in the notes', async () => {
  expect(
    await readInstruments(
      'Model,Case,,Color,Color\nJaguar,Tweed,Heavy,Red,White',
    ),
  ).toMatchObject([
    { color: 'Red', notes: 'Case: Tweed\nColumn C: Heavy\nColor: White' },
  ]);
});

it('applies the targets that the user chose', async () => {
  const choices = { targets: { 0: 'ignored', 1: 'model' } } as const;

  expect(await readInstruments('Fender,Jaguar,1965', choices)).toMatchObject([
    { model: 'Jaguar', notes: 'Column C: 1965' },
  ]);
});

it('moves a column to the notes when another takes its field', async () => {
  const { columns } = await previewContent('Model,Nickname\nJaguar,Jag');

  expect(reassignColumn(columns, 1, 'model')).toEqual({
    0: 'extra',
    1: 'model',
  });
});
