import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import { getEnvelopes } from '@/services/database/envelopes';
import { deleteRecords, saveRecord } from '@/services/database/recordWrites';
import type { RecordEnvelope } from '@/types/records';

import type { Interceptor } from '../../dev/fakes/memoryBackend';

import { createTestServices } from './createTestServices';
import { insertInstrument } from './insertInstrument';
import {
  advanceSync,
  createOtherDevice,
  delayResponse,
  getInstrument,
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
  defineStep(10, 'advanceTime', { delayMs: fc.constantFrom(0, 400, 2_000) }),
  defineStep(3, 'setOnline', { isOnline: fc.boolean() }),
  defineStep(3, 'setFault', {
    requestName: fc.constantFrom('pushRecords', 'pullRecords'),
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
  let restoreBackup = server.createBackup();

  const recordWrite = ({ recordStore }, id, write) =>
    recordStore.write(async transaction => {
      await write(transaction);
      const envelopes = await getEnvelopes(transaction, 'instrument', [id]);
      writtenEnvelopes.push(...envelopes.values());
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
    runStep: step => stepHandlers[step.type](devices[step.deviceIndex], step),
    /** Ends every fault, and leaves the rest to the engines' own triggers. */
    recoverNetwork: async () => {
      for (const { backend, networkMonitor } of devices) {
        delete backend.interceptors.pushRecords;
        delete backend.interceptors.pullRecords;
        networkMonitor.setOnline(true);
      }
      await advanceSync(120_000);
    },
    stopDevices: () =>
      Promise.all(devices.map(device => device.syncEngine.stop())),
  };
};
