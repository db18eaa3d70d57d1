import { BUILT_IN_TYPES, defineType } from '@/utils/builtInTypes';

import {
  buildColumn,
  previewContent,
  readCell,
  readInstruments,
} from '../../support/features/spreadsheets';

it.each([
  ['Type', 'Bass Guitars', { typeId: 'bass', notes: '' }],
  ['Type', 'Verstärker', { typeId: 'amp' }],
  ['Type', 'Bass drum', { typeId: 'drums', notes: 'Type: Bass drum' }],
  ['Type', 'Theremin', { typeId: 'other', notes: 'Type: Theremin' }],
  ['Condition', 'Used - Very Good', { condition: 'very_good' }],
  ['Condition', 'Relic', { condition: null, notes: 'Condition: Relic' }],
  ['Rating', '★★★★☆', { rating: 4 }],
  ['Rating', '8/10', { rating: 4 }],
  ['Favorite', 'TRUE', { favorite: true }],
  ['Favorite', 'no', { favorite: false, notes: '' }],
  ['Year', '’65', { year: 1965 }],
  ['Year', '1,998.00', { year: 1998 }],
  ['Year', '1970s', { year: null, notes: 'Year: 1970s' }],
  ['Serial', '="000417"', { serial: '000417' }],
  ['Serial', "'000417", { serial: '000417' }],
  ['Serial', 'Unknown', { serial: null }],
  ['Color', "'59 Burst", { color: "'59 Burst" }],
  [
    'Tags',
    'live, studio | vintage',
    { tagNames: ['live', 'studio', 'vintage'] },
  ],
  ['Scale', '25.5"', { guitarSpecs: { scaleLengthInches: 25.5 } }],
  ['Scale (mm)', '648', { guitarSpecs: { scaleLengthInches: 25.51 } }],
  ['Scale', 'Short', { guitarSpecs: null, notes: 'Scale: Short' }],
  ['Strings', '10-46', { guitarSpecs: null, notes: 'Strings: 10-46' }],
  ['Sold?', 'Y', { status: 'sold' }],
  ['Still owned', 'No', { status: 'sold' }],
  ['Status', 'Sold to Dave', { status: 'sold', notes: 'Status: Sold to Dave' }],
  ['Status', 'On loan', { status: 'owned', notes: 'Status: On loan' }],
  ['Location', 'Sold', { status: 'sold' }],
  ['Estado', 'Vendido', { status: 'sold' }],
  ['Sold date', '2021', { status: 'sold', soldDate: null }],
  ['Sold date', '0001-01-01', { status: 'owned' }],
])('reads %s: %s', async (header, cell, expected) => {
  expect(await readCell(header, cell)).toMatchObject(expected);
});

it.each([
  ['Year', '1492', 'Year “1492” isn’t valid. Enter a year, 1700 to 2028.'],
  ['Rating', '7', 'Rating “7” isn’t a whole number from 0 to 5.'],
  [
    'Scale',
    '52',
    'Scale length (in) “52” isn’t valid. Enter inches, 10 to 40.',
  ],
])('rejects %s: %s', async (header, cell, message) => {
  expect((await previewContent(buildColumn(header, cell))).problems).toEqual([
    { rowNumber: 2, message },
  ]);
});

it('does not take the price of an item for sale as a sale', async () => {
  expect(
    await readInstruments('Model,Status,Sale price\nJaguar,For sale,900'),
  ).toMatchObject([
    {
      status: 'owned',
      soldPriceCents: null,
      notes: 'Status: For sale\nSale price: 900',
    },
  ]);
});

it('does not repeat the brand in a model that comes from a name', async () => {
  expect(
    await readInstruments('Title,Make\nFender Jaguar,Fender'),
  ).toMatchObject([{ model: 'Jaguar', notes: '' }]);
});

it('warns that a quantity above 1 gives one item', async () => {
  const { warnings } = await previewContent(buildColumn('Qty', '1', '3'));

  expect(warnings).toEqual([
    {
      rowNumber: 3,
      message: 'Quantity “3” goes in the notes. The row becomes one item.',
    },
  ]);
});

it('groups the rows whose type is missing or uncertain', async () => {
  const { typeGroups } = await previewContent(
    buildColumn('Type', 'Amp', '', 'Guitar', 'guitar'),
  );

  expect(typeGroups).toMatchObject([
    { text: 'Guitar', itemCount: 2, type: { id: 'electric-guitar' } },
    { text: '', itemCount: 1, type: { id: 'other' } },
  ]);
});

it('prefers a custom type to a synonym of a built-in one', async () => {
  const types = [defineType('custom', 'Synth', 'keys'), ...BUILT_IN_TYPES];
  const { items } = await previewContent(
    buildColumn('Type', 'synth'),
    {},
    { types },
  );

  expect(items[0].type.id).toBe('custom');
});
