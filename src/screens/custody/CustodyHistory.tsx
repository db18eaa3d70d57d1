import type { ReactNode } from 'react';

import { RowGroup } from '@/components/layout/RowGroup';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { QueryContent } from '@/components/states/QueryContent';
import { useCustody } from '@/hooks/custody/useCustody';
import { PagedEntries } from '@/screens/history/PagedEntries';
import type { Instrument } from '@/types/instruments';

import { LoanRow } from './LoanRow';
import { MissingReportRow } from './MissingReportRow';

type HistorySectionProps = { title: string; rows: ReactNode[] };

const HistorySection = ({ title, rows }: HistorySectionProps): ReactNode =>
  rows.length > 0 && (
    <>
      <SectionHeader title={title} variant="label" />
      <PagedEntries entries={rows}>
        {visibleRows => <RowGroup>{visibleRows}</RowGroup>}
      </PagedEntries>
    </>
  );

type CustodyHistoryProps = { instrument: Instrument };

/** Lists the entries that `CustodySection` does not: those that ended, or all of them after a sale. */
export const CustodyHistory = ({
  instrument,
}: CustodyHistoryProps): ReactNode => {
  const custodyQuery = useCustody(instrument.id);
  const isSold = instrument.status === 'sold';

  return (
    <QueryContent query={custodyQuery} skeleton={null}>
      {({ loans, missingReports }) => (
        <>
          <HistorySection
            title="Loans and repairs"
            rows={loans
              .filter(loan => isSold || loan.returnedDate !== null)
              .map(loan => (
                <LoanRow key={loan.id} loan={loan} />
              ))}
          />
          <HistorySection
            title="Lost and found"
            rows={missingReports
              .filter(report => isSold || report.recoveredDate !== null)
              .map(report => (
                <MissingReportRow key={report.id} report={report} />
              ))}
          />
        </>
      )}
    </QueryContent>
  );
};
