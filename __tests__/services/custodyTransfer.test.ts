import { applyBulkEdit } from '@/services/repositories/bulkEdits';
import { endLoans, getCustody } from '@/services/repositories/custody';
import { listInstrumentSummaries } from '@/services/repositories/instrumentSummaries';

import {
  createTestServices,
  type TestServices,
} from '../support/app/createTestServices';
import { exportZip, importZip } from '../support/features/backups';
import {
  advanceSync,
  createOtherDevice,
  signIn,
} from '../support/features/syncDevices';
import { insertLoan, insertMissingReport } from '../support/records/custody';
import { insertInstruments } from '../support/records/instruments';

const INSTRUMENT_IDS = ['guitar', 'bass'];

let phone: TestServices;

beforeEach(async () => {
  phone = await createTestServices();
  await insertInstruments(
    phone,
    INSTRUMENT_IDS.map(id => ({ id })),
  );
});

afterEach(() => jest.useRealTimers());

const syncToNewDevice = async () => {
  jest.useFakeTimers();
  await signIn(phone);
  return signIn(await createOtherDevice(phone));
};

const restoreToNewDevice = async () => {
  const tablet = await createTestServices();
  await importZip(tablet, await exportZip(phone));
  return tablet;
};

describe.each([
  ['sync', syncToNewDevice],
  ['backup export and import', restoreToNewDevice],
])('%s', (_name, transferToNewDevice) => {
  it('transfers a loan', async () => {
    const loan = {
      kind: 'repair',
      borrower: 'Fret Works',
      lentDate: '2026-12-01',
      dueDate: '2026-12-10',
      returnedDate: '2026-12-12',
    };
    await insertLoan(phone, loan);

    const { recordStore } = await transferToNewDevice();

    expect(await getCustody(recordStore, 'guitar')).toMatchObject({
      loans: [loan],
    });
  });

  it('transfers a missing report', async () => {
    const report = {
      kind: 'stolen',
      date: '2026-12-20',
      lastSeenLocation: 'Malmö',
      policeReference: 'CR-7',
      distinguishingMarks: 'Chipped headstock',
      contact: 'owner@example.com',
      recoveredDate: null,
    };
    await insertMissingReport(phone, report);

    const { recordStore } = await transferToNewDevice();

    expect(await getCustody(recordStore, 'guitar')).toMatchObject({
      missingReports: [report],
    });
  });

  it.each([
    [{ kind: 'move', locationName: 'Studio' }, { locationName: 'Studio' }],
    [{ kind: 'addTag', tagName: 'Tour' }, { tagNames: ['Tour'] }],
    [{ kind: 'setFavorite', favorite: true }, { favorite: true }],
  ])('transfers the bulk edit %j', async (edit, expected) => {
    await phone.recordStore.write(transaction =>
      applyBulkEdit(transaction, INSTRUMENT_IDS, edit),
    );

    const { recordStore } = await transferToNewDevice();

    expect(
      await listInstrumentSummaries(recordStore, INSTRUMENT_IDS),
    ).toMatchObject([expected, expected]);
  });
});

it('ends the loans that two devices each added with one return', async () => {
  const tablet = await syncToNewDevice();
  await insertLoan(phone, { borrower: 'Maya' });
  await insertLoan(tablet, { borrower: 'Theo' });
  await advanceSync();

  await phone.recordStore.write(transaction => endLoans(transaction, 'guitar'));
  await advanceSync();

  expect(await getCustody(tablet.recordStore, 'guitar')).toMatchObject({
    loans: [{ returnedDate: '2027-01-15' }, { returnedDate: '2027-01-15' }],
  });
});
