import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from '@/components/base/Button';
import { Icon, type IconName } from '@/components/base/Icon';
import { Typography } from '@/components/base/Typography';
import { Illustration } from '@/components/display/Illustration';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import type { Artwork } from '@/types/illustrations';

type EmptyStateProps = {
  title: string;
  message?: string;
  artwork?: Artwork;
  icon?: IconName;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
};

export const EmptyState = ({
  title,
  message,
  artwork,
  icon,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode => {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.container}>
      {artwork && (
        <View style={styles.picture}>
          <View
            style={[StyleSheet.absoluteFill, styles.card, styles.leftCard]}
          />
          <View
            style={[StyleSheet.absoluteFill, styles.card, styles.rightCard]}
          />
          <View style={[StyleSheet.absoluteFill, styles.card]}>
            <Illustration artwork={artwork} />
          </View>
        </View>
      )}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={32} color="accent" />
        </View>
      )}
      <View style={styles.group}>
        <Typography role="heading" variant="heading" align="center">
          {title}
        </Typography>
        {message ? (
          <Typography color="textMuted" align="center">
            {message}
          </Typography>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.group}>
          {action && <Button {...action} />}
          {secondaryAction && (
            <Button variant="secondary" {...secondaryAction} />
          )}
        </View>
      )}
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 20,
      width: '100%',
      maxWidth: 358,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.xl,
    },
    picture: { width: 136, height: 170, marginBottom: spacing.xs },
    card: {
      overflow: 'hidden',
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    leftCard: {
      transform: [{ translateX: -34 }, { rotate: '-9deg' }, { scale: 0.86 }],
    },
    rightCard: {
      transform: [{ translateX: 34 }, { rotate: '9deg' }, { scale: 0.86 }],
    },
    iconCircle: {
      width: 72,
      height: 72,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.accentContainer,
    },
    group: { alignSelf: 'stretch', gap: spacing.sm },
  });
