import {
  buildColumn,
  previewContent,
  readCell,
  readInstruments,
} from '../../support/features/spreadsheets';

it.each([
  ['$ 1,250.50', 125_050],
  ['1.250,50 €', 125_050],
  ['1\u202f250,50 zł', 125_050],
  ["CHF 1'250.50", 125_050],
  ['1250.5 usd', 125_050],
  ['US$1,250', 125_000],
  ['1.250,-', 125_000],
  ['kr. 1250', 125_000],
  ['₹1,25,000', 12_500_000],
  ['1.250.000', 125_000_000],
  ['19.9900', 1999],
  ['19.989999999999998', 1999],
  ['0', 0],
  ['$ -', null],
  ['N/A', null],
  ['—', null],
])('reads the amount %s', async (cell, expected) => {
  expect(await readCell('Price', cell)).toMatchObject({
    purchasePriceCents: expected,
  });
});

it.each([
  ['($5.00)', 'is negative'],
  ['-$5', 'is negative'],
  ['5-', 'is negative'],
  ['33.3333', 'has more than 2 decimals'],
  ['800-900', 'isn’t an amount'],
  ['1.2k', 'isn’t an amount'],
  ['#REF!', 'isn’t an amount'],
  ['1.45E+03', 'may have lost digits. Format its column as a number'],
])('reports that %s %s', async (cell, reason) => {
  const { problems } = await previewContent(buildColumn('Price', cell));

  expect(problems).toEqual([
    { rowNumber: 2, message: `Purchase price “${cell}” ${reason}.` },
  ]);
});

it('keeps a gift in the notes, with no price', async () => {
  expect(await readCell('Paid', 'Gift')).toMatchObject({
    purchasePriceCents: null,
    notes: 'Paid: Gift',
  });
});

it.each([
  ['another row', buildColumn('Price', '1.250', '64,90'), 125_000],
  ['another column', 'Model;Price;Value\nJaguar;1.250;64,90', 125_000],
  ['a dollar sign', buildColumn('Price', '$1,250'), 125_000],
  ['three decimals throughout', buildColumn('Price', '1.250', '1450.500'), 125],
])('lets %s decide the separator', async (_, content, expected) => {
  const { items, questions } = await previewContent(content);

  expect(questions).toEqual([]);
  expect(items[0].instrument.purchasePriceCents).toBe(expected);
});

it.each([[['1.250', '800']], [['1.250', '19.99']]])(
  'asks about the separator of %j',
  async cells => {
    const { questions } = await previewContent(buildColumn('Price', ...cells));

    expect(questions).toMatchObject([
      {
        text: '1.250',
        options: [
          { format: 'thousands', cents: 125_000 },
          { format: 'decimal', cents: 125 },
        ],
      },
    ]);
  },
);

it('applies the answer about a separator', async () => {
  expect(
    await readInstruments(buildColumn('Price', '1.250'), {
      formats: { 1: 'decimal' },
    }),
  ).toMatchObject([{ purchasePriceCents: 125 }]);
});

it.each([
  ['Price', '£800', '£'],
  ['Price (EUR)', '800', 'EUR'],
  ['Price', 'CA$800', 'CA$'],
  ['Currency', 'gbp', 'GBP'],
])('points out the currency of %s with %s', async (header, cell, currency) => {
  const { foreignCurrencies } = await previewContent(buildColumn(header, cell));

  expect(foreignCurrencies).toEqual([
    { columnLabel: header, currencies: [currency] },
  ]);
});

it('accepts a dollar sign in a collection in Canadian dollars', async () => {
  const preview = await previewContent(
    buildColumn('Price', '$800'),
    {},
    { currencyCode: 'CAD' },
  );

  expect(preview.foreignCurrencies).toEqual([]);
});
