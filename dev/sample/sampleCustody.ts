import { subDays } from 'date-fns/subDays';

import type { AppServices } from '@/services/appServices';
import { saveEntry } from '@/services/repositories/historyEntries';
import {
  listValuations,
  updateValuation,
} from '@/services/repositories/valuations';
import type { Loan } from '@/types/custody';
import { toCalendarDate } from '@/utils/dates';

type SampleLoan = [
  instrumentId: string,
  kind: Loan['kind'],
  borrower: string,
  lentDaysAgo: number,
  dueDaysAgo: number,
  returnedDaysAgo: number | null,
];

const SAMPLE_LOANS: SampleLoan[] = [
  ['casino', 'loan', 'Maya Okafor', 40, 9, null],
  ['casino', 'repair', 'Northside Guitar Repair', 210, 196, 198],
  ['casino', 'loan', 'Theo Lindqvist', 400, 370, 365],
  ['juno-106', 'repair', 'Voltage Works', 12, -16, null],
];

export const loadSampleCustody = ({
  recordStore,
}: AppServices): Promise<void> =>
  recordStore.write(async transaction => {
    const getDate = (daysAgo: number) =>
      toCalendarDate(subDays(transaction.now, daysAgo));

    for (const [
      instrumentId,
      kind,
      borrower,
      lentDaysAgo,
      dueDaysAgo,
      returnedDaysAgo,
    ] of SAMPLE_LOANS) {
      const fields = {
        kind,
        borrower,
        lentDate: getDate(lentDaysAgo),
        dueDate: getDate(dueDaysAgo),
        returnedDate:
          returnedDaysAgo === null ? null : getDate(returnedDaysAgo),
      };
      await saveEntry(transaction, 'loan', {
        instrumentId,
        initial: null,
        fields,
      });
    }

    await saveEntry(transaction, 'missing_report', {
      instrumentId: 'big-muff',
      initial: null,
      fields: {
        kind: 'stolen',
        date: getDate(27),
        lastSeenLocation: 'The Lantern Room',
        policeReference: 'CR-48213',
        distinguishingMarks: 'Green tape on the base, and a chipped tone knob.',
        contact: 'owner@example.com',
        recoveredDate: null,
      },
    });

    // Backdating its latest valuation makes the microphone's estimate more than a year old.
    const [valuation] = await listValuations(transaction, 'sm7b');
    if (valuation) {
      await updateValuation(transaction, valuation, {
        ...valuation,
        date: getDate(430),
      });
    }
  });
