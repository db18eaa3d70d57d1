import { useEffect } from 'react';

import type { LayoutChangeEvent, ViewStyle } from 'react-native';

import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { NO_ZOOM, panZoom, scaleZoom } from '@/utils/instrument/gallery';

const DOUBLE_TAP_SCALE = 2.5;

export type ZoomState = {
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
};

type ZoomGesture = {
  gesture: ComposedGesture;
  zoomStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  measureViewport: (event: LayoutChangeEvent) => void;
};

/** Pinch and double-tap to zoom, and drag to move the zoomed content. */
export const useZoomGesture = ({
  isZoomed,
  onZoomChange,
}: ZoomState): ZoomGesture => {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue(NO_ZOOM);
  // While fingers are down the content follows them; any other change is animated.
  const isTracking = useSharedValue(false);

  useEffect(() => {
    if (isZoomed !== zoom.get().scale > 1) {
      isTracking.set(false);
      zoom.set({ ...NO_ZOOM, scale: isZoomed ? DOUBLE_TAP_SCALE : 1 });
    }
  }, [isTracking, isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      isTracking.set(true);
      zoom.set(
        scaleZoom(
          zoom.get(),
          scaleChange,
          { x: focalX, y: focalY },
          viewport.get(),
        ),
      );
    })
    .onEnd(() => {
      scheduleOnRN(onZoomChange, zoom.get().scale > 1);
    });

  // Disabled at scale 1, so that the pager receives the swipe.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .minDistance(4)
    .onChange(({ changeX, changeY }) => {
      isTracking.set(true);
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, viewport.get()));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      isTracking.set(false);
      zoom.set(
        isZoomed
          ? NO_ZOOM
          : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewport.get()),
      );
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle<ViewStyle>(() => {
    const { x, y, scale } = zoom.get();
    const animateTo = (value: number) =>
      isTracking.get() ? value : withTiming(value);
    return {
      transform: [
        { translateX: animateTo(x) },
        { translateY: animateTo(y) },
        { scale: animateTo(scale) },
      ],
    };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    zoomStyle,
    measureViewport: ({ nativeEvent: { layout } }) =>
      viewport.set({ width: layout.width, height: layout.height }),
  };
};
