import fc from 'fast-check';

import { parseEnvelopeRow } from '@/services/database/envelopes';
import { listReplacedEdits } from '@/services/sync/replacedEdits';
import { ENTITIES } from '@/types/records';

import {
  getServerAccount,
  getServerEnvelope,
  getSummary,
} from '../../support/features/syncDevices';
import {
  createSimulation,
  stepArbitrary,
} from '../../support/features/syncSimulation';
import { hasPhotoFile } from '../../support/records/photos';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);

const seeds = Array.from(
  { length: SEED_COUNT },
  (_, index) => FIRST_SEED + index,
);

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

const expectConvergence = async ({ devices, writtenEnvelopes }) => {
  const serverEnvelopes = [
    ...getServerAccount(devices[0]).records.values(),
  ].map(record => record.envelope);
  for (const device of devices) {
    expect(await readReplica(device)).toEqual(indexByKey(serverEnvelopes));
    expect(await getSummary(device)).toMatchObject({
      pendingRecordCount: 0,
      pendingUploadCount: 0,
      pendingDownloadCount: 0,
      failedDownloadCount: 0,
      missingPhotoCount: 0,
      failedItemCount: 0,
    });
    for (const mediaKey of serverEnvelopes.flatMap(
      envelope => envelope.mediaKeys,
    )) {
      expect(await hasPhotoFile(device, mediaKey)).toBe(true);
    }
  }
  for (const envelope of listGreatestVersions(writtenEnvelopes)) {
    expect(getServerEnvelope(devices[0], 'instrument', envelope.id)).toEqual(
      envelope,
    );
  }
};

const expectNoSilentReplacement = async ({
  devices,
  writtenEnvelopes,
  editedEnvelopes,
}) => {
  const replacedEdits = await Promise.all(
    devices.map(device => listReplacedEdits(device.recordStore)),
  );
  const retainedChangeIds = [
    ...listGreatestVersions(writtenEnvelopes),
    ...editedEnvelopes,
    ...replacedEdits.flat().map(edit => edit.envelope),
  ].map(envelope => envelope.changeId);

  expect(
    writtenEnvelopes.filter(
      ({ deleted, changeId }) =>
        !deleted && !retainedChangeIds.includes(changeId),
    ),
  ).toEqual([]);
};

const assertProperty = (seed, arbitrary, expectOutcome) => {
  const runSimulation = async steps => {
    const simulation = await createSimulation();
    for (const step of steps) {
      await simulation.runStep(step);
    }
    await simulation.recoverNetwork();
    await simulation.stopDevices();
    await expectOutcome(simulation);
    simulation.devices.forEach(device => device.database.close());
  };
  return fc.assert(
    fc.asyncProperty(
      fc.array(arbitrary, { maxLength: 120, size: 'max' }),
      runSimulation,
    ),
    { seed, numRuns: 1, unbiased: true },
  );
};

describe.each(seeds)('seed %i', seed => {
  it('leaves every replica with the greatest version of each record, and its photos', () =>
    assertProperty(seed, stepArbitrary, expectConvergence));

  it('lists every edit that a concurrent one replaced, unless the server is restored', () =>
    assertProperty(
      seed,
      stepArbitrary.filter(step => step.type !== 'restoreServer'),
      expectNoSilentReplacement,
    ));
});
