import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/base/Button';
import { IconButton } from '@/components/base/IconButton';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { useDeleteEntry } from '@/hooks/history/useDeleteEntry';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useRunAction } from '@/hooks/useRunAction';
import { useReopenWishlistItem } from '@/hooks/wishlist/useWishlistItems';
import { spacing } from '@/theme/theme';
import type { Instrument } from '@/types/instruments';
import type { WishlistItemSummary } from '@/types/wishlist';
import type { Formatters } from '@/utils/formatters';
import { joinWithDots } from '@/utils/text';

import { ItemThumbnail } from './ItemThumbnail';

const describePurchase = (
  { purchasePriceCents, purchaseDate, status }: Instrument,
  { formatDate, formatMoney }: Formatters,
): string =>
  joinWithDots([
    purchasePriceCents !== null && `Paid ${formatMoney(purchasePriceCents)}`,
    purchaseDate && formatDate(purchaseDate),
    status === 'sold' && 'Since sold',
  ]);

type BoughtItemCardProps = { item: WishlistItemSummary };

export const BoughtItemCard = ({ item }: BoughtItemCardProps): ReactNode => {
  const { boughtInstrument: instrument } = item;
  const name = instrument?.name ?? item.name;
  const navigation = useNavigation();
  const formatters = useFormatters();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const deleteItem = useDeleteEntry(
    'wishlist_item',
    'Removed from your wishlist',
  );
  const reopenItem = useReopenWishlistItem(item.id);

  const confirmRemoval = async () => {
    const isConfirmed = await confirm({
      title: `Remove ${name} from this list?`,
      message: 'Your collection doesn’t change.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) {
      await deleteItem(item.id);
    }
  };

  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.summary}>
          <ListRow
            strong
            title={name}
            subtitle={
              instrument
                ? describePurchase(instrument, formatters)
                : 'Deleted from your collection'
            }
            leading={<ItemThumbnail item={item} width={44} />}
            chevron={false}
            onPress={
              instrument
                ? () =>
                    navigation.navigate('InstrumentDetail', {
                      instrumentId: instrument.id,
                    })
                : undefined
            }
          />
        </View>
        <IconButton
          icon="close"
          label={`Remove ${name}`}
          variant="plain"
          color="textMuted"
          onPress={() =>
            runAction(confirmRemoval, 'Couldn’t remove. Try again.')
          }
        />
      </View>
      {instrument === null && (
        <Button
          label="Put back on the list"
          aria-label={`Put back on the list, ${name}`}
          variant="secondary"
          onPress={reopenItem}
          style={styles.button}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  button: { marginVertical: spacing.xs },
});
