import type { ReactNode } from 'react';

import { Image, StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/records/PhotoImage';
import { usePhotoUri } from '@/hooks/records/usePhotoUri';

type FramedPhotoProps = { mediaKey: string };

/** Shows the whole photo over a blurred copy, because a crop would cut off a headstock. */
export const FramedPhoto = ({ mediaKey }: FramedPhotoProps): ReactNode => {
  const { data: thumbnailUri } = usePhotoUri(mediaKey, 'thumbnail');

  return (
    <View style={styles.frame}>
      {thumbnailUri ? (
        <Image
          aria-hidden
          source={{ uri: thumbnailUri }}
          blurRadius={24}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
      ) : null}
      <PhotoImage mediaKey={mediaKey} size="full" resizeMode="contain" />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  backdrop: { transform: [{ scale: 1.3 }] },
});
