import { useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { getGainColor } from '@/components/display/GainText';
import { Card } from '@/components/layout/Card';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/theme';
import type { ValueOverview } from '@/types/value';
import {
  buildValueHistory,
  type ValueHistory,
} from '@/utils/value/valueHistory';

import { ValueChart } from './chart/ValueChart';

const RANGE_OPTIONS = [
  { value: 6, label: '6 months' },
  { value: 12, label: '1 year' },
  { value: 24, label: '2 years' },
];

/** A longer total does not fit a 320-point window in the `figure` style. */
const MAX_FIGURE_LENGTH = 10;

type ChangeLineProps = {
  change: ValueHistory['change'];
  rangeMonthCount: number;
};

const ChangeLine = ({
  change,
  rangeMonthCount,
}: ChangeLineProps): ReactNode => {
  const { formatMonth, formatSignedMoney } = useFormatters();
  if (change === null) {
    return (
      <Typography color="textMuted">Your history starts this month</Typography>
    );
  }
  const rangeName =
    rangeMonthCount === 12 ? 'year' : `${rangeMonthCount} months`;
  const period = change.coversRange
    ? `in the past ${rangeName}`
    : `since ${formatMonth(change.startMonth)}`;

  return (
    <Typography color="textMuted">
      <Typography color={getGainColor(change.amountCents)}>
        {change.amountCents === 0
          ? 'No change'
          : formatSignedMoney(change.amountCents)}
      </Typography>{' '}
      {period}
    </Typography>
  );
};

type HistorySectionProps = {
  snapshots: ValueOverview['snapshots'];
  totalValueCents: number;
};

export const HistorySection = ({
  snapshots,
  totalValueCents,
}: HistorySectionProps): ReactNode => {
  const { formatMoney } = useFormatters();
  const today = useToday();
  const [rangeMonthCount, setRangeMonthCount] = useState(12);
  const { points, change } = buildValueHistory(
    snapshots,
    totalValueCents,
    today,
    rangeMonthCount,
  );
  const total = formatMoney(totalValueCents);

  return (
    <>
      <View>
        <View accessible role="group" aria-label={`Current value, ${total}`}>
          <Typography variant="caption" color="textMuted">
            Current value
          </Typography>
          <Typography
            variant={total.length > MAX_FIGURE_LENGTH ? 'title' : 'figure'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {total}
          </Typography>
        </View>
        <ChangeLine change={change} rangeMonthCount={rangeMonthCount} />
      </View>
      <Card style={styles.card}>
        <ValueChart points={points} />
        {change && (
          <SegmentedControl
            label="Chart range"
            options={RANGE_OPTIONS}
            value={rangeMonthCount}
            onChange={setRangeMonthCount}
          />
        )}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({ card: { gap: spacing.md } });
