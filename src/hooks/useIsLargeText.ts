import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.35;

export const useIsLargeText = (): boolean =>
  useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
