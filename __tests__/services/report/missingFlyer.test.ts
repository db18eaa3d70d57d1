import {
  loadMissingFlyer,
  shareMissingFlyer,
} from '@/services/report/missingFlyer';
import { RecordNotFoundError } from '@/types/errors';
import type { RecordData } from '@/types/records';

import {
  createTestServices,
  type TestServices,
} from '../../support/app/createTestServices';
import { readSharedPdf } from '../../support/features/reports';
import { insertMissingReport } from '../../support/records/custody';
import {
  deleteInstrument,
  insertInstrument,
} from '../../support/records/instruments';
import { insertJpegPhoto } from '../../support/records/photos';

const createStolenJaguar = async (
  overrides: Partial<RecordData<'missing_report'>> = {},
) => {
  const services = await createTestServices();
  await insertInstrument(services, {
    id: 'jaguar',
    brandName: 'Fender',
    model: 'Jaguar',
    year: 1965,
    serial: 'L45872',
    locationName: 'Home studio',
    notes: 'Spare key under the mat',
    purchasePriceCents: 80_000,
    estimatedValueCents: 95_000,
  });
  const reportId = await insertMissingReport(services, {
    instrumentId: 'jaguar',
    date: '2027-01-03',
    lastSeenLocation: 'The Lantern Room',
    policeReference: 'PPB 27-4512',
    distinguishingMarks: 'Burn on the headstock',
    contact: 'jo@example.com',
    ...overrides,
  });
  return { services, reportId };
};

const printFlyer = async (services: TestServices, reportId: string) => {
  await shareMissingFlyer(services, await loadMissingFlyer(services, reportId));
  return readSharedPdf(services);
};

it('prints what identifies the item, and no price, home location or note', async () => {
  const { services, reportId } = await createStolenJaguar();

  const { lines } = await printFlyer(services, reportId);

  expect(lines).toEqual([
    'Stolen',
    'Fender Jaguar',
    'Electric Guitar · 1965',
    'Serial number',
    'L45872',
    'Distinguishing marks',
    'Burn on the headstock',
    'Date stolen',
    'January 3, 2027',
    'Last seen',
    'The Lantern Room',
    'Police reference',
    'PPB 27-4512',
    'If you see this item or are offered it, please contact',
    'jo@example.com',
  ]);
});

it('prints the first five photos', async () => {
  const { services, reportId } = await createStolenJaguar();
  for (const byteCount of [11, 12, 13, 14, 15, 16]) {
    await insertJpegPhoto(services, 'jaguar', byteCount);
  }

  expect((await printFlyer(services, reportId)).photoCount).toBe(5);
});

it('cuts long distinguishing marks after eight lines', async () => {
  const { services, reportId } = await createStolenJaguar({
    distinguishingMarks: 'Dent\n'.repeat(100),
  });

  const { lines } = await printFlyer(services, reportId);

  expect(lines.filter(line => line.startsWith('Dent'))).toEqual([
    ...Array(7).fill('Dent'),
    'Dent…',
  ]);
});

it('leaves out the label of an empty field', async () => {
  const { services, reportId } = await createStolenJaguar({
    policeReference: '',
  });

  const { lines } = await printFlyer(services, reportId);

  expect(lines).not.toContain('Police reference');
});

it('finds unprintable characters in the report', async () => {
  const { services, reportId } = await createStolenJaguar({
    lastSeenLocation: '東京',
  });

  const flyer = await loadMissingFlyer(services, reportId);

  expect(flyer.unprintableCharacters).toEqual(['東', '京']);
});

it('rejects when the instrument was deleted', async () => {
  const { services, reportId } = await createStolenJaguar();
  await deleteInstrument(services, 'jaguar');

  await expect(loadMissingFlyer(services, reportId)).rejects.toThrow(
    RecordNotFoundError,
  );
});
