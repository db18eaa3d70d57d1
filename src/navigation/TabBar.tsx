import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { Icon, type IconName } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';
import { AppMark } from '@/components/display/AppMark';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';

const TAB_ICONS: Record<string, IconName> = {
  Collection: 'guitar-electric',
  Value: 'chart-line',
  Wishlist: 'bookmark-outline',
  Shows: 'microphone-variant',
  Settings: 'cog-outline',
};

export const TabBar = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const isRail = useIsWideWindow();

  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    const color = isSelected ? 'accent' : 'textMuted';
    const icon = TAB_ICONS[route.name];

    const selectTab = () => {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) {
        navigation.navigate(route.name, route.params);
      }
    };

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={route.name}
        aria-selected={isSelected}
        onPress={selectTab}
        style={[
          styles.tab,
          isRail
            ? [styles.railTab, isSelected && styles.selectedRailTab]
            : styles.barTab,
        ]}
      >
        {icon && <Icon name={icon} color={color} />}
        <Typography
          variant="tab"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
        >
          {route.name}
        </Typography>
      </Touchable>
    );
  });

  if (isRail) {
    return (
      <View
        style={[
          styles.rail,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
          },
        ]}
      >
        <View style={styles.mark}>
          <AppMark size={44} />
        </View>
        <View role="tablist" style={styles.railTabs}>
          {tabs}
        </View>
      </View>
    );
  }
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {tabs}
    </View>
  );
};

const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    tab: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    barTab: { flex: 1, height: sizes.tabBarHeight },
    rail: {
      borderRightWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    mark: { alignItems: 'center', paddingVertical: spacing.md },
    railTabs: { flex: 1, gap: spacing.xs, padding: spacing.sm },
    railTab: {
      flexShrink: 1,
      width: 76,
      height: 64,
      borderRadius: radius.card,
    },
    selectedRailTab: { backgroundColor: colors.accentContainer },
  });
