import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { GainText } from '@/components/display/GainText';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/theme';
import type { CollectionOverview, MatchTotals } from '@/types/collection';
import { summarizeTotals } from '@/utils/collection/totalsSummary';
import { joinWithDots } from '@/utils/text';

import { ValueTrend } from './ValueTrend';

type TotalsHeaderProps = { totals: MatchTotals; overview: CollectionOverview };

export const TotalsHeader = ({
  totals,
  overview,
}: TotalsHeaderProps): ReactNode => {
  const formatters = useFormatters();
  const { label, countText, valueCents, gainCents, isCollectionTotal } =
    summarizeTotals(totals, overview, formatters);
  const valueText = formatters.formatMoney(valueCents);
  const hasGain = gainCents !== 0;

  return (
    <View style={styles.header}>
      <View
        accessible
        role="group"
        aria-label={`${label}, ${valueText}`}
        accessibilityHint={
          hasGain
            ? `${countText}, ${formatters.formatSignedMoney(gainCents)} since purchase`
            : countText
        }
        style={styles.texts}
      >
        <Typography variant="caption" color="textMuted">
          {joinWithDots([label, countText])}
        </Typography>
        <View style={styles.amounts}>
          <Typography variant="title">{valueText}</Typography>
          {hasGain && <GainText cents={gainCents} variant="small" />}
        </View>
      </View>
      {isCollectionTotal && <ValueTrend />}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  texts: { flexShrink: 1 },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
