import { useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/base/IconButton';
import { StackScreen } from '@/components/screen/StackScreen';
import { useServices } from '@/store/ServicesContext';
import { ThemeProvider } from '@/store/ThemeContext';
import { spacing } from '@/theme/theme';
import type { StackRouteProps } from '@/types/navigation';
import { isPageNearby } from '@/utils/instrument/gallery';

import { ZoomablePhoto } from './ZoomablePhoto';

export const PhotoViewerScreen = ({
  route,
}: StackRouteProps<'PhotoViewer'>): ReactNode => {
  const { mediaKeys, initialIndex } = route.params;
  const { Pager } = useServices();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const hasSeveralPhotos = mediaKeys.length > 1;

  const showPage = (index: number) => {
    setPageIndex(index);
    setIsZoomed(false);
  };

  return (
    <ThemeProvider mode="dark">
      <StackScreen
        fullWidth
        scrollable={false}
        leading="close"
        title={
          hasSeveralPhotos ? `${pageIndex + 1} of ${mediaKeys.length}` : 'Photo'
        }
      >
        <Pager
          pageIndex={pageIndex}
          onPageChange={showPage}
          swipeEnabled={!isZoomed}
          style={styles.pager}
        >
          {mediaKeys.map((mediaKey, index) => (
            <View
              key={index}
              collapsable={false}
              accessible
              role="img"
              aria-label={`Photo ${index + 1} of ${mediaKeys.length}`}
            >
              {isPageNearby(index, pageIndex) && (
                <ZoomablePhoto
                  mediaKey={mediaKey}
                  isZoomed={isZoomed && index === pageIndex}
                  onZoomChange={setIsZoomed}
                />
              )}
            </View>
          ))}
        </Pager>
        <View style={styles.controls}>
          {hasSeveralPhotos && (
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              disabled={pageIndex === 0}
              onPress={() => showPage(pageIndex - 1)}
            />
          )}
          <IconButton
            icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setIsZoomed(!isZoomed)}
          />
          {hasSeveralPhotos && (
            <IconButton
              icon="chevron-right"
              label="Next photo"
              disabled={pageIndex === mediaKeys.length - 1}
              onPress={() => showPage(pageIndex + 1)}
            />
          )}
        </View>
      </StackScreen>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  pager: { flex: 1 },
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.md,
  },
});
