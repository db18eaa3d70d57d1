import {
  previewContent,
  readInstruments,
} from '../../support/features/spreadsheets';

const previewLastRow = (row: string) =>
  previewContent(
    `Brand,Model,Price,Notes\nFender,Jaguar,900,\nVox,AC15,600,\n${row}`,
  );

it.each([
  'Total,,1500,',
  ',TOTAL:,1500,',
  'Grand total,2 items,1500,',
  ',Sub-total,1500,',
  'Fender Total,,900,',
  ',Total value (USD),1500,',
  ',Amps total,600,',
  ',Studio total,1500,',
  'Summe,,1500,',
  'TOTAL,2 guitars,1500,as of March',
  'Signature:,,,',
  ',,$0.00,FALSE',
  ',,1500,',
  'Total,,=SUM(C2:C3),',
  'BRAND,MODEL,PRICE,NOTES',
  '====,====,====,',
  ',,(USD),',
  'Last updated 2024-01-05,,,',
])('leaves out the row %s', async row => {
  expect((await previewLastRow(row)).nonItemRows).toMatchObject([
    { rowNumber: 4 },
  ]);
});

it.each([
  'Total Audio,500,200,',
  'Total,X1,200,',
  'Boss,Total,200,',
  ',Total Sonic Annihilation,200,',
  'Boss,DS-1',
  'Boss,DS-1,20,,,',
])('reads the row %s as an item', async row => {
  expect((await previewLastRow(row)).items.at(-1)?.rowNumber).toBe(4);
});

it.each(['Boss,DS-1,20,worn, noisy', 'Gibson,SG,$1,250.00,'])(
  'names the row %s, which an unquoted comma shifts',
  async row => {
    expect((await previewLastRow(row)).problems).toEqual([
      {
        rowNumber: 4,
        message: expect.stringContaining('more cells than there are columns'),
      },
    ]);
  },
);

it('does not read a second table with the columns of the first', async () => {
  const { problems } = await previewLastRow('Model,Brand,Year\nDS-1,Boss,1990');

  expect(problems).toEqual([
    { rowNumber: 5, message: expect.stringContaining('second table') },
  ]);
});

it('takes the type of an item from the heading above it', async () => {
  const content =
    'Brand,Model,Price\nBASSES,,\nFender,Mustang,900\nAmps,,\nVox,AC15,600';

  expect(await readInstruments(content)).toMatchObject([
    { typeId: 'bass' },
    { typeId: 'amp' },
  ]);
});

it.each([
  ['GUITARS', 'electric-guitar'],
  ['Bass amps', 'bass-amp'],
  ['My guitars and amps', 'other'],
])('with %s above the header, gives the type %s', async (title, typeId) => {
  expect(
    await readInstruments(`${title}\nBrand,Model\nFender,Mustang`),
  ).toMatchObject([{ typeId }]);
});

it('reads the items from a Sold heading to the next heading as sold', async () => {
  const { items } = await previewLastRow(
    'SOLD,,,\nBoss,DS-1\nAmps,,,\nVox,AC30',
  );

  expect(items.map(item => item.instrument.status)).toEqual([
    'owned',
    'owned',
    'sold',
    'owned',
  ]);
});

it('lists the rows above the header as left out', async () => {
  const { nonItemRows } = await previewContent(
    'My gear\nBrand,Model\nVox,AC15',
  );

  expect(nonItemRows).toEqual([
    { rowNumber: 1, message: 'Above the table: “My gear”' },
  ]);
});

it('warns that a row with only a model may be a heading', async () => {
  expect((await previewLastRow(',In storage,,')).warnings).toEqual([
    { rowNumber: 4, message: expect.stringContaining('may be a heading') },
  ]);
});

describe('likely duplicates', () => {
  const findDuplicates = async (rows: string, serial: string | null) => {
    const existingInstruments = [{ brandName: 'Shure', model: 'SM57', serial }];
    const preview = await previewContent(
      `Brand,Model,Serial\n${rows}`,
      {},
      { existingInstruments },
    );
    return [...preview.duplicateRowNumbers];
  };

  it('include an item with the same brand and serial', async () => {
    expect(await findDuplicates('shure,Snare mic,ab-12', 'AB12')).toEqual([2]);
  });

  it('include an item with the same name and no serial', async () => {
    expect(await findDuplicates('Shure,SM-57,', 'AB12')).toEqual([2]);
  });

  it('exclude the same model with another serial', async () => {
    expect(await findDuplicates('Shure,SM57,CD34', 'AB12')).toEqual([]);
  });

  it('exclude a second copy of a model that is owned once', async () => {
    expect(await findDuplicates('Shure,SM57,\nShure,SM57,', null)).toEqual([2]);
  });
});
