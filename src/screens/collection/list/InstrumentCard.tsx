import { memo, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { CheckboxIndicator } from '@/components/controls/Checkbox';
import { InstrumentBadges } from '@/components/records/InstrumentBadges';
import { InstrumentImage } from '@/components/records/InstrumentImage';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import type { Instrument } from '@/types/instruments';
import { getInstrumentValueCents } from '@/utils/gain';

import { FavoriteToggle } from './FavoriteToggle';
import { InstrumentTitle } from './InstrumentTitle';
import {
  InstrumentTouchable,
  type InstrumentItemProps,
} from './InstrumentTouchable';
import { CELL_MARGIN } from './listMetrics';

type InstrumentCardProps = InstrumentItemProps & {
  onToggleFavorite: (instrument: Instrument) => void;
};

export const InstrumentCard = memo(function InstrumentCard({
  onToggleFavorite,
  ...itemProps
}: InstrumentCardProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { formatMoney } = useFormatters();
  const { instrument, isSelected } = itemProps;
  const valueCents = getInstrumentValueCents(instrument);

  return (
    <View style={styles.cell}>
      <InstrumentTouchable
        {...itemProps}
        style={[styles.card, isSelected && styles.selected]}
      >
        <View style={styles.image}>
          <InstrumentImage instrument={instrument} />
          <View style={styles.badges}>
            <InstrumentBadges instrument={instrument} />
          </View>
        </View>
        <View style={styles.details}>
          <InstrumentTitle instrument={instrument} />
          <Typography
            variant="small"
            color={valueCents === null ? 'textMuted' : 'text'}
            tabular
          >
            {valueCents === null ? 'No value yet' : formatMoney(valueCents)}
          </Typography>
        </View>
      </InstrumentTouchable>
      {isSelected === undefined ? (
        <FavoriteToggle
          instrument={instrument}
          onPress={() => onToggleFavorite(instrument)}
        />
      ) : (
        <View style={styles.checkbox}>
          <CheckboxIndicator checked={isSelected} />
        </View>
      )}
    </View>
  );
});

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    cell: {
      flexGrow: 1,
      marginHorizontal: CELL_MARGIN,
      marginBottom: 2 * CELL_MARGIN,
    },
    card: {
      flexGrow: 1,
      overflow: 'hidden',
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    selected: {
      borderColor: colors.accent,
      backgroundColor: colors.accentContainer,
    },
    image: { aspectRatio: 7 / 8, justifyContent: 'flex-end' },
    badges: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      gap: spacing.xs,
      padding: spacing.sm,
    },
    details: {
      flexGrow: 1,
      justifyContent: 'space-between',
      gap: 2,
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
    },
    checkbox: {
      position: 'absolute',
      top: spacing.md,
      left: spacing.md,
      pointerEvents: 'none',
    },
  });
