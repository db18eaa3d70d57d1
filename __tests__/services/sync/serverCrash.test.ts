import { randomUUID } from 'node:crypto';
import { setTimeout as waitForDelay } from 'node:timers/promises';

import { listRecords } from '@/services/database/recordQueries';
import { saveRecords } from '@/services/database/recordWrites';
import { isTableEmpty } from '@/services/database/sql';

import { startRealServer, type RealServer } from '../../../dev/realServer';
import type { TestServices } from '../../support/app/createTestServices';
import { createHttpDevice } from '../../support/features/realServerDevices';
import { getSummary } from '../../support/features/syncDevices';
import { insertInstrument } from '../../support/records/instruments';
import { hasPhotoFile, insertJpegPhoto } from '../../support/records/photos';

let server: RealServer;
let phone: TestServices;
let tablet: TestServices;

beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.dispose());

beforeEach(async () => {
  phone = await createHttpDevice(server);
  tablet = await createHttpDevice(server);
  const email = `${randomUUID()}@example.com`;
  await phone.account.requestCode(email);
  const signIn = await phone.account.verifyCode(
    email,
    await server.readSignInCode(email),
  );
  await phone.account.completeSignIn(signIn);
  await tablet.account.completeSignIn(signIn);
});
afterEach(() =>
  Promise.all([phone.syncEngine.stop(), tablet.syncEngine.stop()]),
);

/** Resolves once the server was killed during the phone's next request. No test depends on the stage. */
const killDuringRequest = (name: 'pushRecords' | 'uploadMedia') =>
  new Promise(resolve => {
    const sendRequest = phone.backend.syncApi[name];
    jest
      .spyOn(phone.backend.syncApi, name)
      .mockImplementationOnce((...values) => {
        resolve(waitForDelay(5).then(server.killProcess));
        return sendRequest(...values);
      });
  });

const waitUntil = async (isMet: () => Promise<boolean>) => {
  while (!(await isMet())) {
    await waitForDelay(50);
  }
};

it('loses no record when the server is killed during a push', async () => {
  const tags = Array.from({ length: 3_000 }, (_, index) => ({
    id: `tag-${index}`,
    name: `Tag ${index}`,
  }));
  const crash = killDuringRequest('pushRecords');
  await phone.recordStore.write(transaction =>
    saveRecords(transaction, 'tag', tags),
  );
  await crash;

  await server.startProcess();
  await phone.syncEngine.syncNow();
  await tablet.syncEngine.syncNow();

  expect(await listRecords(tablet.recordStore, 'tag')).toHaveLength(3_000);
});

it('delivers a whole photo when the server is killed during its upload', async () => {
  const crash = killDuringRequest('uploadMedia');
  const mediaKey = await insertJpegPhoto(
    phone,
    await insertInstrument(phone),
    9_000_000,
  );
  await crash;

  await server.startProcess();
  await phone.syncEngine.syncNow();
  await waitUntil(
    async () => (await getSummary(phone)).pendingUploadCount === 0,
  );
  await tablet.syncEngine.syncNow();
  await waitUntil(() => isTableEmpty(tablet.recordStore, 'media_download'));

  expect(await hasPhotoFile(tablet, mediaKey)).toBe(true);
});
