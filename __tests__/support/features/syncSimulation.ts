import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import { getEnvelopes } from '@/services/database/envelopes';
import { listRecords } from '@/services/database/recordQueries';
import { deleteRecords, saveRecord } from '@/services/database/recordWrites';
import { requeueFailedItems } from '@/services/sync/failedItems';
import type { RecordEnvelope } from '@/types/records';

import type { Interceptor } from '../../../dev/fakes/memoryBackend';
import { createTestServices } from '../app/createTestServices';
import { getInstrument, insertInstrument } from '../records/instruments';
import { insertJpegPhoto } from '../records/photos';

import {
  advanceSync,
  createOtherDevice,
  delayResponse,
  loseResponse,
  rejectRequest,
  restartDevice,
  signIn,
} from './syncDevices';

const YEAR_MS = 365 * millisecondsInDay;

/** The device times out, and the request still reaches the server later. */
const deliverLate: Interceptor = send => {
  setTimeout(() => send().catch(() => undefined), 3_000);
  return rejectRequest(null)(send);
};

const FAULTS = {
  none: undefined,
  lostRequest: rejectRequest(null),
  serverError: rejectRequest(503),
  lostResponse: loseResponse,
  slowResponse: delayResponse(1_500),
  lateRequest: deliverLate,
};

const FAULTY_REQUEST_NAMES = [
  'pushRecords',
  'pullRecords',
  'uploadMedia',
  'downloadMedia',
];

const defineStep = (weight: number, type: string, fields = {}) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    deviceIndex: fc.nat(2),
    ...fields,
  }),
});

const recordId = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');

export const stepArbitrary = fc.oneof(
  defineStep(10, 'saveInstrument', { id: recordId }),
  defineStep(2, 'deleteInstrument', { id: recordId }),
  // Equal sizes give equal bytes, so some photos share a file.
  defineStep(3, 'addPhoto', {
    id: recordId,
    byteCount: fc.integer({ min: 4, max: 12 }),
  }),
  defineStep(1, 'deletePhoto'),
  defineStep(10, 'advanceTime', { delayMs: fc.constantFrom(0, 400, 2_000) }),
  defineStep(3, 'setOnline', { isOnline: fc.boolean() }),
  defineStep(5, 'setFault', {
    requestName: fc.constantFrom(...FAULTY_REQUEST_NAMES),
    fault: fc.constantFrom('none', 'none', ...Object.keys(FAULTS)),
  }),
  defineStep(2, 'restartApp'),
  defineStep(2, 'shiftClock', { shiftMs: fc.constantFrom(-YEAR_MS, YEAR_MS) }),
  defineStep(1, 'expireTokens'),
  defineStep(1, 'backUpServer'),
  defineStep(1, 'restoreServer'),
);

/** Three signed-in devices that run the real engine against one in-memory server. */
export const createSimulation = async () => {
  const firstDevice = await createTestServices();
  const { server } = firstDevice;
  server.pageSize = 3;
  const devices = [
    await signIn(firstDevice),
    await signIn(await createOtherDevice(firstDevice)),
    await signIn(await createOtherDevice(firstDevice)),
  ];
  const template = await getInstrument(
    firstDevice,
    await insertInstrument(firstDevice),
  );
  const writtenEnvelopes: RecordEnvelope[] = [];
  /** The versions that a device held when it wrote another. */
  const editedEnvelopes: RecordEnvelope[] = [];
  let restoreBackup = server.createBackup();

  const recordWrite = ({ recordStore }, id, write) =>
    recordStore.write(async transaction => {
      const readEnvelopes = async () =>
        (await getEnvelopes(transaction, 'instrument', [id])).values();
      editedEnvelopes.push(...(await readEnvelopes()));
      await write(transaction);
      writtenEnvelopes.push(...(await readEnvelopes()));
    });

  const stepHandlers = {
    saveInstrument: (device, { id }) =>
      recordWrite(device, id, transaction =>
        saveRecord(transaction, 'instrument', {
          ...template,
          id,
          purchasePriceCents: writtenEnvelopes.length,
        }),
      ),
    deleteInstrument: (device, { id }) =>
      recordWrite(device, id, transaction =>
        deleteRecords(transaction, 'instrument', [id]),
      ),
    addPhoto: (device, { id, byteCount }) =>
      insertJpegPhoto(device, id, byteCount),
    deletePhoto: ({ recordStore }) =>
      recordStore.write(async transaction => {
        const photos = await listRecords(transaction, 'photo');
        await deleteRecords(
          transaction,
          'photo',
          photos.slice(0, 1).map(photo => photo.id),
        );
      }),
    advanceTime: (_device, { delayMs }) => {
      [server, ...devices].forEach(({ clock }) => clock.advanceBy(delayMs));
      return advanceSync(delayMs);
    },
    setOnline: (device, { isOnline }) =>
      device.networkMonitor.setOnline(isOnline),
    setFault: (device, { requestName, fault }) => {
      device.backend.interceptors[requestName] = FAULTS[fault];
    },
    restartApp: restartDevice,
    shiftClock: (device, { shiftMs }) => device.clock.advanceBy(shiftMs),
    expireTokens: () => server.expireAccessTokens(),
    backUpServer: () => {
      restoreBackup = server.createBackup();
    },
    restoreServer: () => restoreBackup(),
  };

  return {
    devices,
    writtenEnvelopes,
    editedEnvelopes,
    runStep: step => stepHandlers[step.type](devices[step.deviceIndex], step),
    /** Ends every fault, retries failed photos, and leaves the rest to the engines' own triggers. */
    recoverNetwork: async () => {
      for (const { backend, networkMonitor, recordStore } of devices) {
        FAULTY_REQUEST_NAMES.forEach(name => delete backend.interceptors[name]);
        await recordStore.write(requeueFailedItems);
        networkMonitor.setOnline(true);
      }
      await advanceSync(60_000);
      // The server ends each connection when its access token expires.
      server.connections.forEach(connection => connection.close());
      await advanceSync(60_000);
    },
    stopDevices: () =>
      Promise.all(devices.map(device => device.syncEngine.stop())),
  };
};
