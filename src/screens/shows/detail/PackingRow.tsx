import type { ComponentProps, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/base/IconButton';
import { Typography } from '@/components/base/Typography';
import { Checkbox } from '@/components/controls/Checkbox';
import { Banner } from '@/components/feedback/Banner';
import { Card } from '@/components/layout/Card';
import { InstrumentThumbnail } from '@/components/records/InstrumentThumbnail';
import { screenStyles } from '@/components/screen/screenStyles';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/theme';
import type { PackingItem } from '@/types/shows';
import {
  listPackingWarnings,
  type PackingWarning,
} from '@/utils/shows/packingList';
import { joinWithCommas, joinWithDots } from '@/utils/text';

const WARNING_BANNERS: Record<PackingWarning, ComponentProps<typeof Banner>> = {
  removed: { variant: 'error', message: 'Its songs need another instrument.' },
  sold: { variant: 'error', message: 'You sold this instrument.' },
  missing: { variant: 'error', message: 'Reported lost or stolen.' },
  loan: { variant: 'warning', message: 'Out on loan.' },
  repair: { variant: 'warning', message: 'Away for repair.' },
  battery: {
    variant: 'warning',
    icon: 'battery-alert-variant-outline',
    message: 'The battery is due for a change.',
  },
};

type PackingRowProps = {
  item: PackingItem;
  onPackedChange: (isPacked: boolean) => void;
  onReplace: () => void;
};

export const PackingRow = ({
  item,
  onPackedChange,
  onReplace,
}: PackingRowProps): ReactNode => {
  const { instrument, instrumentLabel } = item;
  const { formatCount } = useFormatters();
  const warnings = listPackingWarnings(instrument, useToday());
  const tuningText = item.tuningNames.join(', then ');
  const detailText = joinWithDots([
    instrument?.locationName,
    formatCount(item.songCount, 'song'),
  ]);

  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.row}>
        <View style={screenStyles.fill}>
          <Checkbox
            label={joinWithCommas([instrumentLabel, tuningText, detailText])}
            checked={item.isPacked}
            onChange={onPackedChange}
          >
            <View style={styles.summary}>
              {instrument && <InstrumentThumbnail instrument={instrument} />}
              <View style={screenStyles.fill}>
                <Typography variant="bodyStrong">{instrumentLabel}</Typography>
                {tuningText !== '' && (
                  <Typography variant="label" color="accent">
                    {tuningText}
                  </Typography>
                )}
                <Typography variant="caption" color="textMuted">
                  {detailText}
                </Typography>
              </View>
            </View>
          </Checkbox>
        </View>
        <IconButton
          icon="swap-horizontal"
          label={`Replace ${instrument ? instrumentLabel : 'removed instrument'}`}
          variant="plain"
          color="textMuted"
          onPress={onReplace}
        />
      </View>
      {warnings.map(warning => (
        <View key={warning} style={styles.warning}>
          <Banner {...WARNING_BANNERS[warning]} />
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.md,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  warning: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
