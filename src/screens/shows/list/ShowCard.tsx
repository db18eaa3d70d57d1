import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Icon } from '@/components/base/Icon';
import { Typography } from '@/components/base/Typography';
import { Card } from '@/components/layout/Card';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/theme';
import type { ShowStatus, ShowSummary } from '@/types/shows';
import { getShowStatus, SHOW_STATUS_LABELS } from '@/utils/shows/showStatus';
import { joinWithCommas, joinWithDots } from '@/utils/text';

import { DateTile } from '../DateTile';

const STATUS_COLORS: Record<ShowStatus, ColorName> = {
  planned: 'accent',
  done: 'positive',
  cancelled: 'negative',
};

type ShowCardProps = {
  show: ShowSummary;
  titleVariant?: 'bodyStrong' | 'heading';
  header?: ReactNode;
  footer?: ReactNode;
};

export const ShowCard = ({
  show,
  titleVariant = 'bodyStrong',
  header,
  footer,
}: ShowCardProps): ReactNode => {
  const navigation = useNavigation();
  const { formatCount, formatDate, formatTime } = useFormatters();
  const status = getShowStatus(show, useToday());
  const statusLabel = SHOW_STATUS_LABELS[status];
  const dateText = formatDate(show.date, 'withWeekday');
  const songCountText =
    show.songCount === 0 ? 'No songs' : formatCount(show.songCount, 'song');

  return (
    <Card
      aria-label={joinWithCommas([
        show.title,
        dateText,
        show.venue,
        statusLabel,
        songCountText,
      ])}
      onPress={() => navigation.navigate('ShowDetail', { showId: show.id })}
      style={styles.card}
    >
      {header}
      <View style={styles.row}>
        <DateTile date={show.date} highlighted={status === 'planned'} />
        <View style={styles.texts}>
          <Typography variant={titleVariant} numberOfLines={2}>
            {show.title}
          </Typography>
          <Typography variant="caption" color="textMuted">
            {joinWithDots([dateText, formatTime(show.time)])}
          </Typography>
          <Typography variant="caption" color="textMuted" numberOfLines={2}>
            <Typography variant="label" color={STATUS_COLORS[status]}>
              {statusLabel}
            </Typography>
            {` · ${joinWithDots([show.venue, songCountText])}`}
          </Typography>
        </View>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </View>
      {footer}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2, marginLeft: spacing.md },
});
