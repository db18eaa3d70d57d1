import type { ReactNode } from 'react';

import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonAction } from '@/components/base/Button';
import { IconButton } from '@/components/base/IconButton';
import { Typography } from '@/components/base/Typography';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { spacing, type Theme } from '@/theme/theme';

import { useSheetAnimation } from './useSheetAnimation';

export type SheetPanelProps = {
  visible: boolean;
  title: string;
  /** A request to close, from the backdrop, a downward swipe or the back button. */
  onClose: () => void;
  headerAction?: ButtonAction;
  footer?: ReactNode;
  /** Pass false if `children` contains its own list. */
  scrollable?: boolean;
  /** Keeps the height constant while the content changes, as during a search. */
  fullHeight?: boolean;
  children: ReactNode;
};

export const SheetPanel = ({
  visible,
  title,
  onClose,
  headerAction,
  footer,
  scrollable = true,
  fullHeight = false,
  children,
}: SheetPanelProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isDialog = useIsWideWindow();
  const { backdropStyle, panelStyle, dismissGesture, measurePanel } =
    useSheetAnimation({ visible, isDialog, onClose });
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.lg) };
  const edgePadding = {
    paddingTop: insets.top + spacing.xl,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[
            styles.fill,
            edgePadding,
            isDialog ? [styles.dialogArea, bottomPadding] : styles.sheetArea,
          ]}
          onAccessibilityEscape={onClose}
        >
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={() => onClose()}
            style={[StyleSheet.absoluteFill, styles.dismissArea]}
          />
          <Animated.View
            onLayout={measurePanel}
            style={[
              styles.panel,
              isDialog ? styles.dialog : [styles.sheet, bottomPadding],
              fullHeight && styles.fullHeight,
              !visible && styles.exiting,
              panelStyle,
            ]}
          >
            <GestureDetector gesture={dismissGesture}>
              <View collapsable={false}>
                {!isDialog && <View style={styles.grabber} />}
                <View style={styles.header}>
                  <Typography
                    role="heading"
                    variant="heading"
                    numberOfLines={4}
                    style={styles.title}
                  >
                    {title}
                  </Typography>
                  {headerAction && <Button variant="text" {...headerAction} />}
                  {/* A full-height sheet leaves almost no backdrop to press. */}
                  {fullHeight && (
                    <IconButton
                      icon="close"
                      variant="plain"
                      label={`Close ${title}`}
                      onPress={onClose}
                    />
                  )}
                </View>
              </View>
            </GestureDetector>
            {scrollable ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.fixedContent]}>
                {children}
              </View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
};

const createStyles = ({ colors, radius, sizes }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    backdrop: { backgroundColor: colors.scrim },
    // Moves the focus ring outside the window, which it would otherwise frame.
    dismissArea: { outlineOffset: spacing.xs },
    sheetArea: { justifyContent: 'flex-end' },
    dialogArea: { alignItems: 'center', justifyContent: 'center' },
    panel: { flexShrink: 1, backgroundColor: colors.surface },
    sheet: {
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
    },
    dialog: {
      width: 480,
      maxHeight: 720,
      paddingHorizontal: spacing.sm,
      paddingTop: spacing.md,
      paddingBottom: spacing.xl,
      borderRadius: radius.sheet,
    },
    fullHeight: { flexGrow: 1 },
    exiting: { pointerEvents: 'box-only' },
    grabber: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: spacing.sm,
      borderRadius: radius.full,
      backgroundColor: colors.outline,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.touchTarget,
      marginVertical: spacing.xs,
      paddingHorizontal: spacing.gutter,
    },
    title: { flex: 1, paddingVertical: spacing.sm },
    content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
    fixedContent: { flexGrow: 1, flexShrink: 1 },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.lg,
    },
  });
