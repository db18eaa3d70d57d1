import { memo, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { Typography } from '@/components/base/Typography';
import { CheckboxIndicator } from '@/components/controls/Checkbox';
import { StarRating } from '@/components/controls/StarRating';
import { GainText } from '@/components/display/GainText';
import { CardRow } from '@/components/layout/CardRow';
import { TextColumn } from '@/components/layout/TextColumn';
import { InstrumentBadges } from '@/components/records/InstrumentBadges';
import { InstrumentThumbnail } from '@/components/records/InstrumentThumbnail';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/theme';
import { calculateInstrumentGain, getInstrumentValueCents } from '@/utils/gain';

import { InstrumentTitle } from './InstrumentTitle';
import {
  InstrumentTouchable,
  type InstrumentItemProps,
} from './InstrumentTouchable';
import { CELL_MARGIN } from './listMetrics';

type InstrumentRowProps = InstrumentItemProps & {
  startsCard: boolean;
  endsCard: boolean;
};

export const InstrumentRow = memo(function InstrumentRow({
  startsCard,
  endsCard,
  ...itemProps
}: InstrumentRowProps): ReactNode {
  const { formatMoney } = useFormatters();
  const { instrument, isSelected } = itemProps;
  const valueCents = getInstrumentValueCents(instrument);
  const gain = calculateInstrumentGain(instrument);

  return (
    <CardRow
      startsCard={startsCard}
      endsCard={endsCard}
      style={[styles.cell, endsCard && styles.lastCell]}
    >
      <InstrumentTouchable {...itemProps} style={styles.row}>
        {isSelected !== undefined && <CheckboxIndicator checked={isSelected} />}
        <InstrumentThumbnail instrument={instrument} />
        <View style={styles.content}>
          <TextColumn minWidth={104} gap={2}>
            <InstrumentTitle instrument={instrument} />
            <View style={styles.indicators}>
              {instrument.rating > 0 && (
                <StarRating value={instrument.rating} />
              )}
              {instrument.favorite && (
                <Icon name="heart" size={13} color="accent" />
              )}
              <InstrumentBadges instrument={instrument} />
            </View>
          </TextColumn>
          {valueCents !== null && (
            <View style={styles.amounts}>
              <Typography variant="bodyStrong" tabular>
                {formatMoney(valueCents)}
              </Typography>
              {gain !== null && gain.amountCents !== 0 && (
                <GainText percent={gain.percent} variant="caption" />
              )}
            </View>
          )}
        </View>
      </InstrumentTouchable>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    marginHorizontal: CELL_MARGIN,
    // FlashList rounds row positions, and this overlap covers the gap that it can leave.
    marginBottom: -1,
    paddingBottom: 1,
    paddingHorizontal: spacing.md,
  },
  lastCell: { marginBottom: 2 * CELL_MARGIN },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  indicators: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  amounts: { alignItems: 'flex-end', maxWidth: '100%' },
});
