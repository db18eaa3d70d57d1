import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import type { IconName } from '@/components/base/Icon';
import { ListRow } from '@/components/layout/ListRow';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';

const THUMB_TRAVEL = 20;

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, so the indicator is drawn and not a nested control. */
export const SwitchRow = ({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
    />
  );
};

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    track: {
      width: 50,
      padding: 3,
      borderRadius: radius.full,
      backgroundColor: colors.outline,
    },
    checkedTrack: { backgroundColor: colors.accent },
    thumb: {
      width: 24,
      height: 24,
      borderRadius: radius.full,
      backgroundColor: colors.surface,
    },
  });
