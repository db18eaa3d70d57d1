import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { GainText } from '@/components/display/GainText';
import { Stat } from '@/components/display/Stat';
import { Card } from '@/components/layout/Card';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/theme';
import type { Instrument } from '@/types/instruments';
import { calculateInstrumentGain, getInstrumentValueCents } from '@/utils/gain';

type MoneyCardProps = { instrument: Instrument };

export const MoneyCard = ({ instrument }: MoneyCardProps): ReactNode => {
  const { formatDate, formatMoney } = useFormatters();
  const gain = calculateInstrumentGain(instrument);
  const isSold = instrument.status === 'sold';

  const renderAmount = (label: string, cents: number | null) =>
    cents === null ? (
      <Stat
        label={label}
        value="Not set"
        variant="body"
        color="textMuted"
        style={styles.column}
      />
    ) : (
      <Stat label={label} value={formatMoney(cents)} style={styles.column} />
    );

  return (
    <Card style={styles.card}>
      <View style={styles.amounts}>
        {renderAmount(
          isSold ? 'Sold for' : 'Value',
          getInstrumentValueCents(instrument),
        )}
        {renderAmount('Paid', instrument.purchasePriceCents)}
        {gain && (
          <View accessible style={styles.gain}>
            <Typography variant="caption" color="textMuted">
              {gain.amountCents < 0 ? 'Loss' : 'Gain'}
            </Typography>
            <GainText cents={gain.amountCents} percent={gain.percent} />
          </View>
        )}
      </View>
      {isSold && instrument.soldDate !== null && (
        <Typography variant="caption" color="textMuted">
          {`Sold on ${formatDate(instrument.soldDate)}. Not counted in your totals.`}
        </Typography>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  column: { flexGrow: 1 },
  gain: { maxWidth: '100%' },
});
