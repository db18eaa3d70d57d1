import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme/theme';

export const useIsWideWindow = (): boolean =>
  useWindowDimensions().width >= sizes.wideWindowWidth;
