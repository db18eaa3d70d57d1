import { createAppServices } from '@/services/appServices';
import { getSyncSummary } from '@/services/sync/syncSummary';
import { ApiError } from '@/types/backend';
import type { PlatformServices } from '@/types/platform';
import type { RecordEnvelope } from '@/types/records';

import { applyPush } from '../../../dev/fakes/memoryAccount';
import type { Interceptor } from '../../../dev/fakes/memoryBackend';
import {
  createTestServices,
  type TestServices,
} from '../app/createTestServices';

// These helpers need Jest's fake timers.

export const EMAIL = 'owner@example.com';

/** The default covers the debounce after an edit, and no retry. */
export const advanceSync = (milliseconds = 900) =>
  jest.advanceTimersByTimeAsync(milliseconds);

export const verifyEmail = async (device: TestServices, email = EMAIL) => {
  await device.account.requestCode(email);
  return device.account.verifyCode(email, device.server.codes.get(email)!);
};

export const signIn = async (device: TestServices, email = EMAIL) => {
  await device.account.completeSignIn(await verifyEmail(device, email));
  await advanceSync();
  return device;
};

export const createSignedInDevice = async () =>
  signIn(await createTestServices());

/** Returns a signed-out device on the same server as `device`. */
export const createOtherDevice = (
  device: TestServices,
  overrides: Partial<PlatformServices> = {},
) => createTestServices(overrides, device.server);

export const createDevicePair = async () => {
  const phone = await createSignedInDevice();
  return { phone, tablet: await signIn(await createOtherDevice(phone)) };
};

/** Discards everything in memory, as a crash does, and launches on the same storage. */
export const restartDevice = async (device: TestServices) => {
  await device.syncEngine.stop();
  Object.assign(device, await createAppServices(device));
  await device.account.restoreSession();
};

export const getSummary = ({ recordStore }: TestServices) =>
  getSyncSummary(recordStore);

export const getServerAccount = ({ server }: TestServices, email = EMAIL) =>
  server.accounts.get(email)!;

export const getServerEnvelope = (
  device: TestServices,
  entity: string,
  id: string,
) => getServerAccount(device).records.get(`${entity} ${id}`)?.envelope;

/** Stores a record as a newer app would, without a `changed` event. */
export const insertServerRecord = (
  device: TestServices,
  envelope: Pick<RecordEnvelope, 'entity' | 'id' | 'data'> &
    Partial<RecordEnvelope>,
) => {
  const defaults = {
    updatedAt: device.server.clock.now() + 1_000,
    changeId: 'newer-app',
    deleted: false,
    mediaKeys: [],
  };
  applyPush(
    getServerAccount(device),
    { records: [{ ...defaults, ...envelope }], since: null },
    () => undefined,
  );
};

export const countRequests = ({ backend }: TestServices, name: string) =>
  backend.requestNames.filter(requestName => requestName === name).length;

export const rejectRequest =
  (status: number | null, code = 'network_error'): Interceptor =>
  () =>
    Promise.reject(new ApiError(status, code));

export const loseResponse: Interceptor = async send => {
  await send();
  throw new ApiError(null, 'network_error');
};

export const delayResponse =
  (delayMs: number): Interceptor =>
  send =>
    send().finally(() => new Promise(resolve => setTimeout(resolve, delayMs)));
