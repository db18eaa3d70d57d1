import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  const isTabs = kind === 'tabs';

  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.track}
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
            style={[
              styles.segment,
              isLargeText && styles.largeSegment,
              isSelected && styles.selected,
            ]}
          >
            <Typography
              variant="chip"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.6}
            >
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
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: TRACK_PADDING,
      borderRadius: radius.control,
      backgroundColor: colors.surfaceVariant,
    },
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
    largeSegment: { paddingHorizontal: spacing.sm },
    selected: {
      backgroundColor: colors.selectedSegment,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
  });
