import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { SafeAreaView } from 'react-native-safe-area-context';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';

type AppBackdropProps = { children: ReactNode };

/** Fills the window while no navigator is mounted. */
export const AppBackdrop = ({ children }: AppBackdropProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  return <SafeAreaView style={styles.backdrop}>{children}</SafeAreaView>;
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.background },
  });
