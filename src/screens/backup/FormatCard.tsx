import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/base/Icon';
import { Typography } from '@/components/base/Typography';
import { Card } from '@/components/layout/Card';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';

type FormatCardProps = {
  icon: IconName;
  title: string;
  caption: string;
  description?: string;
  onPress?: () => void;
  children?: ReactNode;
};

/** Presents a file, or a kind of file. */
export const FormatCard = ({
  icon,
  title,
  caption,
  description,
  onPress,
  children,
}: FormatCardProps): ReactNode => {
  const styles = useThemedStyles(createStyles);

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.iconTile}>
          <Icon name={icon} size={26} color="accent" />
        </View>
        <View style={styles.titles}>
          <Typography role="heading" variant="heading">
            {title}
          </Typography>
          <Typography variant="caption" color="textMuted">
            {caption}
          </Typography>
        </View>
      </View>
      {description ? (
        <Typography variant="small" color="textMuted">
          {description}
        </Typography>
      ) : null}
      {children}
    </Card>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    iconTile: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 52,
      height: 52,
      borderRadius: radius.control,
      backgroundColor: colors.accentContainer,
    },
    titles: { flex: 1 },
  });
