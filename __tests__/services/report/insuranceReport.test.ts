import {
  reviewReport,
  shareInsuranceReport,
} from '@/services/report/insuranceReport';
import { CancelledError } from '@/types/errors';
import type { NewInstrument } from '@/types/instruments';
import { DEFAULT_FILTER } from '@/utils/instruments';

import {
  createTestServices,
  type TestServices,
} from '../../support/app/createTestServices';
import { createProgress, listFilePaths } from '../../support/features/backups';
import { readSharedPdf } from '../../support/features/reports';
import { insertMissingReport } from '../../support/records/custody';
import { insertInstruments } from '../../support/records/instruments';
import { insertJpegPhoto } from '../../support/records/photos';

const JAGUAR: Partial<NewInstrument> = {
  id: 'jaguar',
  brandName: 'Fender',
  model: 'Jaguar',
  year: 1965,
  serial: 'L45872',
  condition: 'very_good',
  purchaseDate: '2015-09-23',
  purchasePriceCents: 80_000,
  estimatedValueCents: 95_050,
};
const PEDALS: Partial<NewInstrument>[] = Array(300).fill({ model: 'Fuzz' });

const createCollection = async (
  instruments: Partial<NewInstrument>[],
  languageTag = 'en-US',
) => {
  const services = await createTestServices({
    locale: { languageTag, currencyCode: 'USD', decimalSeparator: '.' },
  });
  await insertInstruments(services, instruments);
  return services;
};

const loadReview = (
  { database, fileStorage }: TestServices,
  instrumentIds?: string[],
) =>
  reviewReport(database, fileStorage, {
    filter: DEFAULT_FILTER,
    instrumentIds,
    text: 'All owned items',
  });

const printReport = async (services: TestServices, includesAmounts = true) => {
  const review = await loadReview(services);
  await shareInsuranceReport(services, { ...review, includesAmounts }, {});
  const pdf = await readSharedPdf(services);
  return { ...pdf, text: pdf.lines.join('|') };
};

it('prints the date, count and totals of the owned items', async () => {
  const services = await createCollection([
    JAGUAR,
    { purchasePriceCents: 10_000 },
    { purchasePriceCents: 500_000, status: 'sold', soldPriceCents: 1 },
  ]);

  const { text } = await printReport(services);

  expect(text).toContain('January 15, 2027');
  expect(text).toContain(
    'Items|2|With a serial number|1|Total purchase price|$900|Total value|$1,050.50',
  );
});

it('prints every field of an item', async () => {
  const { text } = await printReport(await createCollection([JAGUAR]));

  expect(text).toContain(
    '1. Fender Jaguar|Electric Guitar|$950.50|Value|Serial number|L45872|Year|1965|Condition|Very good|' +
      'Purchase date|Sep 23, 2015|Purchase price|$800|Valuation date|Jan 15, 2027',
  );
});

it('prints only the cover photo of an item', async () => {
  const services = await createCollection([JAGUAR]);
  await insertJpegPhoto(services, 'jaguar', 16);
  await insertJpegPhoto(services, 'jaguar', 32);

  expect((await printReport(services)).photoCount).toBe(1);
});

it('numbers the pages', async () => {
  const { lines } = await printReport(
    await createCollection(PEDALS.slice(0, 6)),
  );

  expect(lines.filter(line => line.startsWith('Page'))).toEqual([
    'Page 1 of 2',
    'Page 2 of 2',
  ]);
});

it('prints 301 items as a table without photos', async () => {
  const services = await createCollection([JAGUAR, ...PEDALS]);
  await insertJpegPhoto(services, 'jaguar');

  const { text, photoCount } = await printReport(services);

  expect(text).toContain(
    '1|Fender Jaguar|Electric Guitar|1965|L45872|Very good|Sep 23, 2015|$800|Jan 15, 2027|$950.50',
  );
  expect(text).toContain('301|Fuzz');
  expect(photoCount).toBe(0);
});

