import {
  buildColumn,
  previewContent,
  readCell,
  readInstruments,
} from '../../support/features/spreadsheets';

it.each([
  '2019/3/14',
  '20190314',
  '2019-03-14T23:30:00.000-08:00',
  '2019-03-14T00:00:00Z',
  '2019-03-14 23:30',
  '3/14/2019 11:30 PM',
  '3/14/19',
  '14.03.19',
  '14-Mar-19',
  'Thursday, March 14th, 2019',
  '14. März 2019',
  '14 de marzo de 2019',
  '2019年3月14日',
  '43538',
  '43538.75',
])('reads %s as March 14, 2019', async cell => {
  expect(await readCell('Purchase date', cell)).toMatchObject({
    purchaseDate: '2019-03-14',
  });
});

it('reads a two-digit year as a past year', async () => {
  expect(await readCell('Bought', '3/14/68')).toMatchObject({
    purchaseDate: '1968-03-14',
  });
});

it.each([
  '2019',
  '04/2024',
  '2024-04',
  'Apr-24',
  'Summer 2019',
  'late 90s',
  '10-15 years ago',
])('keeps the partial date %s in the notes', async cell => {
  expect(await readCell('Bought', cell)).toMatchObject({
    purchaseDate: null,
    notes: `Bought: ${cell}`,
  });
});

it.each(['2021-02-29', '13/13/2020', 'Feb 30, 2020', '99999'])(
  'rejects the date %s',
  async cell => {
    const { problems } = await previewContent(buildColumn('Date', cell));

    expect(problems).toEqual([
      { rowNumber: 2, message: `Purchase date “${cell}” isn’t a date.` },
    ]);
  },
);

it('lets one unambiguous date decide the order of its column', async () => {
  const { items, questions } = await previewContent(
    buildColumn('Date', '03/04/2021', '27/04/2021'),
  );

  expect(questions).toEqual([]);
  expect(items[0].instrument.purchaseDate).toBe('2021-04-03');
});

it('asks nothing when both orders give the same date', async () => {
  expect(
    (await previewContent(buildColumn('Date', '04/04/2021'))).questions,
  ).toEqual([]);
});

it('asks when a column mixes both orders', async () => {
  const { questions } = await previewContent(
    buildColumn('Date', '27/04/2021', '04/27/2021', '03/04/2021'),
  );

  expect(questions).toMatchObject([{ rowNumber: 4, text: '03/04/2021' }]);
});

it('asks whether a hyphenated date starts with a two-digit year', async () => {
  const { questions } = await previewContent(buildColumn('Date', '19-03-14'));

  expect(questions[0].options).toEqual([
    { format: 'dayFirst', date: '2014-03-19' },
    { format: 'yearFirst', date: '2019-03-14' },
  ]);
});

it('applies the answer to the whole column', async () => {
  const content = buildColumn('Date', '03/04/2021', '05/06/2021');

  expect(
    await readInstruments(content, { formats: { 1: 'dayFirst' } }),
  ).toMatchObject([
    { purchaseDate: '2021-04-03' },
    { purchaseDate: '2021-06-05' },
  ]);
});

it('warns about a date in the future', async () => {
  const { warnings } = await previewContent(buildColumn('Date', '2091-03-14'));

  expect(warnings).toEqual([
    { rowNumber: 2, message: 'Purchase date “2091-03-14” is in the future.' },
  ]);
});
