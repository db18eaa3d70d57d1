import type { ReactNode } from 'react';

import { View } from 'react-native';

import Svg, { Path, Rect } from 'react-native-svg';

import { darkColors } from '@/theme/colors';

type AppMarkProps = { size: number };

export const AppMark = ({ size }: AppMarkProps): ReactNode => (
  <View accessible role="img" aria-label="Tonecase">
    <Svg width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={232} fill={darkColors.background} />
      <Path
        d="M512 190C620 190 724 211 778 267 830 321 826 404 793 492 749 606 668 739 593 824 562 860 539 876 512 876S462 860 431 824C356 739 275 606 231 492 198 404 194 321 246 267 300 211 404 190 512 190Z"
        fill={darkColors.accent}
      />
      <Path
        d="M180 452H312C378 452 380 346 438 346 504 346 520 558 586 558 644 558 646 452 712 452H844"
        fill="none"
        stroke={darkColors.background}
        strokeWidth={44}
      />
    </Svg>
  </View>
);
