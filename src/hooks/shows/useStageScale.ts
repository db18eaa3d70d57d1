import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme/theme';

const TABLET_SCALE = 1.6;

/** Returns the multiplier for stage mode's sizes. A tablet is read from further away than a phone. */
export const useStageScale = (): number => {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= sizes.wideWindowWidth ? TABLET_SCALE : 1;
};
