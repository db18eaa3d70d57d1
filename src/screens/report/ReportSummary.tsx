import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import Svg, { G, Rect } from 'react-native-svg';

import { Typography } from '@/components/base/Typography';
import { Card } from '@/components/layout/Card';
import { useFormatters } from '@/hooks/useFormatters';
import { darkColors, lightColors } from '@/theme/colors';
import { spacing } from '@/theme/theme';
import type { ReportReview } from '@/types/report';
import { sumValueCents } from '@/utils/report/reportItems';

const ENTRY_TOPS = [32, 49, 66];

const PageMiniature = (): ReactNode => (
  <Svg width={68} height={88}>
    <Rect
      x={0.5}
      y={0.5}
      width={67}
      height={87}
      rx={5}
      fill={lightColors.background}
      stroke={lightColors.divider}
    />
    <Rect x={8} y={10} width={34} height={5} rx={2} fill={lightColors.text} />
    <Rect x={8} y={22} width={52} height={2} fill={lightColors.accent} />
    {ENTRY_TOPS.map(y => (
      <G key={y}>
        <Rect
          x={8}
          y={y}
          width={13}
          height={13}
          rx={2}
          fill={darkColors.accent}
        />
        <Rect
          x={25}
          y={y + 2}
          width={24}
          height={3}
          rx={1.5}
          fill={lightColors.outline}
        />
        <Rect
          x={25}
          y={y + 8}
          width={35}
          height={3}
          rx={1.5}
          fill={lightColors.divider}
        />
      </G>
    ))}
  </Svg>
);

type ReportSummaryProps = { review: ReportReview; includesAmounts: boolean };

export const ReportSummary = ({
  review: { items, scopeText },
  includesAmounts,
}: ReportSummaryProps): ReactNode => {
  const { formatCount, formatMoney } = useFormatters();

  return (
    <Card style={styles.card}>
      <View aria-hidden>
        <PageMiniature />
      </View>
      <View style={styles.texts}>
        <Typography variant="caption" color="textMuted" numberOfLines={2}>
          {scopeText}
        </Typography>
        <Typography role="heading" variant="title">
          {formatCount(items.length, 'item')}
        </Typography>
        <Typography variant="small" color="textMuted" tabular>
          {includesAmounts
            ? `Valued at ${formatMoney(sumValueCents(items))}`
            : 'Without prices'}
        </Typography>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});
