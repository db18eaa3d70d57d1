import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';

import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { screenStyles } from '@/components/screen/screenStyles';
import { StackHeader } from '@/components/screen/StackHeader';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { spacing, type Theme } from '@/theme/theme';

const HEADER_HEIGHT = screenStyles.header.minHeight;
const GALLERY_WINDOW_FRACTION = 0.46;

export type DetailLayoutHandle = { scrollBy: (distance: number) => void };

type DetailLayoutProps = {
  ref: Ref<DetailLayoutHandle>;
  title: string;
  actions: ReactNode;
  /** `gallery` and `overview` remount when they change pane, so they must hold no state. */
  gallery: ReactNode;
  overview: ReactNode;
  children: ReactNode;
};

/**
 * One column under a floating header. A wide window has the overview beside the gallery in
 * portrait, and both in a pane of their own in landscape.
 */
export const DetailLayout = ({
  ref,
  title,
  actions,
  gallery,
  overview,
  children,
}: DetailLayoutProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isWide = useIsWideWindow();
  const { width, height } = useWindowDimensions();
  const hasSidePane = isWide && width > height;
  const galleryHeight = Math.min(
    width,
    Math.round(height * GALLERY_WINDOW_FRACTION),
  );
  const opaqueHeaderOffset = galleryHeight - insets.top - HEADER_HEIGHT;
  const [isPastGallery, setIsPastGallery] = useState(false);
  const isHeaderOpaque = isPastGallery && !isWide;
  const headerFadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isHeaderOpaque ? 1 : 0, { duration: 150 }),
  }));
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  useImperativeHandle(ref, () => ({
    scrollBy: distance =>
      scrollRef.current?.scrollTo({ y: scrollOffsetRef.current + distance }),
  }));
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottomInset = { paddingBottom: insets.bottom + spacing.xl };

  return (
    <View style={styles.screen}>
      <View
        style={[
          styles.header,
          !isWide && styles.floatingHeader,
          sideInsets,
          { paddingTop: insets.top },
          !isHeaderOpaque && styles.transparentHeader,
        ]}
      >
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.headerBackground,
            headerFadeStyle,
          ]}
        />
        <View style={[styles.capped, styles.transparentHeader]}>
          <StackHeader
            title={isHeaderOpaque ? title : undefined}
            actions={actions}
          />
        </View>
      </View>
      <View style={[styles.panes, styles.capped, sideInsets]}>
        {hasSidePane && (
          <ScrollView
            style={styles.overviewPane}
            contentContainerStyle={[styles.overviewContent, bottomInset]}
          >
            <View style={styles.galleryCard}>{gallery}</View>
            {overview}
          </ScrollView>
        )}
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            scrollOffsetRef.current = contentOffset.y;
            setIsPastGallery(contentOffset.y > opaqueHeaderOffset);
          }}
          style={screenStyles.fill}
          contentContainerStyle={bottomInset}
        >
          {!isWide && <View style={{ height: galleryHeight }}>{gallery}</View>}
          <View style={[styles.content, !isWide && styles.belowGallery]}>
            {!isWide && overview}
            {isWide && !hasSidePane && (
              <View style={styles.topRow}>
                <View style={[styles.galleryCard, styles.topGallery]}>
                  {gallery}
                </View>
                <View style={styles.topOverview}>{overview}</View>
              </View>
            )}
            {children}
          </View>
        </ScrollView>
      </View>
    </View>
  );
};

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    capped: { width: '100%', maxWidth: 1080, alignSelf: 'center' },
    header: { zIndex: 1 },
    floatingHeader: { position: 'absolute', top: 0, left: 0, right: 0 },
    transparentHeader: { pointerEvents: 'box-none' },
    headerBackground: {
      pointerEvents: 'none',
      borderBottomWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.background,
    },
    panes: { flex: 1, flexDirection: 'row' },
    overviewPane: { flexGrow: 0, width: '46%' },
    overviewContent: {
      gap: spacing.md,
      paddingLeft: spacing.gutter,
      paddingRight: spacing.sm,
    },
    galleryCard: {
      aspectRatio: 1,
      overflow: 'hidden',
      borderRadius: radius.sheet,
    },
    topRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xl,
      marginBottom: spacing.md,
    },
    topGallery: { width: '52%' },
    topOverview: { flex: 1, gap: spacing.lg },
    content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
    belowGallery: { paddingTop: spacing.md },
  });
