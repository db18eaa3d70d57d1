import fc from 'fast-check';

import { parseEnvelopeRow } from '@/services/database/envelopes';
import { ENTITIES } from '@/types/records';

import { getServerAccount, getServerEnvelope } from '../../support/syncDevices';
import { createSimulation, stepArbitrary } from '../../support/syncSimulation';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);

const seeds = Array.from(
  { length: SEED_COUNT },
  (_, index) => FIRST_SEED + index,
);
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 120, size: 'max' });

jest.useFakeTimers();

const indexByKey = envelopes =>
  Object.fromEntries(
    envelopes.map(envelope => [`${envelope.entity} ${envelope.id}`, envelope]),
  );

const readReplica = async ({ recordStore }) => {
  const envelopes = [];
  for (const entity of ENTITIES) {
    const rows = await recordStore.query(`SELECT * FROM ${entity}`);
    envelopes.push(...rows.map(row => parseEnvelopeRow(entity, row)));
  }
  return indexByKey(envelopes);
};

/** Independent of the engine's own comparison. The greatest version of a record is indexed last. */
const listGreatestVersions = envelopes =>
  Object.values(
    indexByKey(
      envelopes.toSorted(
        (first, second) =>
          first.updatedAt - second.updatedAt ||
          (first.changeId < second.changeId ? -1 : 1),
      ),
    ),
  );

const checkConvergence = async steps => {
  const simulation = await createSimulation();
  const { devices, writtenEnvelopes } = simulation;
  for (const step of steps) {
    await simulation.runStep(step);
  }
  await simulation.recoverNetwork();
  await simulation.stopDevices();

  const serverRecords = [...getServerAccount(devices[0]).records.values()];
  const serverReplica = indexByKey(
    serverRecords.map(record => record.envelope),
  );
  for (const device of devices) {
    expect(await readReplica(device)).toEqual(serverReplica);
    expect(await device.recordStore.query('SELECT * FROM sync_queue')).toEqual(
      [],
    );
  }
  for (const envelope of listGreatestVersions(writtenEnvelopes)) {
    expect(getServerEnvelope(devices[0], 'instrument', envelope.id)).toEqual(
      envelope,
    );
  }
  devices.forEach(device => device.database.close());
};

it.each(seeds)(
  'leaves every replica with the greatest version of each record, for seed %i',
  seed =>
    fc.assert(fc.asyncProperty(stepsArbitrary, checkConvergence), {
      seed,
      numRuns: 1,
      unbiased: true,
    }),
);
