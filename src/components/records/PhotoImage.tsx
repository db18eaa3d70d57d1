import type { ReactNode } from 'react';

import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { Typography } from '@/components/base/Typography';
import { usePhotoUri } from '@/hooks/records/usePhotoUri';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import type { PhotoSize } from '@/types/photos';

type PhotoImageProps = {
  mediaKey: string;
  size: PhotoSize;
  resizeMode?: 'cover' | 'contain';
};

/** Fills its parent, which sets the size and clips the corners. */
export const PhotoImage = ({
  mediaKey,
  size,
  resizeMode = 'cover',
}: PhotoImageProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const { data: uri, isPending, isError } = usePhotoUri(mediaKey, size);

  if (uri) {
    return (
      <Image
        source={{ uri }}
        resizeMode={resizeMode}
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (isPending) {
    return (
      <View
        testID="pending-photo"
        style={[StyleSheet.absoluteFill, styles.placeholder]}
      />
    );
  }

  const message = isError
    ? 'Couldn’t load this photo'
    : 'Photo hasn’t arrived yet';
  return (
    <View
      accessible
      role="img"
      aria-label={message}
      style={[StyleSheet.absoluteFill, styles.placeholder]}
    >
      <Icon
        name={isError ? 'image-off-outline' : 'cloud-download-outline'}
        color="textMuted"
      />
      {size === 'full' && (
        <Typography variant="caption" color="textMuted">
          {message}
        </Typography>
      )}
    </View>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    placeholder: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      backgroundColor: colors.surfaceVariant,
    },
  });
