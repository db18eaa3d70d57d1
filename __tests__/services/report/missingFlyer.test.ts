import {
  loadMissingFlyer,
  shareMissingFlyer,
} from '@/services/report/missingFlyer';
import { RecordNotFoundError } from '@/types/errors';
import type { RecordData } from '@/types/records';

import { deleteInstrument } from '../../support/backups';
import {
  createTestServices,
  type TestServices,
} from '../../support/createTestServices';
import { insertInstrument } from '../../support/insertInstrument';
import { insertTheftReport, readSharedPdf } from '../../support/reports';
import { insertJpegPhoto } from '../../support/syncDevices';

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
  await insertTheftReport(services, 'jaguar', overrides);
  return services;
};

const printFlyer = async (services: TestServices) => {
  await shareMissingFlyer(services, await loadMissingFlyer(services, 'report'));
  return readSharedPdf(services);
};

it('prints what identifies the item, and no price, home location or note', async () => {
  const { lines } = await printFlyer(await createStolenJaguar());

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
  const services = await createStolenJaguar();
  for (const byteCount of [11, 12, 13, 14, 15, 16]) {
    await insertJpegPhoto(services, 'jaguar', byteCount);
  }

  expect((await printFlyer(services)).photoCount).toBe(5);
});

it('cuts long distinguishing marks after eight lines', async () => {
  const services = await createStolenJaguar({
    distinguishingMarks: 'Dent\n'.repeat(100),
  });

  const { lines } = await printFlyer(services);

  expect(lines.filter(line => line.startsWith('Dent'))).toEqual([
    ...Array(7).fill('Dent'),
    'Dent…',
  ]);
});

it('leaves out the label of an empty field', async () => {
  const { lines } = await printFlyer(
    await createStolenJaguar({ policeReference: '' }),
  );

  expect(lines).not.toContain('Police reference');
});

it('finds unprintable characters in the report', async () => {
  const services = await createStolenJaguar({ lastSeenLocation: '東京' });

  const flyer = await loadMissingFlyer(services, 'report');

  expect(flyer.unprintableCharacters).toEqual(['東', '京']);
});

it('rejects when the instrument was deleted', async () => {
  const services = await createStolenJaguar();
  await deleteInstrument(services, 'jaguar');

  await expect(loadMissingFlyer(services, 'report')).rejects.toThrow(
    RecordNotFoundError,
  );
});
