import { getRecord, listRecords } from '@/services/database/recordQueries';
import { updateRecord } from '@/services/database/recordWrites';
import {
  createInstrument,
  createInstruments,
  deleteInstruments,
} from '@/services/repositories/instruments';
import { listInstrumentSummaries } from '@/services/repositories/instrumentSummaries';
import type { NewInstrument } from '@/types/instruments';
import type { RecordData } from '@/types/records';

import {
  createTestServices,
  type TestServices,
} from '../app/createTestServices';

const buildInstrument = (overrides: Partial<NewInstrument>): NewInstrument => ({
  typeId: 'electric-guitar',
  model: 'Stratocaster',
  ...overrides,
});

/** Returns the new instrument's id. Labels are given by name: `brandName`, `tagNames`. */
export const insertInstrument = (
  { recordStore }: Pick<TestServices, 'recordStore'>,
  overrides: Partial<NewInstrument> = {},
) =>
  recordStore.write(transaction =>
    createInstrument(transaction, buildInstrument(overrides)),
  );

/** Inserts all of `instruments` in one transaction. */
export const insertInstruments = (
  { recordStore }: Pick<TestServices, 'recordStore'>,
  instruments: Partial<NewInstrument>[],
) =>
  recordStore.write(transaction =>
    createInstruments(transaction, instruments.map(buildInstrument)),
  );

export const createServicesWithInstruments = async (
  instruments: Partial<NewInstrument>[],
) => {
  const services = await createTestServices();
  await insertInstruments(services, instruments);
  return services;
};

/** Returns services that hold one instrument, a Stratocaster with the id `guitar`. */
export const createServicesWithGuitar = (
  overrides: Partial<NewInstrument> = {},
) => createServicesWithInstruments([{ id: 'guitar', ...overrides }]);

export const deleteInstrument = (
  { recordStore }: Pick<TestServices, 'recordStore'>,
  id: string,
) => recordStore.write(transaction => deleteInstruments(transaction, [id]));

export const editInstrument = (
  { recordStore }: TestServices,
  id: string,
  changes: Partial<RecordData<'instrument'>>,
) =>
  recordStore.write(transaction =>
    updateRecord(transaction, 'instrument', id, changes),
  );

export const getInstrument = ({ recordStore }: TestServices, id: string) =>
  getRecord(recordStore, 'instrument', id);

export const listModels = async ({ recordStore }: TestServices) => {
  const instruments = await listRecords(recordStore, 'instrument');
  return instruments.map(instrument => instrument.model).sort();
};

/** Returns the instruments oldest first. */
export const listSavedInstruments = async ({ recordStore }: TestServices) => {
  const records = await listRecords(recordStore, 'instrument');
  return listInstrumentSummaries(
    recordStore,
    records.map(({ id }) => id),
  );
};
