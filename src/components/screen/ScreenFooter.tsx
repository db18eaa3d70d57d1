import { useCallback, useState, type ReactNode } from 'react';

import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useFocusEffect } from '@react-navigation/native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import { useFeedback } from '@/store/FeedbackContext';
import { spacing, type Theme } from '@/theme/theme';

import { screenStyles } from './screenStyles';

type ScreenFooterProps = {
  onHeightChange?: (height: number) => void;
  children: ReactNode;
};

/** Stays above the keyboard and the home indicator, and keeps toasts above itself. */
export const ScreenFooter = ({
  onHeightChange,
  children,
}: ScreenFooterProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const { setFooterHeight } = useFeedback();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setFooterHeight(height);
      return () => setFooterHeight(0);
    }, [height, setFooterHeight]),
  );

  const updateHeight = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    setHeight(layout.height);
    onHeightChange?.(layout.height);
  };

  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <View onLayout={updateHeight} style={[styles.footer, { paddingBottom }]}>
        <View style={[screenStyles.capped, styles.content]}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    footer: {
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.background,
    },
    content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  });
