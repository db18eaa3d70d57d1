import fc from 'fast-check';
import Papa from 'papaparse';

import { exportSpreadsheet } from '@/services/spreadsheet/exportSpreadsheet';
import { CancelledError } from '@/types/errors';
import type { NewInstrument } from '@/types/instruments';
import { conditionSchema } from '@/types/records/catalog';
import { MAX_AMOUNT_CENTS } from '@/types/records/fields';
import { BUILT_IN_TYPES } from '@/utils/builtInTypes';
import { UNSOLD_FIELDS } from '@/utils/instrument/sale';
import { getNameKey } from '@/utils/searchText';

import { createTestServices } from '../../support/app/createTestServices';
import {
  createDeviceWithPhotos,
  createProgress,
  listFilePaths,
} from '../../support/features/backups';
import { previewContent } from '../../support/features/spreadsheets';
import { insertInstruments } from '../../support/records/instruments';

const exportInstruments = async (
  instruments: NewInstrument[],
  decimalSeparator = '.',
) => {
  const services = await createTestServices({
    locale: { languageTag: 'en-US', currencyCode: 'USD', decimalSeparator },
  });
  await insertInstruments(services, instruments);
  await exportSpreadsheet(services);
  return services.shareSheet.sharedFiles[0];
};

const exportRow = async (
  fields: Partial<NewInstrument>,
  decimalSeparator = '.',
  delimiter = ',',
) => {
  const { bytes } = await exportInstruments(
    [{ typeId: 'amp', model: 'AC15', ...fields }],
    decimalSeparator,
  );
  return Papa.parse(new TextDecoder().decode(bytes), {
    header: true,
    delimiter,
  }).data[0];
};

it('shares a CSV file that is named after the date', async () => {
  expect(await exportInstruments([])).toMatchObject({
    name: 'tonecase-2027-01-15.csv',
    mimeType: 'text/csv',
  });
});

it('leaves no file when it is cancelled', async () => {
  const device = await createDeviceWithPhotos();

  await expect(exportSpreadsheet(device, createProgress(0))).rejects.toThrow(
    CancelledError,
  );

  expect(await listFilePaths(device, '/cache/temporary')).toEqual([]);
});

it('starts with a UTF-8 byte order mark', async () => {
  const { bytes } = await exportInstruments([]);

  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1\nB'])(
  'does not let %j run as a formula',
  async notes => {
    expect(await exportRow({ notes })).toMatchObject({ Notes: `'${notes}` });
  },
);

it.each(['000417', '410000000000000123', '12E3', '3-14'])(
  'marks the serial %s as text',
  async serial => {
    expect(await exportRow({ serial })).toMatchObject({ Serial: `'${serial}` });
  },
);

it('uses semicolons where the decimal separator is a comma', async () => {
  expect(await exportRow({ purchasePriceCents: 6490 }, ',', ';')).toMatchObject(
    { 'Purchase price (USD)': '64,90' },
  );
});

describe('importing an export', () => {
  const awkwardText = fc.constantFrom(
    'N/A',
    '-',
    'TBD',
    'Unknown',
    '?',
    'Total',
    'Subtotal',
    'Model',
    '=1+1',
    "'=1",
    '="7"',
    "'59",
    "'123",
    "'",
    '"',
    '000417',
    '4.1E+17',
    '1,250',
    '03/04/2021',
    'a;b',
    'a, "b"',
    'a|b',
    '12"',
    'sep=;',
    '# 1',
    'Höfner',
    'ギター',
    '🎸',
    '$',
  );
  // Labels that differ only in case or spacing would merge, so random text is already folded.
  const text = fc.oneof(
    awkwardText,
    fc.string({ minLength: 1 }).map(getNameKey).filter(Boolean),
    fc.tuple(awkwardText, awkwardText).map(parts => parts.join('')),
  );
  const cents = fc.option(
    fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: MAX_AMOUNT_CENTS })),
  );
  const date = fc.option(
    fc
      .date({
        min: new Date('1950-01-01'),
        max: new Date('2027-01-15'),
        noInvalidDate: true,
      })
      .map(instant => instant.toISOString().slice(0, 10)),
  );
  const sale = fc.oneof(
    fc.constant(UNSOLD_FIELDS),
    fc.record({
      status: fc.constant('sold' as const),
      soldPriceCents: cents,
      soldDate: date,
    }),
  );
  const details = fc.record({
    typeId: fc.constantFrom(...BUILT_IN_TYPES.map(type => type.id)),
    brandName: fc.option(text),
    model: text,
    year: fc.option(fc.integer({ min: 1700, max: 2028 })),
    serial: fc.option(text),
    color: fc.option(text),
    condition: fc.option(fc.constantFrom(...conditionSchema.options)),
    locationName: fc.option(text),
    purchasePriceCents: cents,
    purchaseDate: date,
    estimatedValueCents: cents,
    rating: fc.nat(5),
    favorite: fc.boolean(),
    tagNames: fc.uniqueArray(text, { maxLength: 3 }),
    notes: fc.array(text, { maxLength: 3 }).map(lines => lines.join('\n')),
    guitarSpecs: fc.option(
      fc.record({
        scaleLengthInches: fc.constantFrom(25.5, 24.625, 34),
        stringCount: fc.option(fc.integer({ min: 1, max: 24 })),
        fretCount: fc.option(fc.nat(40)),
        bodyWood: fc.option(text),
        neck: fc.option(text),
        pickupConfiguration: fc.option(text),
      }),
    ),
  });
  const collection = fc.array(
    fc.tuple(details, sale).map(([first, second]) => ({ ...first, ...second })),
    { minLength: 1, maxLength: 30, size: 'max' },
  );

  it('gives the same items, with nothing to answer or check', async () => {
    await fc.assert(
      fc.asyncProperty(
        collection,
        fc.constantFrom('.', ','),
        async (instruments, decimalSeparator) => {
          const { bytes } = await exportInstruments(
            instruments,
            decimalSeparator,
          );

          const { items, ...preview } = await previewContent(bytes);

          expect(preview).toMatchObject({
            questions: [],
            problems: [],
            warnings: [],
            typeGroups: [],
            foreignCurrencies: [],
          });
          expect(items).toHaveLength(instruments.length);
          expect(items.map(item => item.instrument)).toEqual(
            expect.arrayContaining(instruments),
          );
        },
      ),
      { seed: 417, numRuns: 40 },
    );
  });
});
