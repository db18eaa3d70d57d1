import {
  endLoans,
  endMissingReports,
  getCustody,
  listBorrowers,
} from '@/services/repositories/custody';

import {
  createTestServices,
  type TestServices,
} from '../../support/app/createTestServices';
import { insertLoan, insertMissingReport } from '../../support/records/custody';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

const endGuitarLoans = () =>
  services.recordStore.write(transaction => endLoans(transaction, 'guitar'));

const listReturnedDates = async (instrumentId = 'guitar') => {
  const { loans } = await getCustody(services.recordStore, instrumentId);
  return loans.map(loan => loan.returnedDate);
};

it('ends every open loan of the instrument today', async () => {
  await insertLoan(services);
  await insertLoan(services, { borrower: 'Theo' });

  await endGuitarLoans();

  expect(await listReturnedDates()).toEqual(['2027-01-15', '2027-01-15']);
});

it('leaves the loan of another instrument open', async () => {
  await insertLoan(services, { instrumentId: 'bass' });

  await endGuitarLoans();

  expect(await listReturnedDates('bass')).toEqual([null]);
});

it('does not end a loan before its start date', async () => {
  await insertLoan(services, { lentDate: '2027-01-16' });

  await endGuitarLoans();

  expect(await listReturnedDates()).toEqual(['2027-01-16']);
});

it('ends every open missing report of the instrument today', async () => {
  await insertMissingReport(services);
  await insertMissingReport(services, { kind: 'lost' });

  await services.recordStore.write(transaction =>
    endMissingReports(transaction, 'guitar'),
  );

  expect(await getCustody(services.recordStore, 'guitar')).toMatchObject({
    missingReports: [
      { recoveredDate: '2027-01-15' },
      { recoveredDate: '2027-01-15' },
    ],
  });
});

it('lists each borrower once, most recent first', async () => {
  await insertLoan(services, { borrower: 'theo', lentDate: '2026-01-01' });
  await insertLoan(services, { borrower: 'Maya', lentDate: '2026-02-01' });
  await insertLoan(services, { borrower: 'Theo', lentDate: '2026-03-01' });

  expect(await listBorrowers(services.recordStore, 'loan')).toEqual([
    'Theo',
    'Maya',
  ]);
});

it('lists repair shops apart from borrowers', async () => {
  await insertLoan(services);
  await insertLoan(services, { kind: 'repair', borrower: 'Fret Works' });

  expect(await listBorrowers(services.recordStore, 'repair')).toEqual([
    'Fret Works',
  ]);
});
