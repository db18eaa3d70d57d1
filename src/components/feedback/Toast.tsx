import { useEffect, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/base/Button';
import { Icon } from '@/components/base/Icon';
import { Typography } from '@/components/base/Typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { ToastOptions } from '@/store/FeedbackContext';
import { sizes, spacing, type Theme } from '@/theme/theme';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
const ENTER_TRAVEL = 12;

type ToastProps = ToastOptions & {
  footerHeight: number;
  onTimeout: () => void;
};

export const Toast = ({
  message,
  variant = 'success',
  onUndo,
  footerHeight,
  onTimeout,
}: ToastProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const isError = variant === 'error';
  const durationMs = isError || onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS;
  const bottom =
    Math.max(footerHeight, sizes.tabBarHeight + insets.bottom) + spacing.md;
  useAnnouncement(message);

  useEffect(() => {
    progress.set(withTiming(1, { duration: 180 }));
    const timer = setTimeout(onTimeout, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, onTimeout, progress]);

  const enterStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTER_TRAVEL }],
  }));

  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      style={[styles.area, { bottom }]}
    >
      <Animated.View
        pointerEvents="box-none"
        style={[styles.toast, enterStyle]}
      >
        <View role={isError ? 'alert' : 'status'} style={styles.content}>
          <Icon
            name={isError ? 'alert-circle' : 'check-circle'}
            size={20}
            color={isError ? 'negative' : 'positive'}
          />
          <Typography variant="chip" style={styles.message}>
            {message}
          </Typography>
        </View>
        {onUndo && <Button label="Undo" variant="text" onPress={onUndo} />}
      </Animated.View>
    </KeyboardStickyView>
  );
};

const createStyles = ({ colors, mode, radius }: Theme) =>
  StyleSheet.create({
    area: {
      position: 'absolute',
      left: spacing.gutter,
      right: spacing.gutter,
      alignItems: 'center',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      width: '100%',
      maxWidth: 440,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: mode === 'dark' ? colors.outline : colors.divider,
      backgroundColor: mode === 'dark' ? colors.surfaceVariant : colors.surface,
      boxShadow: `0 6px 24px ${colors.shadow}`,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.lg,
      pointerEvents: 'none',
    },
    message: { flex: 1 },
  });
