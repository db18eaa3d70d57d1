import { readSheet } from '@/services/spreadsheet/readSheet';

import { readContent } from '../../support/features/spreadsheets';

const readCells = async (content: string | Uint8Array) =>
  (await readContent(content)).rows.map(row => row.cells);

it.each([
  ['tabs', 'Model\tNotes\nJaguar\tRed, worn'],
  [
    'semicolons below a title with commas',
    'Gear, 2024, insured\n\nModel;Notes\nJaguar;Red, worn',
  ],
  ['a sep= line', 'sep=|\r\nModel|Notes\r\nJaguar|Red, worn'],
  ['mixed line endings', '\r\nModel,Notes\rJaguar,"Red, worn"\n'],
  ['a space before a quoted cell', 'Model, Notes\nJaguar, "Red, worn"'],
  ['UTF-16', Buffer.from('\uFEFFModel\tNotes\r\nJaguar\tRed, worn', 'utf16le')],
])('splits a file with %s', async (_, content) => {
  expect(await readCells(content)).toEqual([
    ['Model', 'Notes'],
    ['Jaguar', 'Red, worn'],
  ]);
});

it.each([
  ['counts a blank row', 'Model\n\nJaguar', 3],
  [
    'counts a multiline cell as one row',
    'Model,Notes\nMustang,"a\nb"\nJaguar,',
    3,
  ],
  ['does not count a sep= line', 'sep=;\nModel;Notes\nJaguar;', 2],
  [
    'counts across batches',
    `Model,Notes\n${'Jaguar,"a\nb"\n'.repeat(10_000)}`,
    10_001,
  ],
])('%s in row numbers', async (_, content, expected) => {
  expect((await readContent(content)).rows.at(-1)?.rowNumber).toBe(expected);
});

it.each(['utf8', 'latin1'] as const)(
  'reads the only accented letter of a long %s file',
  async encoding => {
    const rows = 'Fender,This is the one that I play in the band\n'.repeat(
      5_000,
    );

    const cells = await readCells(
      Buffer.from(`Brand,Notes\n${rows}Höfner,`, encoding),
    );

    expect(cells.at(-1)).toEqual(['Höfner', '']);
  },
);

it('detects a file that has no header', async () => {
  expect(
    (await readContent('Fender,Jaguar,1965\nVox,AC15,2009')).hasHeader,
  ).toBe(false);
});

it('does not take an item that names two fields as the header', async () => {
  expect(
    await readCells('Amp,Vox,AC15,\nGuitar,Fender,Jaguar,Sold'),
  ).toHaveLength(2);
});

it('rejects 501 columns', async () => {
  await expect(readContent('a,'.repeat(501))).rejects.toThrow(
    'more than 500 columns',
  );
});

it('names the row of an unbalanced quote', async () => {
  await expect(
    readContent('Model,Notes\nAC15,\nJaguar,"worn\nMustang,"red"'),
  ).rejects.toThrow(/^Row 3 has a quotation mark/);
});

it.each([
  ['its extension', 'x', 'Gear.numbers'],
  ['its bytes', Uint8Array.of(0x50, 0x4b, 3, 4, 0), 'renamed.csv'],
])(
  'says to save a workbook as CSV, knowing it by %s',
  async (_, content, name) => {
    await expect(readContent(content, name)).rejects.toThrow('save it as CSV');
  },
);

it.each(['%PDF-1.7', '{"schemaVersion": 1}', '<html><table>'])(
  'rejects a file that starts with %s',
  async content => {
    await expect(readContent(content)).rejects.toThrow('isn’t a spreadsheet');
  },
);

it.each(['', 'Brand,Model\n,\n'])(
  'rejects a file with no items: %j',
  async content => {
    await expect(readContent(content)).rejects.toThrow('has no items');
  },
);

it('accepts 50,000 rows', async () => {
  expect(await readCells(`Model\n${'AC15\n'.repeat(50_000)}`)).toHaveLength(
    50_001,
  );
});

it('rejects 50,001 rows', async () => {
  await expect(
    readContent(`Model\n${'AC15\n'.repeat(50_001)}`),
  ).rejects.toThrow('more than 50,000 rows');
});

it('rejects a file over 20 MB without reading it', async () => {
  const readBytes = jest.fn();
  const document = {
    path: '/a',
    name: 'a.csv',
    sizeBytes: 20 * 1024 * 1024 + 1,
  };

  await expect(readSheet(document, readBytes)).rejects.toThrow(
    'larger than 20 MB',
  );
  expect(readBytes).not.toHaveBeenCalled();
});
