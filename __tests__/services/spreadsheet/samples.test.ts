import {
  previewContent,
  readFixture,
  readInstruments,
} from '../../support/features/spreadsheets';

it('reads every column of a clean file', async () => {
  expect(await readInstruments(readFixture('clean.csv'))).toMatchObject([
    {
      typeId: 'electric-guitar',
      brandName: 'Fender',
      model: 'Telecaster',
      year: 1998,
      serial: '000417',
      color: 'Butterscotch',
      locationName: 'Studio',
      purchasePriceCents: 80_000,
      purchaseDate: '2019-03-14',
      estimatedValueCents: 95_000,
      tagNames: ['live', 'vintage'],
      notes: 'Refretted, 2021',
    },
    {
      typeId: 'bass',
      brandName: 'Höfner',
      model: '500/1',
      purchasePriceCents: 145_050,
      purchaseDate: '2021-03-01',
    },
    {
      typeId: 'pedal',
      year: null,
      serial: null,
      purchasePriceCents: 1999,
      purchaseDate: '2020-02-29',
      estimatedValueCents: null,
    },
  ]);
});

it('reads a Windows-1252 file with semicolons and decimal commas', async () => {
  expect(
    await readInstruments(readFixture('semicolon-windows-1252.csv')),
  ).toMatchObject([
    {
      brandName: 'Höfner',
      model: 'Club 60',
      purchasePriceCents: 124_900,
      purchaseDate: '2018-04-27',
      estimatedValueCents: 150_000,
    },
    {
      brandName: 'Lâg',
      model: 'Tramontane Été',
      purchasePriceCents: 6490,
      purchaseDate: '2020-11-03',
    },
  ]);
});

it('reads the items between title, blank, repeated header and total rows', async () => {
  const { items, problems } = await previewContent(
    readFixture('title-and-total-rows.csv'),
  );

  expect(problems).toEqual([]);
  expect(items.map(item => item.instrument)).toMatchObject([
    {
      model: 'ES-335',
      serial: '01234567',
      purchasePriceCents: 325_000,
      purchaseDate: '2023-01-23',
    },
    {
      model: 'SM57',
      serial: null,
      purchasePriceCents: 9900,
      purchaseDate: '2025-10-08',
    },
    {
      model: 'SM57',
      serial: null,
      purchasePriceCents: null,
      purchaseDate: null,
      notes: 'Cost: TBD\nAcquired: Apr 2024',
    },
  ]);
});

it('reads a Homebox export', async () => {
  expect(
    await readInstruments(readFixture('homebox-columns.csv')),
  ).toMatchObject([
    {
      brandName: 'Vox',
      model: 'AC15',
      status: 'owned',
      purchasePriceCents: 54_000,
      soldPriceCents: null,
      tagNames: ['amps', 'live'],
      notes: 'Name: Stage amp\nPurchase from: Corner shop',
    },
    {
      brandName: 'Korg',
      model: 'Old synth',
      status: 'sold',
      soldPriceCents: 41_000,
      soldDate: '2022-08-30',
    },
  ]);
});

it.each([
  'clean.csv',
  'semicolon-windows-1252.csv',
  'title-and-total-rows.csv',
  'homebox-columns.csv',
])('asks no question about %s', async name => {
  expect((await previewContent(readFixture(name))).questions).toEqual([]);
});

describe('a file with ambiguous values', () => {
  const buildPreview = () =>
    previewContent(readFixture('ambiguous-values.csv'));

  it('asks whether the day or the month comes first', async () => {
    expect((await buildPreview()).questions).toMatchObject([
      {
        rowNumber: 2,
        options: [
          { format: 'monthFirst', date: '2021-03-04' },
          { format: 'dayFirst', date: '2021-04-03' },
        ],
      },
    ]);
  });

  it('warns about a serial in scientific notation', async () => {
    expect((await buildPreview()).warnings).toEqual([
      {
        rowNumber: 2,
        message: expect.stringContaining('“4.1E+17” was turned into a number'),
      },
    ]);
  });

  it('names each invalid row with all of its problems', async () => {
    expect((await buildPreview()).problems).toEqual([
      { rowNumber: 3, message: 'There is no model.' },
      {
        rowNumber: 4,
        message:
          'Purchase price “-5” is negative. Purchase date “someday” isn’t a date.',
      },
    ]);
  });
});
