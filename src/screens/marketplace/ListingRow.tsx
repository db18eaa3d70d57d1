import { useState, type ReactNode } from 'react';

import { Image, Linking, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';
import { Illustration } from '@/components/display/Illustration';
import { useFormatters } from '@/hooks/useFormatters';
import { useRunAction } from '@/hooks/useRunAction';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import type { Artwork } from '@/types/illustrations';
import type { Listing } from '@/types/marketplace';
import { getPriceCents } from '@/utils/marketplace/priceStatistics';
import { joinWithCommas } from '@/utils/text';

type ListingRowProps = {
  listing: Listing;
  /** Drawn when the listing's photo is absent or fails to load. */
  fallbackArtwork: Artwork;
};

export const ListingRow = ({
  listing,
  fallbackArtwork,
}: ListingRowProps): ReactNode => {
  const { title, condition, currency, photoUrl, url } = listing;
  const styles = useThemedStyles(createStyles);
  const { formatMoney } = useFormatters();
  const runAction = useRunAction();
  const [hasPhotoFailed, setHasPhotoFailed] = useState(false);
  const price = formatMoney(getPriceCents(listing), currency);

  return (
    <Touchable
      role="link"
      aria-label={joinWithCommas([title, price, condition])}
      onPress={() =>
        runAction(() => Linking.openURL(url), 'Couldn’t open this listing.')
      }
      style={styles.row}
    >
      <View style={styles.picture}>
        {photoUrl === null || hasPhotoFailed ? (
          <Illustration artwork={fallbackArtwork} />
        ) : (
          <Image
            testID="listing-photo"
            source={{ uri: photoUrl }}
            // Android otherwise decodes a remote photo at its full size.
            resizeMethod="resize"
            onError={() => setHasPhotoFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.texts}>
        <Typography variant="small" numberOfLines={2}>
          {title}
        </Typography>
        <View style={styles.details}>
          <Typography variant="bodyStrong" tabular>
            {price}
          </Typography>
          <Typography
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            style={styles.condition}
          >
            {condition}
          </Typography>
        </View>
      </View>
      <Icon name="open-in-new" size={18} color="textMuted" />
    </Touchable>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    picture: {
      width: 64,
      height: 64,
      overflow: 'hidden',
      borderRadius: radius.control,
      backgroundColor: colors.surfaceVariant,
    },
    texts: { flex: 1, gap: 2 },
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: spacing.sm,
    },
    condition: { flexShrink: 1 },
  });
