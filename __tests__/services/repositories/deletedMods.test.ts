import { millisecondsInDay } from 'date-fns/constants';

import { getExportSummary } from '@/services/backup/exportBackup';
import { listRecords } from '@/services/database/recordQueries';
import { purgeExpiredChildren } from '@/services/repositories/expiredChildren';
import { deleteMod, listMods } from '@/services/repositories/mods';

import {
  createTestServices,
  type TestServices,
} from '../../support/app/createTestServices';
import { exportZip, openZip } from '../../support/features/backups';
import { insertMod } from '../../support/records/history';
import { createServicesWithGuitar } from '../../support/records/instruments';
import { insertJpegPhoto } from '../../support/records/photos';

describe('a guitar with a photo of its own and one of a deleted mod', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await createServicesWithGuitar();
    await insertJpegPhoto(services, 'guitar', 16);
    await insertJpegPhoto(services, 'guitar', 32, await insertMod(services));
    const [mod] = await listMods(services.recordStore, 'guitar');
    await services.recordStore.write(transaction =>
      deleteMod(transaction, mod),
    );
  });

  it.each([
    [30, 2],
    [31, 1],
  ])('after %i days keeps %i photos', async (dayCount, expectedCount) => {
    services.clock.advanceBy(dayCount * millisecondsInDay);

    await services.recordStore.write(purgeExpiredChildren);

    expect(await listRecords(services.recordStore, 'photo')).toHaveLength(
      expectedCount,
    );
  });

  it('has one photo in the export summary', async () => {
    expect(
      await getExportSummary(services.recordStore, services.fileStorage),
    ).toMatchObject({ photoCount: 1 });
  });

  it('has one photo in a backup’s preview', async () => {
    const { preview } = await openZip(
      await createTestServices(),
      await exportZip(services),
    );

    expect(preview.outcomes.new.countsByEntity.photo).toBe(1);
  });
});
