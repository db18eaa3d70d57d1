import {
  revalueInstrument,
  updateInstrument,
} from '@/services/repositories/instruments';
import {
  countReminders,
  listReminders,
} from '@/services/repositories/reminders';

import {
  createTestServices,
  type TestServices,
} from '../../support/app/createTestServices';
import { insertLoan, insertMissingReport } from '../../support/records/custody';
import { insertBattery } from '../../support/records/history';
import {
  deleteInstrument,
  insertInstrument,
} from '../../support/records/instruments';

const TODAY = '2027-01-15';
const NO_REMINDERS = { loan: 0, battery: 0, value: 0 };

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await insertInstrument(services, { id: 'guitar' });
});

const getCounts = (today = TODAY) =>
  countReminders(services.recordStore, today);

const valueGuitarAt = (time: Date) => {
  services.clock.setTime(time);
  return services.recordStore.write(transaction =>
    revalueInstrument(transaction, 'guitar', 95_000),
  );
};

it('has no reminder for an instrument that was never valued', async () => {
  expect(await getCounts('2030-01-01')).toEqual(NO_REMINDERS);
});

it.each([
  [1, '2027-01-14'],
  [0, TODAY],
  [0, null],
])('counts %i overdue loans when the due date is %s', async (loan, dueDate) => {
  await insertLoan(services, { dueDate });

  expect(await getCounts()).toMatchObject({ loan });
});

it('ignores a loan that was returned late', async () => {
  await insertLoan(services, { dueDate: '2027-01-01', returnedDate: TODAY });

  expect(await getCounts()).toEqual(NO_REMINDERS);
});

it('lists two overdue loans of one instrument as the earlier one', async () => {
  await insertLoan(services, { borrower: 'Maya', dueDate: '2027-01-10' });
  await insertLoan(services, { borrower: 'Theo', dueDate: '2027-01-05' });

  expect(await listReminders(services.recordStore, TODAY, 10)).toMatchObject([
    { borrower: 'Theo', date: '2027-01-05' },
  ]);
});

it.each([
  [1, '2026-07-14', TODAY],
  [0, '2026-07-15', TODAY],
  [1, '2027-02-28', '2027-08-31'],
  [0, '2026-08-31', '2027-02-28'],
  [1, '2026-08-31', '2027-03-01'],
])(
  'counts %i due batteries for a change on %s, as of %s',
  async (battery, changedDate, today) => {
    await insertBattery(services, changedDate);

    expect(await getCounts(today)).toMatchObject({ battery });
  },
);

it('counts a value that was updated a year ago today', async () => {
  await valueGuitarAt(new Date(2026, 0, 15, 23, 59));

  expect(await getCounts()).toMatchObject({ value: 1 });
});

it('ignores a value that is a day less than a year old', async () => {
  await valueGuitarAt(new Date(2026, 0, 16));

  expect(await getCounts()).toEqual(NO_REMINDERS);
});

describe('an instrument with a reminder of each kind', () => {
  beforeEach(async () => {
    await insertLoan(services, { dueDate: '2027-01-01' });
    await insertBattery(services, '2026-01-01');
    await valueGuitarAt(new Date(2025, 0, 1));
  });

  it('lists the loan, then the battery, then the value', async () => {
    expect(await listReminders(services.recordStore, TODAY, 10)).toMatchObject([
      { kind: 'loan', date: '2027-01-01' },
      { kind: 'battery', date: '2026-01-01' },
      { kind: 'value', date: '2025-01-01' },
    ]);
  });

  it('lists no more than the limit', async () => {
    expect(await listReminders(services.recordStore, TODAY, 2)).toHaveLength(2);
  });

  it('has none once it is sold', async () => {
    await services.recordStore.write(transaction =>
      updateInstrument(transaction, 'guitar', { status: 'sold' }),
    );

    expect(await getCounts()).toEqual(NO_REMINDERS);
  });

  it('has none once it is deleted', async () => {
    await deleteInstrument(services, 'guitar');

    expect(await getCounts()).toEqual(NO_REMINDERS);
  });

  it('keeps only the value reminder while it is missing', async () => {
    await insertMissingReport(services);

    expect(await getCounts()).toEqual({ loan: 0, battery: 0, value: 1 });
  });
});
