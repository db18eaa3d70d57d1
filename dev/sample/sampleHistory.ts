import { subDays } from 'date-fns/subDays';

import type { AppServices } from '@/services/appServices';
import { saveRecord, saveRecords } from '@/services/database/recordWrites';
import type { Transaction } from '@/services/database/transaction';
import { createPhotoDraft } from '@/services/files/photoFiles';
import { saveBattery } from '@/services/repositories/electronics';
import { saveEntry } from '@/services/repositories/historyEntries';
import { saveMod } from '@/services/repositories/mods';
import { toCalendarDate } from '@/utils/dates';
import { createId } from '@/utils/ids';

import { SAMPLE_BATTERIES, SAMPLE_PICKUPS } from './history/electronics';
import { SAMPLE_MODS, type SampleMod } from './history/mods';
import { SAMPLE_STRINGS, SAMPLE_TUNING } from './history/strings';
import { renderSamplePhoto } from './renderSamplePhoto';

const getPastDate = ({ now }: Transaction, daysAgo: number) =>
  toCalendarDate(subDays(now, daysAgo));

const loadStrings = async (transaction: Transaction) => {
  const stringSets = SAMPLE_STRINGS.flatMap(({ sets, ...fields }) =>
    sets.map(([daysAgo, brand, gauge, tuningId]) => ({
      ...fields,
      id: createId(),
      brand,
      gauge,
      tuningId,
      installedDate: getPastDate(transaction, daysAgo),
      createdAt: transaction.now,
    })),
  );
  await saveRecord(transaction, 'tuning', SAMPLE_TUNING);
  await saveRecords(transaction, 'string_set', stringSets);
};

const loadElectronics = async (transaction: Transaction) => {
  for (const [instrumentId, position, make, model, active] of SAMPLE_PICKUPS) {
    const fields = { position, make, model, active: active ?? false };
    await saveEntry(transaction, 'pickup', {
      instrumentId,
      initial: null,
      fields,
    });
  }
  for (const { instrumentId, type, daysAgo } of SAMPLE_BATTERIES) {
    const fields = { type, changedDate: getPastDate(transaction, daysAgo) };
    await saveBattery(transaction, { instrumentId, initial: null, fields });
  }
};

const loadMod = async (
  services: AppServices,
  { instrumentId, daysAgo, photo, ...fields }: SampleMod,
) => {
  const { fileStorage, recordStore } = services;
  const path =
    photo && (await renderSamplePhoto(fileStorage, photo, photo.framing));
  const photos = path ? [await createPhotoDraft(services, path)] : [];
  await recordStore.write(transaction =>
    saveMod(transaction, fileStorage, {
      instrumentId,
      initial: null,
      fields: { ...fields, photos, date: getPastDate(transaction, daysAgo) },
    }),
  );
};

export const loadSampleHistory = async (
  services: AppServices,
): Promise<void> => {
  await services.recordStore.write(loadStrings);
  await services.recordStore.write(loadElectronics);
  await Promise.all(SAMPLE_MODS.map(mod => loadMod(services, mod)));
};
