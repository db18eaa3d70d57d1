import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme/theme';

import { InstrumentImage, type InstrumentImageProps } from './InstrumentImage';

type InstrumentThumbnailProps = InstrumentImageProps & { width?: number };

export const InstrumentThumbnail = ({
  instrument,
  width = 52,
}: InstrumentThumbnailProps): ReactNode => (
  <View style={[styles.frame, { width }]}>
    <InstrumentImage instrument={instrument} />
  </View>
);

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 5,
    overflow: 'hidden',
    borderRadius: radius.control,
  },
});
