import { useEffect } from 'react';

import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type ViewStyle,
} from 'react-native';

import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SHEET_EXIT_DURATION_MS } from './SheetModal';

const ENTER_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: SHEET_EXIT_DURATION_MS };
const DIALOG_TRAVEL = 24;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

type SheetAnimationOptions = {
  visible: boolean;
  isDialog: boolean;
  onClose: () => void;
};

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

type SheetAnimation = {
  backdropStyle: AnimatedViewStyle;
  panelStyle: AnimatedViewStyle;
  dismissGesture: PanGesture;
  measurePanel: (event: LayoutChangeEvent) => void;
};

export const useSheetAnimation = ({
  visible,
  isDialog,
  onClose,
}: SheetAnimationOptions): SheetAnimation => {
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    progress.set(
      visible ? withTiming(1, ENTER_TIMING) : withTiming(0, EXIT_TIMING),
    );
  }, [progress, visible]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  const panelStyle = useAnimatedStyle(() => {
    const travel = isDialog ? DIALOG_TRAVEL : panelHeight.get();
    return {
      opacity: isDialog ? progress.get() : 1,
      transform: [
        { translateY: (1 - progress.get()) * travel + dragOffset.get() },
      ],
    };
  });

  const dismissGesture = Gesture.Pan()
    .enabled(!isDialog)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => {
      dragOffset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0));
    });

  const measurePanel = (event: LayoutChangeEvent) =>
    panelHeight.set(event.nativeEvent.layout.height);

  return { backdropStyle, panelStyle, dismissGesture, measurePanel };
};
