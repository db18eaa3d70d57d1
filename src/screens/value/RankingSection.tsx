import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';
import { GainText } from '@/components/display/GainText';
import { RowGroup } from '@/components/layout/RowGroup';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { TextColumn } from '@/components/layout/TextColumn';
import { InstrumentThumbnail } from '@/components/records/InstrumentThumbnail';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/theme';
import type { InstrumentSummary } from '@/types/instruments';
import { calculateInstrumentGain } from '@/utils/gain';
import { joinWithDots } from '@/utils/text';

type RankingRowProps = { instrument: InstrumentSummary };

const RankingRow = ({ instrument }: RankingRowProps): ReactNode => {
  const navigation = useNavigation();
  const { formatSignedMoney } = useFormatters();
  const gain = calculateInstrumentGain(instrument);
  if (gain === null) {
    return null;
  }

  return (
    <Touchable
      aria-label={`${instrument.name}, ${formatSignedMoney(gain.amountCents)}`}
      onPress={() =>
        navigation.navigate('InstrumentDetail', { instrumentId: instrument.id })
      }
      style={styles.row}
    >
      <InstrumentThumbnail instrument={instrument} width={44} />
      <View style={styles.texts}>
        <TextColumn minWidth={100}>
          <Typography variant="caption" color="textMuted" numberOfLines={1}>
            {joinWithDots([
              instrument.brandName ?? instrument.type.name,
              instrument.year,
            ])}
          </Typography>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {instrument.model}
          </Typography>
        </TextColumn>
        <View style={styles.amounts}>
          <GainText cents={gain.amountCents} align="right" />
          <GainText percent={gain.percent} variant="caption" align="right" />
        </View>
      </View>
    </Touchable>
  );
};

type RankingSectionProps = { title: string; instruments: InstrumentSummary[] };

export const RankingSection = ({
  title,
  instruments,
}: RankingSectionProps): ReactNode =>
  instruments.length > 0 && (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {instruments.map(instrument => (
          <RankingRow key={instrument.id} instrument={instrument} />
        ))}
      </RowGroup>
    </>
  );

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  // Amounts that would squeeze the names wrap below them.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  amounts: { maxWidth: '100%', marginLeft: 'auto' },
});
