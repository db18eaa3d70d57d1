import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/base/Button';
import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';
import { ButtonRow } from '@/components/layout/ButtonRow';
import { Card } from '@/components/layout/Card';
import { TextColumn } from '@/components/layout/TextColumn';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/theme';
import type { WishlistItemSummary } from '@/types/wishlist';
import { joinWithCommas } from '@/utils/text';
import { PRIORITY_LABELS } from '@/utils/wishlist/wishlistText';

import { ItemThumbnail } from './ItemThumbnail';

type OpenItemCardProps = { item: WishlistItemSummary };

export const OpenItemCard = ({ item }: OpenItemCardProps): ReactNode => {
  const {
    id: wishlistItemId,
    wishlistId,
    name,
    brandName,
    notes,
    priority,
    targetPriceCents,
  } = item;
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const priorityText = `${PRIORITY_LABELS[priority]} priority`;
  const priorityColor = priority === 1 ? 'accent' : 'textMuted';
  const targetPrice =
    targetPriceCents === null ? null : formatMoney(targetPriceCents);

  return (
    <Card padded={false} style={styles.card}>
      <Touchable
        aria-label={joinWithCommas([
          name,
          priorityText,
          targetPrice && `target ${targetPrice}`,
        ])}
        onPress={() =>
          navigation.navigate('WishlistItemEditor', {
            wishlistId,
            wishlistItemId,
          })
        }
        style={styles.summary}
      >
        <View style={styles.row}>
          <ItemThumbnail item={item} width={64} />
          <View style={styles.texts}>
            <TextColumn minWidth={120}>
              {brandName !== null && (
                <Typography
                  variant="caption"
                  color="textMuted"
                  numberOfLines={1}
                >
                  {brandName}
                </Typography>
              )}
              <Typography variant="bodyStrong" numberOfLines={3}>
                {item.model}
              </Typography>
              <View style={styles.priority}>
                <Icon name="flag" size={15} color={priorityColor} />
                <Typography
                  variant="caption"
                  color={priorityColor}
                  style={styles.priorityText}
                >
                  {priorityText}
                </Typography>
              </View>
            </TextColumn>
            {targetPrice !== null && (
              <View style={styles.target}>
                <Typography variant="caption" color="textMuted">
                  Target
                </Typography>
                <Typography variant="bodyStrong" tabular>
                  {targetPrice}
                </Typography>
              </View>
            )}
          </View>
        </View>
        {notes !== '' && (
          <Typography variant="small" color="textMuted" numberOfLines={2}>
            {notes}
          </Typography>
        )}
      </Touchable>
      <ButtonRow>
        <Button
          label="Find similar"
          aria-label={`Find similar, ${name}`}
          variant="secondary"
          onPress={() => navigation.navigate('FindSimilar', { wishlistItemId })}
        />
        <Button
          label="Bought"
          aria-label={`Bought, ${name}`}
          icon="check"
          variant="tonal"
          onPress={() =>
            navigation.navigate('InstrumentEditor', {
              mode: 'buy',
              wishlistItemId,
            })
          }
        />
      </ButtonRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  summary: { flexGrow: 1, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The target wraps below the titles when a long price or large text needs the room.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  priority: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  priorityText: { flexShrink: 1 },
  target: { alignItems: 'flex-end' },
});
