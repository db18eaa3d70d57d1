import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ColorName } from '@/theme/colors';
import { sizes, spacing } from '@/theme/theme';
import { joinWithCommas } from '@/utils/text';

type ListRowProps = {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  leading?: ReactNode;
  /** May contain a control only if the row has no `onPress`. */
  trailing?: ReactNode;
  strong?: boolean;
  destructive?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  role?: 'button' | 'link' | 'checkbox' | 'radio' | 'switch';
  checked?: boolean;
  chevron?: boolean;
};

export const ListRow = ({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  strong = false,
  destructive = false,
  iconColor,
  onPress,
  disabled,
  role = 'button',
  checked,
  chevron,
}: ListRowProps): ReactNode => {
  const isStacked = useIsLargeText();
  const defaultIconColor = destructive ? 'negative' : 'textMuted';
  const hasChevron = chevron ?? (onPress !== undefined && role === 'button');

  const content = (
    <>
      {leading}
      {icon && (
        <Icon name={icon} size={22} color={iconColor ?? defaultIconColor} />
      )}
      <View style={[styles.texts, !isStacked && styles.inlineTexts]}>
        <View style={!isStacked && styles.inlineTitles}>
          <Typography
            variant={strong ? 'bodyStrong' : 'body'}
            color={destructive ? 'negative' : 'text'}
          >
            {title}
          </Typography>
          {subtitle ? (
            <Typography variant="caption" color="textMuted">
              {subtitle}
            </Typography>
          ) : null}
        </View>
        {value ? (
          <Typography
            color="textMuted"
            style={!isStacked && styles.inlineValue}
          >
            {value}
          </Typography>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="textMuted" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={role}
      aria-label={joinWithCommas([title, subtitle, value])}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
  inlineTexts: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inlineTitles: { flex: 1 },
  inlineValue: { maxWidth: '58%', textAlign: 'right' },
});
