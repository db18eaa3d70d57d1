import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';

export const Divider = (): ReactNode => {
  const styles = useThemedStyles(createStyles);

  return <View style={styles.divider} />;
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    divider: { height: 1, backgroundColor: colors.divider },
  });
