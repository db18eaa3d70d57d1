import type { ReactNode } from 'react';

import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { ColorName } from '@/theme/colors';
import type { Theme } from '@/theme/theme';

import type { Option } from './option';

const TRACK_PADDING = 3;

type SegmentedControlProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly (Option<Value> & {
    trailingIcon?: IconName;
    trailingIconColor?: ColorName;
    'aria-label'?: string;
  })[];
  value: Value;
  /** Also called when the selected option is pressed again. */
  onChange: (value: Value) => void;
  kind?: 'radio' | 'tabs';
};

export const SegmentedControl = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
  kind = 'radio',
}: SegmentedControlProps<Value>): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const isTabs = kind === 'tabs';

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.track}
      contentContainerStyle={styles.content}
    >
      <View
        role={isTabs ? 'tablist' : 'radiogroup'}
        aria-label={label}
        style={styles.group}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          const color = isSelected ? 'text' : 'textMuted';
          return (
            <Touchable
              key={option.value}
              role={isTabs ? 'tab' : 'radio'}
              aria-label={option['aria-label'] ?? option.label}
              aria-selected={isTabs ? isSelected : undefined}
              aria-checked={isTabs ? undefined : isSelected}
              hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <Typography variant="chip" color={color} numberOfLines={1}>
                {option.label}
              </Typography>
              {option.trailingIcon && (
                <Icon
                  name={option.trailingIcon}
                  size={16}
                  color={option.trailingIconColor ?? color}
                />
              )}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    track: {
      flexGrow: 0,
      flexShrink: 0,
      borderRadius: radius.control,
      backgroundColor: colors.surfaceVariant,
    },
    content: { flexGrow: 1 },
    group: { flexGrow: 1, flexDirection: 'row', padding: TRACK_PADDING },
    segment: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minHeight: 38,
      minWidth: 44,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.control - TRACK_PADDING,
    },
    selected: {
      backgroundColor: colors.selectedSegment,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
  });