describe.each([
  ['with photos', [JAGUAR]],
  ['as a table', [JAGUAR, ...PEDALS]],
])('a report %s', (_, instruments) => {
  it('prints no amount when prices are left out', async () => {
    const { text } = await printReport(
      await createCollection(instruments),
      false,
    );

    expect(text).toContain('Fender Jaguar');
    expect(text).not.toMatch(/\$|800|950/);
  });

  it('marks a missing item', async () => {
    const services = await createCollection(instruments);
    await insertMissingReport(services, {
      instrumentId: 'jaguar',
      date: '2027-01-03',
      policeReference: 'PPB 27-4512',
    });

    const { lines } = await printReport(services);

    expect(lines).toContain('Reported stolen');
    expect(lines).toContain(
      'Includes 1 item reported lost or stolen, valued at $950.50.',
    );
  });
});

it.each([
  ['accented', 'Höfner Łódź Đàn nguyệt', 'Höfner Łódź Đàn nguyệt'],
  ['decomposed', 'Rami\u0301rez', 'Ramírez'],
  ['Greek', 'Μπουζούκι', 'Μπουζούκι'],
  ['Cyrillic', 'Урал 650А', 'Урал 650А'],
  ['PDF syntax', ') Tj (\\ 1x12 ->', ') Tj (\\ 1x12 ->'],
  ['unsupported', 'B♭ 琴 🎸', 'B□ □ □'],
])('prints %s text', async (_, model, expected) => {
  const { lines } = await printReport(await createCollection([{ model }]));

  expect(lines).toContain(`1. ${expected}`);
});

it('prints English dates where the font lacks the script of the locale', async () => {
  const { lines } = await printReport(
    await createCollection([JAGUAR], 'ja-JP'),
  );

  expect(lines).toContain('15 January 2027');
});

it.each([
  ['en-US', { width: 612, height: 792 }],
  ['de-DE', { width: 595.28, height: 841.89 }],
])('uses the paper size of %s', async (languageTag, expected) => {
  const { pageSize } = await printReport(
    await createCollection([JAGUAR], languageTag),
  );

  expect(pageSize).toEqual(expected);
});

it.each([0.5, 1])(
  'shares and leaves nothing when cancelled at %p',
  async fraction => {
    const services = await createCollection(PEDALS.slice(0, 30));
    const report = { ...(await loadReview(services)), includesAmounts: true };

    await expect(
      shareInsuranceReport(services, report, createProgress(fraction)),
    ).rejects.toThrow(CancelledError);

    expect(services.shareSheet.sharedFiles).toEqual([]);
    expect(await listFilePaths(services, '/cache')).toEqual([]);
  },
);

describe('the review', () => {
  it('lists what each incomplete item lacks', async () => {
    const services = await createCollection([
      JAGUAR,
      { model: 'Mustang' },
      { model: 'Telecaster', purchasePriceCents: 0, serial: '1' },
    ]);
    await insertJpegPhoto(services, 'jaguar');

    expect((await loadReview(services)).incompleteItems).toMatchObject([
      { item: { model: 'Mustang' }, emptyFields: ['serial', 'photo', 'value'] },
      { item: { model: 'Telecaster' }, emptyFields: ['photo'] },
    ]);
  });

  it('names each unprintable character of the printed fields once', async () => {
    const services = await createCollection([
      { model: 'B♭ Ho\u0308fner Урал', serial: '琴♭', notes: '🎸' },
    ]);

    expect((await loadReview(services)).unprintableCharacters).toEqual([
      '♭',
      '琴',
    ]);
  });

  it('keeps only the owned items of a selection', async () => {
    const services = await createCollection([
      JAGUAR,
      { id: 'sold', status: 'sold' },
      { id: 'unselected' },
    ]);

    const { items } = await loadReview(services, ['jaguar', 'sold']);

    expect(items.map(item => item.id)).toEqual(['jaguar']);
  });
});
