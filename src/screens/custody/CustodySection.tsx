import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Typography } from '@/components/base/Typography';
import { ButtonRow } from '@/components/layout/ButtonRow';
import { Card } from '@/components/layout/Card';
import {
  useCustody,
  useMarkRecovered,
  useMarkReturned,
} from '@/hooks/custody/useCustody';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/theme';
import type { Instrument } from '@/types/instruments';
import { formatDueStatus } from '@/utils/custody/custodyText';

import { LoanRow } from './LoanRow';
import { MissingReportRow } from './MissingReportRow';
import { ShareFlyerButton } from './ShareFlyerButton';

type DueStatusProps = { dueDate: string };

const DueStatus = ({ dueDate }: DueStatusProps): ReactNode => {
  const formatters = useFormatters();
  const today = useToday();

  return (
    <View style={styles.dueStatus}>
      <Typography variant="chip" color={dueDate < today ? 'warning' : 'text'}>
        {formatDueStatus(dueDate, today, formatters)}
      </Typography>
    </View>
  );
};

type CustodySectionProps = { instrument: Instrument };

/** Says where an owned instrument is while it is missing or on loan, and renders nothing otherwise. */
export const CustodySection = ({
  instrument: { id, status },
}: CustodySectionProps): ReactNode => {
  const { data: custody } = useCustody(id);
  const markRecovered = useMarkRecovered(id);
  const markReturned = useMarkReturned(id);
  if (custody === undefined || status === 'sold') {
    return null;
  }

  const openReports = custody.missingReports.filter(
    report => report.recoveredDate === null,
  );
  const openLoans = custody.loans.filter(loan => loan.returnedDate === null);
  const [latestReport] = openReports;
  const [earliestDueDate] = openLoans
    .flatMap(loan => loan.dueDate ?? [])
    .sort();

  return (
    <>
      {latestReport && (
        <Card style={styles.card}>
          {openReports.map(report => (
            <MissingReportRow key={report.id} report={report} />
          ))}
          <ButtonRow>
            <ShareFlyerButton missingReportId={latestReport.id} />
            <Button
              label="Recovered"
              icon="check"
              variant="tonal"
              onPress={markRecovered}
            />
          </ButtonRow>
        </Card>
      )}
      {openLoans.length > 0 && (
        <Card style={styles.card}>
          {openLoans.map(loan => (
            <LoanRow key={loan.id} loan={loan} />
          ))}
          <ButtonRow>
            {earliestDueDate !== undefined && (
              <DueStatus dueDate={earliestDueDate} />
            )}
            <Button
              label="Returned"
              icon="check"
              variant="tonal"
              onPress={markReturned}
            />
          </ButtonRow>
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  dueStatus: { flexGrow: 1, justifyContent: 'center' },
});
