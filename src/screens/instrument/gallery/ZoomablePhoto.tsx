import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { PhotoImage } from '@/components/records/PhotoImage';

import { useZoomGesture, type ZoomState } from './useZoomGesture';

type ZoomablePhotoProps = ZoomState & { mediaKey: string };

export const ZoomablePhoto = ({
  mediaKey,
  ...zoomState
}: ZoomablePhotoProps): ReactNode => {
  const { gesture, zoomStyle, measureViewport } = useZoomGesture(zoomState);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={measureViewport}
        style={styles.viewport}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <PhotoImage mediaKey={mediaKey} size="full" resizeMode="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
