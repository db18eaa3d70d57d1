import { searchInstrumentIds } from '@/services/repositories/instrumentSearch';
import type { InstrumentFilter } from '@/types/instruments';
import { DEFAULT_FILTER, SORT_BY_NAME } from '@/utils/instruments';

import { createTestServices } from '../../support/app/createTestServices';
import { insertLoan, insertMissingReport } from '../../support/records/custody';
import {
  deleteInstrument,
  insertInstruments,
} from '../../support/records/instruments';

const createFixture = async () => {
  const { recordStore } = await createTestServices();
  await insertInstruments({ recordStore }, [
    {
      id: 'bass',
      typeId: 'bass',
      brandName: 'Höfner',
      model: 'Club',
      year: 1963,
      serial: 'X_77',
      color: 'Sunburst',
      purchaseDate: '2020-05-01',
      estimatedValueCents: 300_000,
      rating: 3,
      tagNames: ['Touring'],
    },
    {
      id: 'amp',
      typeId: 'amp',
      brandName: 'Vox',
      model: 'AC15',
      notes: '100% original',
      locationName: 'Garage',
      purchaseDate: '2015-01-01',
      purchasePriceCents: 60_000,
      rating: 5,
    },
    { id: 'unknown', typeId: 'not-synced-yet', model: 'Theremin' },
    { id: 'sold', model: 'Mustang', status: 'sold' },
    { id: 'deleted' },
  ]);
  await deleteInstrument({ recordStore }, 'deleted');
  const searchIds = (
    conditions: Partial<InstrumentFilter>,
    sort = SORT_BY_NAME,
  ) =>
    searchInstrumentIds(recordStore, {
      filter: { ...DEFAULT_FILTER, ...conditions },
      sort,
    });
  return { recordStore, searchIds };
};

it.each([
  ['a brand without its accent', 'HOFNER', ['bass']],
  ['a model', 'ac15', ['amp']],
  ['a type', 'bass', ['bass']],
  ['a year', '1963', ['bass']],
  ['a color', 'sunburst', ['bass']],
  ['a tag', 'touring', ['bass']],
  ['a location', 'garage', ['amp']],
  ['words in different fields', 'original  vox', ['amp']],
  ['every word', 'vox club', []],
  ['a literal percent sign', '%', ['amp']],
  ['a literal underscore', '_', ['bass']],
  ['a quote as text', "' OR 1 --", []],
])('searches for %s', async (_, searchText, expectedIds) => {
  const { searchIds } = await createFixture();

  expect(await searchIds({ searchText })).toEqual(expectedIds);
});

it.each<[Partial<InstrumentFilter>, string[]]>([
  [{ status: 'sold' }, ['sold']],
  [{ status: 'all' }, ['bass', 'sold', 'unknown', 'amp']],
  [{ minimumRating: 3 }, ['bass', 'amp']],
  [{ category: 'other' }, ['unknown']],
  [{ typeIds: ['amp', 'bass'], minimumRating: 4 }, ['amp']],
  [{ brandIds: [null] }, ['unknown']],
])('filters by %j', async (conditions, expectedIds) => {
  const { searchIds } = await createFixture();

  expect(await searchIds(conditions)).toEqual(expectedIds);
});

it.each([
  [null, ['amp']],
  ['2027-01-05', []],
])(
  'filters missing gear whose recoveredDate is %j',
  async (recoveredDate, expectedIds) => {
    const { recordStore, searchIds } = await createFixture();
    await insertMissingReport(
      { recordStore },
      { instrumentId: 'amp', recoveredDate },
    );

    expect(await searchIds({ missingOnly: true })).toEqual(expectedIds);
  },
);

it.each([
  ['name', 'ascending', ['bass', 'unknown', 'amp']],
  ['name', 'descending', ['amp', 'unknown', 'bass']],
  ['purchaseDate', 'ascending', ['amp', 'bass', 'unknown']],
  ['purchaseDate', 'descending', ['bass', 'amp', 'unknown']],
  ['value', 'ascending', ['amp', 'bass', 'unknown']],
  ['value', 'descending', ['bass', 'amp', 'unknown']],
  ['rating', 'ascending', ['bass', 'amp', 'unknown']],
  ['rating', 'descending', ['amp', 'bass', 'unknown']],
] as const)(
  'sorts by %s, %s, with empty values last',
  async (field, direction, expectedIds) => {
    const { searchIds } = await createFixture();

    expect(await searchIds({}, { field, direction })).toEqual(expectedIds);
  },
);

it('omits a sold instrument from the On loan filter', async () => {
  const services = await createTestServices();
  await insertInstruments(services, [
    { id: 'owned' },
    { id: 'sold', status: 'sold' },
  ]);
  await insertLoan(services, { instrumentId: 'owned' });
  await insertLoan(services, { instrumentId: 'sold' });

  const ids = await searchInstrumentIds(services.recordStore, {
    filter: { ...DEFAULT_FILTER, status: 'all', onLoanOnly: true },
    sort: SORT_BY_NAME,
  });

  expect(ids).toEqual(['owned']);
});
