import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { GainText } from '@/components/display/GainText';
import { Stat } from '@/components/display/Stat';
import { Card } from '@/components/layout/Card';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/theme';
import type { CollectionTotals } from '@/types/instruments';
import { calculateDifference } from '@/utils/value/totalGains';

type CostSectionProps = { totals: CollectionTotals };

export const CostSection = ({ totals }: CostSectionProps): ReactNode => {
  const { formatCount, formatMoney, formatSignedMoney } = useFormatters();
  const difference = calculateDifference(totals);

  return (
    <>
      <View style={styles.cards}>
        <Card style={styles.card}>
          <Stat label="Total cost" value={formatMoney(totals.totalCostCents)} />
        </Card>
        <Card style={styles.card}>
          <View accessible>
            <Typography variant="caption" color="textMuted">
              Difference
            </Typography>
            <GainText
              cents={difference.amountCents}
              percent={difference.percent}
            />
          </View>
        </Card>
      </View>
      {totals.unpricedItemCount > 0 && (
        <Typography variant="caption" color="textMuted">
          Includes the full value of{' '}
          {formatCount(totals.unpricedItemCount, 'item')} with no purchase
          price. On the rest, the difference is{' '}
          {formatSignedMoney(totals.pricedGainCents)}.
        </Typography>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, maxWidth: '100%', paddingVertical: spacing.md },
});
