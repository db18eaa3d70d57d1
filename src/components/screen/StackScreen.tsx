import { useState, type ReactNode, type Ref } from 'react';

import { View } from 'react-native';

import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

import { ScreenFooter } from './ScreenFooter';
import { screenStyles } from './screenStyles';
import { ScrollLockContext } from './ScrollLockContext';
import { StackHeader, type StackHeaderProps } from './StackHeader';

// Leaves room under the caret for the field's border and its error or suggestions.
const CARET_CLEARANCE = 64;

type StackScreenProps = StackHeaderProps & {
  footer?: ReactNode;
  /** Pass false if `children` contains its own list; the body then has no padding. */
  scrollable?: boolean;
  /** Lets the content exceed `sizes.maxContentWidth`. */
  fullWidth?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
};

export const StackScreen = ({
  footer,
  scrollable = true,
  fullWidth = false,
  scrollRef,
  children,
  ...headerProps
}: StackScreenProps): ReactNode => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrollLocked, setIsScrollLocked] = useState(false);

  const widthStyle = !fullWidth && screenStyles.capped;
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: footer ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <View style={[screenStyles.fill, frameStyle]}>
      <View style={widthStyle}>
        <StackHeader {...headerProps} />
      </View>
      {scrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          scrollEnabled={!isScrollLocked}
          bottomOffset={footerHeight + CARET_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          style={screenStyles.fill}
          contentContainerStyle={screenStyles.scrollContainer}
        >
          <View style={[screenStyles.scrollContent, widthStyle]}>
            <ScrollLockContext value={setIsScrollLocked}>
              {children}
            </ScrollLockContext>
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[screenStyles.fill, widthStyle]}>{children}</View>
      )}
      {footer ? (
        <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>
      ) : null}
    </View>
  );
};
