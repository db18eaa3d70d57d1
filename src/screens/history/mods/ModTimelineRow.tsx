import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';
import { Card } from '@/components/layout/Card';
import { PhotoImage } from '@/components/records/PhotoImage';
import { PhotoSyncNotice } from '@/components/records/PhotoSyncNotice';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import type { Mod } from '@/types/history';

type ModTimelineRowProps = { mod: Mod; isOldest: boolean };

export const ModTimelineRow = ({
  mod,
  isOldest,
}: ModTimelineRowProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const mediaKeys = mod.photos.map(photo => photo.mediaKey);
  const [mediaKey] = mediaKeys;

  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <View style={styles.marker} />
        {!isOldest && <View style={styles.line} />}
      </View>
      <View style={[styles.entry, !isOldest && styles.entryGap]}>
        <Typography variant="label" color="textMuted">
          {formatDate(mod.date)}
        </Typography>
        <Card padded={false}>
          <Touchable
            accessibilityHint="Edits this mod"
            onPress={() =>
              navigation.navigate('ModEditor', {
                instrumentId: mod.instrumentId,
                modId: mod.id,
              })
            }
            style={styles.texts}
          >
            <View style={styles.row}>
              <Typography variant="bodyStrong" style={styles.title}>
                {mod.title}
              </Typography>
              {mod.costCents !== null && (
                <Typography tabular>{formatMoney(mod.costCents)}</Typography>
              )}
            </View>
            {mod.description !== '' && (
              <Typography variant="small" color="textMuted" numberOfLines={6}>
                {mod.description}
              </Typography>
            )}
          </Touchable>
          {mediaKey !== undefined && (
            <Touchable
              aria-label={`View photo of ${mod.title}`}
              onPress={() =>
                navigation.navigate('PhotoViewer', {
                  mediaKeys,
                  initialIndex: 0,
                })
              }
              style={styles.photo}
            >
              <PhotoImage mediaKey={mediaKey} size="thumbnail" />
            </Touchable>
          )}
        </Card>
        {mediaKey !== undefined && <PhotoSyncNotice mediaKey={mediaKey} />}
      </View>
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    rail: { alignItems: 'center' },
    marker: {
      width: 10,
      height: 10,
      marginVertical: spacing.xs,
      borderRadius: radius.full,
      backgroundColor: colors.accent,
    },
    line: {
      flex: 1,
      width: 2,
      borderRadius: radius.full,
      backgroundColor: colors.divider,
    },
    entry: { flex: 1, gap: spacing.sm },
    entryGap: { paddingBottom: spacing.lg },
    texts: {
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingVertical: 14,
    },
    title: { flex: 1 },
    photo: { aspectRatio: 2 },
  });
