import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Icon } from '@/components/base/Icon';
import { Typography } from '@/components/base/Typography';
import { Stat } from '@/components/display/Stat';
import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/layout/Card';
import { useSetEstimatedValue } from '@/hooks/records/useSetEstimatedValue';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/theme';
import type { Listing, SearchSubject } from '@/types/marketplace';
import { calculatePriceStatistics } from '@/utils/marketplace/priceStatistics';

import { PriceAxis, REFERENCE_MARKER } from './PriceAxis';

type EstimateButtonProps = { instrumentId: string; valueCents: number };

const EstimateButton = ({
  instrumentId,
  valueCents,
}: EstimateButtonProps): ReactNode => {
  const setEstimatedValue = useSetEstimatedValue(instrumentId, valueCents);
  return (
    <Button
      label="Use as estimated value"
      variant="tonal"
      onPress={setEstimatedValue}
    />
  );
};

type PriceCardProps = { subject: SearchSubject; listings: Listing[] };

export const PriceCard = ({
  subject: { referencePrice, ownedInstrumentId },
  listings,
}: PriceCardProps): ReactNode => {
  const { currencyCode, formatCount, formatMoney } = useFormatters();
  const statistics = calculatePriceStatistics(listings, currencyCode);
  const excludedCount = listings.length - (statistics?.pricesCents.length ?? 0);
  const exclusionText = `${formatCount(excludedCount, 'listing')} not in ${currencyCode} left out. Prices aren’t converted.`;

  if (statistics === null) {
    return <Banner title="No prices to compare" message={exclusionText} />;
  }

  const { pricesCents, minimumCents, medianCents, maximumCents } = statistics;
  const rangeText =
    minimumCents === maximumCents
      ? `at ${formatMoney(minimumCents)}`
      : `from ${formatMoney(minimumCents)} to ${formatMoney(maximumCents)}`;

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Stat
          label="Median asking price"
          value={formatMoney(medianCents)}
          variant="title"
          color="accent"
        />
        {referencePrice && (
          <View style={styles.reference}>
            <Icon {...REFERENCE_MARKER} />
            <Stat
              label={referencePrice.label}
              value={formatMoney(referencePrice.cents)}
            />
          </View>
        )}
      </View>
      <PriceAxis
        statistics={statistics}
        referenceCents={referencePrice?.cents ?? null}
      />
      <View>
        <Typography variant="small">{`${formatCount(pricesCents.length, 'listing')} ${rangeText}`}</Typography>
        {excludedCount > 0 && (
          <Typography variant="caption" color="textMuted">
            {exclusionText}
          </Typography>
        )}
      </View>
      {ownedInstrumentId !== null && (
        <EstimateButton
          instrumentId={ownedInstrumentId}
          valueCents={medianCents}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  reference: { flexDirection: 'row', gap: spacing.xs },
});
