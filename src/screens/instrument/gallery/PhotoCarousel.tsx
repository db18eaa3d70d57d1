import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/base/Touchable';
import { Illustration } from '@/components/display/Illustration';
import { PhotoSyncNotice } from '@/components/records/PhotoSyncNotice';
import { useInstrumentPhotos } from '@/hooks/instrument/useInstrumentPhotos';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { useServices } from '@/store/ServicesContext';
import { spacing, type Theme } from '@/theme/theme';
import type { InstrumentSummary } from '@/types/instruments';
import { getArtwork } from '@/utils/artwork';
import { isPageNearby } from '@/utils/instrument/gallery';

import { FramedPhoto } from './FramedPhoto';
import { PageDots } from './PageDots';

// Keeps a drawing's headstock clear of the floating header's buttons.
const DRAWING_TOP_MARGIN = 48;

type PhotoCarouselProps = {
  instrument: InstrumentSummary;
  photoIndex: number;
  onPhotoChange: (photoIndex: number) => void;
};

/** Fills its parent with the instrument's photos, or with its drawing if it has none. */
export const PhotoCarousel = ({
  instrument,
  photoIndex,
  onPhotoChange,
}: PhotoCarouselProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const { Pager } = useServices();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideWindow();
  // In one column the carousel extends under the status bar.
  const topInset = isWide ? 0 : insets.top;
  const { data: photos = [] } = useInstrumentPhotos(instrument.id);

  if (instrument.coverMediaKey === null) {
    return (
      <Illustration
        artwork={getArtwork(instrument)}
        topMargin={isWide ? 0 : Math.max(topInset, DRAWING_TOP_MARGIN)}
      />
    );
  }

  const mediaKeys =
    photos.length === 0
      ? [instrument.coverMediaKey]
      : photos.map(photo => photo.mediaKey);
  const pageIndex = Math.min(photoIndex, mediaKeys.length - 1);

  return (
    <View style={styles.carousel}>
      <Pager
        pageIndex={pageIndex}
        onPageChange={onPhotoChange}
        style={styles.fill}
      >
        {mediaKeys.map((mediaKey, index) => (
          <View
            key={index}
            collapsable={false}
            aria-hidden={index !== pageIndex}
          >
            <Touchable
              aria-label={`View photo ${index + 1} of ${mediaKeys.length}`}
              tabIndex={index === pageIndex ? 0 : -1}
              onPress={() =>
                navigation.navigate('PhotoViewer', {
                  mediaKeys,
                  initialIndex: index,
                })
              }
              style={styles.fill}
            >
              {isPageNearby(index, pageIndex) && (
                <FramedPhoto mediaKey={mediaKey} />
              )}
            </Touchable>
            <PhotoSyncNotice mediaKey={mediaKey} style={styles.syncNotice} />
          </View>
        ))}
      </Pager>
      <View style={[styles.statusBarScrim, { height: topInset }]} />
      <View style={styles.dots}>
        {mediaKeys.length > 1 && (
          <PageDots pageCount={mediaKeys.length} pageIndex={pageIndex} />
        )}
      </View>
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    carousel: { flex: 1, backgroundColor: colors.surfaceVariant },
    fill: { flex: 1 },
    statusBarScrim: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      opacity: 0.55,
      backgroundColor: colors.background,
      pointerEvents: 'none',
    },
    syncNotice: { position: 'absolute', bottom: 40, alignSelf: 'center' },
    dots: {
      position: 'absolute',
      left: spacing.gutter,
      right: spacing.gutter,
      bottom: spacing.md,
      alignItems: 'center',
      pointerEvents: 'none',
    },
  });
