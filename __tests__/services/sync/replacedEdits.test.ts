import {
  listReplacedEdits,
  restoreReplacedEdit,
  undoRestore,
} from '@/services/sync/replacedEdits';

import {
  advanceSync,
  createDevicePair,
  delayResponse,
} from '../../support/features/syncDevices';
import {
  editInstrument,
  insertInstrument,
  listModels,
} from '../../support/records/instruments';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const createPairWithInstrument = async () => {
  const { phone, tablet } = await createDevicePair();
  const id = await insertInstrument(phone, { model: 'Stratocaster' });
  await advanceSync();
  return { phone, tablet, id };
};

/** The phone edits offline, `phoneDelayMs` after the tablet's edit, and then reconnects. */
const createConflict = async (phoneChanges, tabletChanges, phoneDelayMs) => {
  const { phone, tablet, id } = await createPairWithInstrument();
  phone.networkMonitor.setOnline(false);
  tablet.clock.advanceBy(10_000);
  phone.clock.advanceBy(10_000 + phoneDelayMs);
  await editInstrument(tablet, id, tabletChanges);
  await editInstrument(phone, id, phoneChanges);
  await advanceSync();
  phone.networkMonitor.setOnline(true);
  await advanceSync();
  return { phone, tablet };
};

it.each([
  ['offline', 1_000, 'Phone'],
  ['online', -1_000, 'Tablet'],
])(
  'gives both devices the later edit when it was made %s',
  async (_state, phoneDelayMs, expectedModel) => {
    const { phone, tablet } = await createConflict(
      { model: 'Phone' },
      { model: 'Tablet' },
      phoneDelayMs,
    );

    expect(await listModels(phone)).toEqual([expectedModel]);
    expect(await listModels(tablet)).toEqual([expectedModel]);
  },
);

it.each([
  ['thisDevice', -1_000, 'Phone'],
  ['otherDevice', 1_000, 'Tablet'],
])('keeps the earlier edit from %s', async (origin, phoneDelayMs, model) => {
  const { phone } = await createConflict(
    { model: 'Phone' },
    { model: 'Tablet' },
    phoneDelayMs,
  );

  expect(await listReplacedEdits(phone.recordStore)).toMatchObject([
    { origin, envelope: { data: { model } } },
  ]);
});

it('keeps an edit that the other device pushes between this device’s pull and push', async () => {
  const { phone, tablet, id } = await createPairWithInstrument();
  phone.backend.interceptors.pushRecords = async send => {
    await editInstrument(tablet, id, { model: 'Tablet' });
    await tablet.syncEngine.syncNow();
    delete phone.backend.interceptors.pushRecords;
    return send();
  };
  phone.clock.advanceBy(10_000);

  await editInstrument(phone, id, { model: 'Phone' });
  await advanceSync();

  expect(await listReplacedEdits(phone.recordStore)).toMatchObject([
    { envelope: { data: { model: 'Tablet' } } },
  ]);
});

it('delivers a restored edit to the other device', async () => {
  const { phone, tablet } = await createConflict(
    { model: 'Phone' },
    { model: 'Tablet' },
    -1_000,
  );
  const [edit] = await listReplacedEdits(phone.recordStore);

  await phone.recordStore.write(transaction =>
    restoreReplacedEdit(transaction, edit),
  );
  await advanceSync();

  expect(await listModels(tablet)).toEqual(['Phone']);
});

it('keeps a change made between a restore and its undo', async () => {
  const { phone } = await createConflict(
    { model: 'Phone' },
    { model: 'Tablet' },
    -1_000,
  );
  const [edit] = await listReplacedEdits(phone.recordStore);
  await phone.recordStore.write(transaction =>
    restoreReplacedEdit(transaction, edit),
  );
  await editInstrument(phone, edit.envelope.id, { model: 'Jaguar' });

  await phone.recordStore.write(transaction => undoRestore(transaction, edit));

  expect(await listModels(phone)).toEqual(['Jaguar']);
});

it('keeps nothing when both edits have equal content', async () => {
  const { phone } = await createConflict(
    { favorite: true },
    { favorite: true },
    1_000,
  );

  expect(await listReplacedEdits(phone.recordStore)).toEqual([]);
});

it('keeps no losing value snapshot', async () => {
  const { phone } = await createConflict(
    { purchasePriceCents: 100 },
    { purchasePriceCents: 200 },
    1_000,
  );

  expect(await listReplacedEdits(phone.recordStore)).toMatchObject([
    { envelope: { entity: 'instrument' } },
  ]);
});

it('sees no conflict between an edit and the device’s own earlier version', async () => {
  const { phone, id } = await createPairWithInstrument();
  phone.backend.interceptors.pushRecords = delayResponse(2_000);
  await editInstrument(phone, id, { model: 'First' });
  await advanceSync();

  await editInstrument(phone, id, { model: 'Second' });
  await editInstrument(phone, id, { model: 'Third' });
  await advanceSync(5_000);

  expect(await listReplacedEdits(phone.recordStore)).toEqual([]);
});

it('sees no conflict with the older versions on a restored server', async () => {
  const { phone, id } = await createPairWithInstrument();
  const restoreServer = phone.server.createBackup();
  await editInstrument(phone, id, { model: 'Jaguar' });
  await advanceSync();

  restoreServer();
  await phone.syncEngine.syncNow();

  expect(await listReplacedEdits(phone.recordStore)).toEqual([]);
});
