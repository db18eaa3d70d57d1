import { useCallback, useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useFocusEffect } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import { useFeedback } from '@/store/FeedbackContext';
import { sizes, type Theme } from '@/theme/theme';

type ToolbarFrameProps = { children: ReactNode };

/** Docks above the tab bar, and keeps toasts above itself so that they hide no button. */
export const ToolbarFrame = ({ children }: ToolbarFrameProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const { setFooterHeight } = useFeedback();
  const [height, setHeight] = useState(0);
  const footerHeight = height + sizes.tabBarHeight + useSafeAreaInsets().bottom;

  useFocusEffect(
    useCallback(() => {
      setFooterHeight(footerHeight);
      return () => setFooterHeight(0);
    }, [footerHeight, setFooterHeight]),
  );

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.frame}
    >
      {children}
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      columnGap: spacing.xxl,
      rowGap: spacing.xs,
      // Overlaps the list, which then shows behind the rounded corners.
      marginTop: -radius.card,
      paddingHorizontal: spacing.sm,
      paddingTop: spacing.md,
      paddingBottom: spacing.sm,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
      backgroundColor: colors.accentContainer,
      boxShadow: `0 -4px 16px ${colors.shadow}`,
    },
  });
