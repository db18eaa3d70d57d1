import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from '@/components/base/Button';
import { Icon, type IconName } from '@/components/base/Icon';
import { Typography } from '@/components/base/Typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { radius, spacing } from '@/theme/theme';

type BannerVariant = 'info' | 'warning' | 'error';

const APPEARANCES: Record<
  BannerVariant,
  { icon: IconName; iconColor: ColorName; background: ColorName }
> = {
  info: {
    icon: 'information-outline',
    iconColor: 'textMuted',
    background: 'surfaceVariant',
  },
  warning: {
    icon: 'alert-outline',
    iconColor: 'warning',
    background: 'warningContainer',
  },
  error: {
    icon: 'alert-circle-outline',
    iconColor: 'negative',
    background: 'negativeContainer',
  },
};

type BannerProps = {
  message: string;
  title?: string;
  variant?: BannerVariant;
  icon?: IconName;
  /** Follows the text of a banner that has a title, and otherwise sits beside it. */
  action?: ButtonAction;
};

export const Banner = ({
  message,
  title,
  variant = 'info',
  icon = APPEARANCES[variant].icon,
  action,
}: BannerProps): ReactNode => {
  const { colors } = useTheme();
  const { iconColor, background } = APPEARANCES[variant];
  const isError = variant === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={20} color={iconColor} />
      <View style={styles.content}>
        <View style={[styles.texts, title !== undefined && styles.fullWidth]}>
          {title ? <Typography variant="bodyStrong">{title}</Typography> : null}
          <Typography variant="small">{message}</Typography>
        </View>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: 14,
    borderRadius: radius.control,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  fullWidth: { flexBasis: '100%' },
  action: { flexShrink: 1, marginVertical: -spacing.md },
});
