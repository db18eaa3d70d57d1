import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { Typography } from '@/components/base/Typography';
import { GainText } from '@/components/display/GainText';
import { Card } from '@/components/layout/Card';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenCollection } from '@/hooks/useOpenCollection';
import { spacing } from '@/theme/theme';
import type { SalesTotals } from '@/types/value';
import { calculateRealizedGain } from '@/utils/value/totalGains';

type SalesSectionProps = { sales: SalesTotals };

export const SalesSection = ({ sales }: SalesSectionProps): ReactNode => {
  const { formatCount, formatMoney } = useFormatters();
  const openCollection = useOpenCollection();
  if (sales.itemCount === 0) {
    return null;
  }
  const gain = calculateRealizedGain(sales);

  return (
    <View style={styles.section}>
      <SectionHeader title="Sold gear" />
      <Card
        style={styles.card}
        onPress={() => openCollection({ status: 'sold' })}
      >
        <View style={styles.texts}>
          <Typography variant="caption" color="textMuted">
            {gain && gain.amountCents < 0 ? 'Realized loss' : 'Realized gain'}
          </Typography>
          {gain ? (
            <GainText cents={gain.amountCents} percent={gain.percent} />
          ) : (
            <Typography variant="bodyStrong">Unknown</Typography>
          )}
          <Typography variant="caption" color="textMuted" style={styles.note}>
            {formatCount(sales.itemCount, 'item')} sold for{' '}
            {formatMoney(sales.proceedsCents)}
            {sales.unpricedItemCount > 0 &&
              `. The result leaves out ${formatCount(sales.unpricedItemCount, 'item')} with no purchase price.`}
          </Typography>
        </View>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  note: { marginTop: spacing.xs },
});
