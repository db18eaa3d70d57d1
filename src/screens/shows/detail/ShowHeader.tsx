import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { screenStyles } from '@/components/screen/screenStyles';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/theme';
import type { Show } from '@/types/shows';
import { toLocalDate } from '@/utils/dates';
import { getShowStatus, SHOW_STATUS_LABELS } from '@/utils/shows/showStatus';
import { joinWithDots } from '@/utils/text';

import { DateTile } from '../DateTile';

type ShowHeaderProps = { show: Show; action: ReactNode };

export const ShowHeader = ({ show, action }: ShowHeaderProps): ReactNode => {
  const { formatTime } = useFormatters();
  // The header does not scroll, so it must leave room for the setlist.
  const maxTitleLineCount = useIsLargeText() ? 2 : 3;
  const today = useToday();
  const status = getShowStatus(show, today);
  const year = toLocalDate(show.date).getFullYear();

  return (
    <View style={styles.row}>
      <DateTile date={show.date} highlighted={status === 'planned'} />
      <View style={screenStyles.fill}>
        <Typography
          role="heading"
          variant="heading"
          numberOfLines={maxTitleLineCount}
        >
          {show.title}
        </Typography>
        <Typography variant="caption" color="textMuted" numberOfLines={3}>
          {joinWithDots([
            year !== toLocalDate(today).getFullYear() && year,
            show.venue,
            formatTime(show.time),
            SHOW_STATUS_LABELS[status],
          ])}
        </Typography>
      </View>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
