import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Icon } from '@/components/base/Icon';
import { Typography } from '@/components/base/Typography';
import { Card } from '@/components/layout/Card';
import { useFormatters } from '@/hooks/useFormatters';
import { radius, sizes, spacing } from '@/theme/theme';
import type { ReminderCounts } from '@/types/custody';
import { formatReminderCounts } from '@/utils/custody/custodyText';

type AttentionRowProps = { counts: ReminderCounts };

/** Renders nothing when every count is 0. */
export const AttentionRow = ({ counts }: AttentionRowProps): ReactNode => {
  const navigation = useNavigation();
  const countsText = formatReminderCounts(counts, useFormatters());
  if (countsText === '') {
    return null;
  }

  return (
    <Card
      aria-label={`Needs attention, ${countsText}`}
      padded={false}
      onPress={() => navigation.navigate('Attention')}
      style={styles.row}
    >
      <Icon name="bell-outline" size={18} color="warning" />
      <View style={styles.texts}>
        <Typography variant="chip">Needs attention</Typography>
        <Typography variant="caption" color="textMuted">
          {countsText}
        </Typography>
      </View>
      <Icon name="chevron-right" size={18} color="textMuted" />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.control,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
