import { useRef, type ReactNode } from 'react';

import { ScrollView, View } from 'react-native';

import { useScrollToTop } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Typography } from '@/components/base/Typography';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { useTheme } from '@/hooks/useTheme';

import { screenStyles } from './screenStyles';

type TabScreenProps = {
  title: string;
  actions?: ReactNode;
  /** Pass false if `children` contains its own list; the body then has no padding. */
  scrollable?: boolean;
  /** Lets the content exceed `sizes.maxContentWidth`. */
  fullWidth?: boolean;
  children: ReactNode;
};

export const TabScreen = ({
  title,
  actions,
  scrollable = true,
  fullWidth = false,
  children,
}: TabScreenProps): ReactNode => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasRail = useIsWideWindow();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  const widthStyle = !fullWidth && screenStyles.capped;
  // The tab bar covers the bottom inset, and the rail covers the left one.
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasRail ? insets.bottom : 0,
    paddingLeft: hasRail ? 0 : insets.left,
  };

  return (
    <View style={[screenStyles.fill, frameStyle]}>
      <View style={[screenStyles.header, widthStyle]}>
        <Typography
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={screenStyles.fill}
        >
          {title}
        </Typography>
        <View style={screenStyles.actions}>{actions}</View>
      </View>
      {scrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[screenStyles.scrollContent, widthStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[screenStyles.fill, widthStyle]}>{children}</View>
      )}
    </View>
  );
};
