import { createHash, randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { startRealServer, type RealServer } from '../../dev/realServer';
import { createTestServices } from '../support/app/createTestServices';
import { createHttpDevice } from '../support/features/realServerDevices';

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0x00, 0x80]);
const PATH = '/cache/photo.jpg';

const hashBytes = bytes => createHash('sha256').update(bytes).digest('hex');
const JPEG_KEY = hashBytes(JPEG_BYTES);

const createTag = (overrides = {}) => ({
  entity: 'tag',
  id: 'tag-1',
  updatedAt: 100,
  changeId: 'a',
  deleted: false,
  data: { name: 'Tour' },
  mediaKeys: [],
  ...overrides,
});
const createTags = (count, prefix) =>
  Array.from({ length: count }, (_, index) =>
    createTag({ id: prefix + index }),
  );

let realServer: RealServer;
beforeAll(async () => {
  realServer = await startRealServer();
});
afterAll(() => realServer.dispose());

describe.each([
  {
    name: 'in-memory',
    createDevice: () => createTestServices(),
    readCode: (email, device) => device.server.codes.get(email),
  },
  {
    name: 'HTTP',
    createDevice: () => createHttpDevice(realServer),
    readCode: email => realServer.readSignInCode(email),
  },
])('the $name backend', ({ createDevice, readCode }) => {
  let authApi, syncApi, fileStorage, email, code, grant, controller, options;

  beforeEach(async () => {
    const device = await createDevice();
    ({ authApi, syncApi } = device.backend);
    fileStorage = device.fileStorage;
    email = `${randomUUID()}@example.com`;
    await authApi.requestCode(email);
    code = await readCode(email, device);
    grant = await authApi.verifyCode(email, code);
    controller = new AbortController();
    options = { accessToken: grant.accessToken, signal: controller.signal };
  });
  afterEach(() => controller.abort());

  const pushRecords = (records, since = null) =>
    syncApi.pushRecords({ records, since }, options);
  const pullPage = (cursor = null) => syncApi.pullRecords(cursor, options);
  const uploadBytes = async (mediaKey, bytes) => {
    await fileStorage.writeBytes(PATH, bytes);
    await syncApi.uploadMedia(mediaKey, PATH, options);
  };
  const expectStatus = (request, status) =>
    expect(request).rejects.toMatchObject({ status });

  it('rejects a code that was already used', async () => {
    await expectStatus(authApi.verifyCode(email, code), 400);
  });

  it('refreshes the tokens of the same account', async () => {
    const { accountId } = await authApi.refreshTokens(grant.refreshToken);

    expect(accountId).toBe(grant.accountId);
  });

  it('rejects a refresh after sign-out', async () => {
    await authApi.signOut(grant.refreshToken);

    await expectStatus(authApi.refreshTokens(grant.refreshToken), 401);
  });

  it('rejects the access token of a deleted account', async () => {
    await authApi.deleteAccount(grant.accessToken);

    await expectStatus(pullPage(), 401);
  });

  it('returns a record unchanged, with a NUL and a lone surrogate', async () => {
    const record = createTag({ data: { name: 'a\u0000\ud83c', extra: [1.5] } });

    await pushRecords([record]);

    expect((await pullPage()).records).toEqual([record]);
  });

  it.each([
    [101, 'A', 'A'],
    [99, 'z', 'a'],
    [100, 'b', 'b'],
    [100, 'B', 'a'],
  ])(
    'given (100, a) and (%i, %s), keeps %s',
    async (updatedAt, changeId, expected) => {
      await pushRecords([createTag()]);

      await pushRecords([createTag({ updatedAt, changeId })]);

      expect((await pullPage()).records[0].changeId).toBe(expected);
    },
  );

  it.each([
    ['invalid_record', { updatedAt: -1 }],
    ['record_too_large', { data: { name: 'x'.repeat(270_000) } }],
  ])('rejects only the record that is %s', async (errorCode, overrides) => {
    const records = [createTag(), createTag({ id: 'bad', ...overrides })];

    expect(await pushRecords(records)).toEqual([
      { entity: 'tag', id: 'bad', code: errorCode },
    ]);
  });

  it('does not replace a version written after the cursor of the push', async () => {
    const { cursor } = await pullPage();
    await pushRecords([createTag()]);

    await pushRecords([createTag({ updatedAt: 101 })], cursor);

    expect((await pullPage()).records).toEqual([createTag()]);
  });

  it('rejects a push of 501 records', async () => {
    await expectStatus(pushRecords(createTags(501, 'a')), 413);
  });

  it('pages after 500 records', async () => {
    await pushRecords(createTags(500, 'a'));
    await pushRecords(createTags(2, 'b'));

    const first = await pullPage();
    const second = await pullPage(first.cursor);

    expect([first.records.length, first.hasMore]).toEqual([500, true]);
    expect([second.records.length, second.hasMore]).toEqual([2, false]);
  });

  it('rejects an unknown cursor', async () => {
    await expectStatus(pullPage('7.7.abc'), 410);
  });

  it('downloads the bytes that were uploaded', async () => {
    await uploadBytes(JPEG_KEY, JPEG_BYTES);

    await syncApi.downloadMedia(JPEG_KEY, '/cache/copy', options);

    expect(await fileStorage.readBytes('/cache/copy')).toEqual(JPEG_BYTES);
  });

  it('has a file only after its upload', async () => {
    expect(await syncApi.hasMedia(JPEG_KEY, options)).toBe(false);

    await uploadBytes(JPEG_KEY, JPEG_BYTES);

    expect(await syncApi.hasMedia(JPEG_KEY, options)).toBe(true);
  });

  it('lists the keys of records whose file it lacks', async () => {
    await pushRecords([createTag({ mediaKeys: [JPEG_KEY, 'a'.repeat(64)] })]);
    await uploadBytes(JPEG_KEY, JPEG_BYTES);

    expect(await syncApi.listMissingMedia(options)).toEqual(['a'.repeat(64)]);
  });

  it('rejects the download of a missing file', async () => {
    await expectStatus(syncApi.downloadMedia(JPEG_KEY, PATH, options), 404);
  });

  it('rejects an upload whose key is not its hash', async () => {
    await expectStatus(uploadBytes('0'.repeat(64), JPEG_BYTES), 422);
  });

  it('rejects an upload that is not a JPEG', async () => {
    const bytes = new Uint8Array([1, 2, 3]);

    await expectStatus(uploadBytes(hashBytes(bytes), bytes), 415);
  });

  it('sends an event on connection and another after a push', async () => {
    const events = new EventEmitter();
    const onChange = jest.fn(() => events.emit('change'));
    const firstEvent = once(events, 'change');
    syncApi.watchChanges(onChange, options).catch(() => undefined);
    await firstEvent;

    await Promise.all([once(events, 'change'), pushRecords([createTag()])]);

    expect(onChange).toHaveBeenCalledTimes(2);
  });

  it('ends the event connection with 401 for an invalid token', async () => {
    const invalidOptions = { ...options, accessToken: 'invalid' };

    await expectStatus(syncApi.watchChanges(jest.fn(), invalidOptions), 401);
  });
});

it('reports the Retry-After of a rate-limited HTTP request', async () => {
  const { authApi } = (await createHttpDevice(realServer)).backend;
  await authApi.requestCode('limited@example.com');

  await expect(
    authApi.requestCode('limited@example.com'),
  ).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: expect.any(Number),
  });
});
