import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/base/Button';
import { Typography } from '@/components/base/Typography';
import { StarRating } from '@/components/controls/StarRating';
import { TextColumn } from '@/components/layout/TextColumn';
import { WrappingRow } from '@/components/layout/WrappingRow';
import {
  InstrumentBadges,
  listInstrumentBadges,
} from '@/components/records/InstrumentBadges';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/theme';
import type { InstrumentSummary } from '@/types/instruments';
import { joinWithDots } from '@/utils/text';

import { MoneyCard } from './MoneyCard';

type DetailOverviewProps = { instrument: InstrumentSummary };

export const DetailOverview = ({
  instrument,
}: DetailOverviewProps): ReactNode => {
  const { id: instrumentId, brandName, year, type, model, rating } = instrument;
  const navigation = useNavigation();
  const today = useToday();

  return (
    <>
      <View>
        <View style={styles.captionRow}>
          <TextColumn minWidth={160}>
            <Typography variant="caption" color="textMuted">
              {joinWithDots([brandName, year, type.name])}
            </Typography>
          </TextColumn>
          <StarRating value={rating} size={16} />
        </View>
        <Typography role="heading" variant="title">
          {model}
        </Typography>
      </View>
      {listInstrumentBadges(instrument, today).length > 0 && (
        <View style={styles.badges}>
          <InstrumentBadges instrument={instrument} />
        </View>
      )}
      <MoneyCard instrument={instrument} />
      <WrappingRow minCellWidth={156} gap={spacing.sm}>
        <Button
          label="Edit"
          icon="pencil-outline"
          variant="secondary"
          onPress={() =>
            navigation.navigate('InstrumentEditor', {
              mode: 'edit',
              instrumentId,
            })
          }
        />
        <Button
          label="Find similar"
          icon="store-search-outline"
          variant="secondary"
          onPress={() => navigation.navigate('FindSimilar', { instrumentId })}
        />
      </WrappingRow>
    </>
  );
};

const styles = StyleSheet.create({
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
