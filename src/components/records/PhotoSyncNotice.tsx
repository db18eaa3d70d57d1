import type { ReactNode } from 'react';

import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';
import {
  useHasUploadFailed,
  useRetryFailedItems,
} from '@/hooks/account/useFailedItems';
import { useRunAction } from '@/hooks/useRunAction';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';

type PhotoSyncNoticeProps = { mediaKey: string; style?: StyleProp<ViewStyle> };

/** A button, so it must not be inside another. Renders nothing unless the upload failed. */
export const PhotoSyncNotice = ({
  mediaKey,
  style,
}: PhotoSyncNoticeProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const hasFailed = useHasUploadFailed(mediaKey);
  const retryFailedItems = useRetryFailedItems();
  const runAction = useRunAction();

  if (!hasFailed) {
    return null;
  }
  return (
    <Touchable
      aria-label="Photo not synced — retry"
      hitSlop={8}
      onPress={() => runAction(retryFailedItems)}
      style={[styles.notice, style]}
    >
      <Icon name="cloud-alert-outline" size={18} color="warning" />
      <Typography variant="label" color="warning" style={styles.label}>
        Photo not synced — retry
      </Typography>
    </Touchable>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'flex-start',
      gap: spacing.sm,
      minHeight: 32,
      maxWidth: '100%',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.card,
      backgroundColor: colors.warningContainer,
    },
    label: { flexShrink: 1 },
  });
