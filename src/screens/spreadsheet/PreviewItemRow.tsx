import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { Badge } from '@/components/display/Badge';
import { TextColumn } from '@/components/layout/TextColumn';
import { InstrumentThumbnail } from '@/components/records/InstrumentThumbnail';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/theme';
import type { ImportItem } from '@/types/spreadsheet';
import { getInstrumentValueCents } from '@/utils/gain';
import { joinWithDots } from '@/utils/text';

export const PreviewItemRow = ({
  item: { instrument, type },
}: {
  item: ImportItem;
}): ReactNode => {
  const { formatDate, formatMoney } = useFormatters();
  const { model, color, serial, purchaseDate, purchasePriceCents } = instrument;
  const valueCents = getInstrumentValueCents(instrument);
  const details = joinWithDots([
    purchasePriceCents !== null && `Paid ${formatMoney(purchasePriceCents)}`,
    purchaseDate && formatDate(purchaseDate),
    serial && `Serial ${serial}`,
  ]);

  return (
    <View accessible style={styles.row}>
      <InstrumentThumbnail
        instrument={{ type, model, color, coverMediaKey: null }}
      />
      <View style={styles.content}>
        <View style={styles.summary}>
          <TextColumn minWidth={104}>
            <Typography variant="caption" color="textMuted" numberOfLines={1}>
              {joinWithDots([
                instrument.brandName ?? type.name,
                instrument.year,
              ])}
            </Typography>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {model}
            </Typography>
          </TextColumn>
          <View style={styles.amounts}>
            {valueCents !== null && (
              <Typography variant="bodyStrong" tabular>
                {formatMoney(valueCents)}
              </Typography>
            )}
            {instrument.status === 'sold' && <Badge label="Sold" />}
          </View>
        </View>
        {details ? (
          <Typography variant="caption" color="textMuted" numberOfLines={2}>
            {details}
          </Typography>
        ) : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  content: { flex: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  amounts: { alignItems: 'flex-end', maxWidth: '100%' },
});
