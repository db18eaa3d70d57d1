import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { Badge } from '@/components/display/Badge';
import { InstrumentThumbnail } from '@/components/records/InstrumentThumbnail';
import { useShowPlan } from '@/hooks/shows/useShows';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { useToday } from '@/hooks/useToday';
import type { Theme } from '@/theme/theme';
import type { ShowSummary } from '@/types/shows';
import {
  buildPackingList,
  describePackingProgress,
  hasPackingWarnings,
} from '@/utils/shows/packingList';
import { formatCountdown } from '@/utils/shows/showStatus';

import { ShowCard } from './ShowCard';

const MAX_THUMBNAIL_COUNT = 4;

type NextShowCardProps = { show: ShowSummary };

export const NextShowCard = ({ show }: NextShowCardProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const today = useToday();
  const { data: plan } = useShowPlan(show.id);
  const items = plan ? buildPackingList(plan) : [];
  const instruments = items.flatMap(item => item.instrument ?? []);

  return (
    <ShowCard
      show={show}
      titleVariant="heading"
      header={
        <Typography variant="label" color="accent">
          Next show · {formatCountdown(show.date, today)}
        </Typography>
      }
      footer={
        items.length > 0 && (
          <View style={styles.footer}>
            {instruments.slice(0, MAX_THUMBNAIL_COUNT).map(instrument => (
              <InstrumentThumbnail
                key={instrument.id}
                instrument={instrument}
                width={48}
              />
            ))}
            <View style={styles.progress}>
              <Typography variant="label" color="textMuted">
                {describePackingProgress(items)}
              </Typography>
              {hasPackingWarnings(items, today) && (
                <Badge
                  label="Check gear"
                  icon="alert-outline"
                  tone="warning"
                  style={styles.badge}
                />
              )}
            </View>
          </View>
        )
      }
    />
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    footer: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.divider,
    },
    progress: { flexGrow: 1, alignItems: 'flex-end', gap: spacing.xs },
    badge: { alignSelf: 'flex-end' },
  });
