import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme/theme';

const TABLET_SCALE = 1.6;
const SHORT_WINDOW_SCALE = 0.85;
const SHORT_WINDOW_HEIGHT = 700;

/** Returns the multiplier for stage mode's sizes. A tablet is read from further away than a phone. */
export const useStageScale = (): number => {
  const { width, height } = useWindowDimensions();
  if (height < SHORT_WINDOW_HEIGHT) {
    return SHORT_WINDOW_SCALE;
  }
  return width >= sizes.wideWindowWidth ? TABLET_SCALE : 1;
};
