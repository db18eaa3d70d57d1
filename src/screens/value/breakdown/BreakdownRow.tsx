import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/theme';
import type { BreakdownEntry } from '@/types/value';

type BreakdownRowProps = {
  entry: BreakdownEntry;
  totalValueCents: number;
  onPress: () => void;
};

export const BreakdownRow = ({
  entry,
  totalValueCents,
  onPress,
}: BreakdownRowProps): ReactNode => {
  const { formatCount, formatMoney, formatNumber } = useFormatters();
  const value = formatMoney(entry.valueCents);

  return (
    <Touchable
      aria-label={`${entry.name}, ${formatCount(entry.itemCount, 'item')}, ${value}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Typography style={styles.name}>
          {entry.name}
          <Typography color="textMuted">{`\u00A0·\u00A0${formatNumber(entry.itemCount)}`}</Typography>
        </Typography>
        <Typography variant="bodyStrong" tabular>
          {value}
        </Typography>
      </View>
      <View aria-hidden>
        <ProgressBar
          label="Share of the total value"
          fraction={
            totalValueCents > 0 ? entry.valueCents / totalValueCents : 0
          }
        />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { gap: 6, paddingTop: spacing.md, paddingBottom: 14 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
