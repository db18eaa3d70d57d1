import { listReplacedEdits } from '@/services/sync/replacedEdits';

import type { TestServices } from '../../support/app/createTestServices';
import {
  advanceSync,
  countRequests,
  createDevicePair,
  getServerAccount,
} from '../../support/features/syncDevices';
import {
  deleteInstrument,
  editInstrument,
  insertInstrument,
  listModels,
} from '../../support/records/instruments';
import { insertJpegPhoto } from '../../support/records/photos';

jest.useFakeTimers();

let phone: TestServices;
let tablet: TestServices;
let instrumentId: string;

beforeEach(async () => {
  ({ phone, tablet } = await createDevicePair());
  instrumentId = await insertInstrument(phone, { model: 'Jaguar' });
  await insertJpegPhoto(phone, instrumentId);
  await advanceSync();
  tablet.networkMonitor.setOnline(false);
});
afterEach(() => jest.clearAllTimers());

/** Pushes from the phone, prunes every earlier push as the server's job does, and syncs the tablet. */
const reconnectWithExpiredCursor = async () => {
  await insertInstrument(phone, { model: 'Mustang' });
  await advanceSync();
  const account = getServerAccount(phone);
  account.nonces = account.nonces.slice(-1);
  tablet.networkMonitor.setOnline(true);
  await advanceSync();
};

it('sends a queued edit', async () => {
  await editInstrument(tablet, instrumentId, { model: 'Jag-Stang' });

  await reconnectWithExpiredCursor();

  expect(await listModels(phone)).toEqual(['Jag-Stang', 'Mustang']);
});

it('lists no conflict between a queued edit and the version that it replaces', async () => {
  await editInstrument(tablet, instrumentId, { model: 'Jag-Stang' });

  await reconnectWithExpiredCursor();

  expect(await listReplacedEdits(tablet.recordStore)).toEqual([]);
});

it('lists no conflict for a record that only the other device edited', async () => {
  await editInstrument(phone, instrumentId, { model: 'Jazzmaster' });

  await reconnectWithExpiredCursor();

  expect(await listReplacedEdits(tablet.recordStore)).toEqual([]);
});

it('lists a queued edit that a later one replaced', async () => {
  await editInstrument(tablet, instrumentId, { model: 'Jag-Stang' });
  phone.clock.advanceBy(60_000);
  await editInstrument(phone, instrumentId, { model: 'Jazzmaster' });

  await reconnectWithExpiredCursor();

  expect(await listReplacedEdits(tablet.recordStore)).toMatchObject([
    { envelope: { data: { model: 'Jag-Stang' } } },
  ]);
});

it('does not restore a record that the other device deleted', async () => {
  await deleteInstrument(phone, instrumentId);

  await reconnectWithExpiredCursor();

  expect(await listModels(tablet)).toEqual(['Mustang']);
});

it.each(['pushRecords', 'uploadMedia'])(
  'makes no %s request for what the server already has',
  async requestName => {
    await reconnectWithExpiredCursor();

    expect(countRequests(tablet, requestName)).toBe(0);
  },
);
