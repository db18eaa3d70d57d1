import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/base/Icon';
import { Typography } from '@/components/base/Typography';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { ColorName } from '@/theme/colors';
import type { Theme } from '@/theme/theme';

type IconHeadingProps = {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
};

export const IconHeading = ({
  icon,
  iconColor = 'accent',
  title,
  message,
}: IconHeadingProps): ReactNode => {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.heading}>
      <View
        style={[styles.circle, iconColor === 'accent' && styles.accentCircle]}
      >
        <Icon name={icon} size={32} color={iconColor} />
      </View>
      <Typography role="heading" variant="heading" align="center">
        {title}
      </Typography>
      <Typography variant="small" color="textMuted" align="center">
        {message}
      </Typography>
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    heading: { gap: spacing.xs, padding: spacing.sm },
    circle: {
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      width: 64,
      height: 64,
      marginBottom: spacing.sm,
      borderRadius: radius.full,
      backgroundColor: colors.surfaceVariant,
    },
    accentCircle: { backgroundColor: colors.accentContainer },
  });
