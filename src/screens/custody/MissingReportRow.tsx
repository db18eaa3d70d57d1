import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/layout/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { MissingReport } from '@/types/custody';
import { formatPeriod, MISSING_KIND_LABELS } from '@/utils/custody/custodyText';
import { joinWithDots } from '@/utils/text';

type MissingReportRowProps = { report: MissingReport };

export const MissingReportRow = ({
  report,
}: MissingReportRowProps): ReactNode => {
  const {
    id: missingReportId,
    instrumentId,
    kind,
    date,
    lastSeenLocation,
    policeReference,
    recoveredDate,
  } = report;
  const navigation = useNavigation();
  const formatters = useFormatters();
  const isOpen = recoveredDate === null;
  const period = formatPeriod(date, recoveredDate, formatters);

  return (
    <ListRow
      strong={isOpen}
      title={joinWithDots([MISSING_KIND_LABELS[kind], lastSeenLocation])}
      subtitle={
        policeReference
          ? `${period}\nPolice reference ${policeReference}`
          : period
      }
      icon="alert-outline"
      iconColor={isOpen ? 'negative' : 'textMuted'}
      onPress={() =>
        navigation.navigate('MissingReportEditor', {
          instrumentId,
          missingReportId,
        })
      }
    />
  );
};
