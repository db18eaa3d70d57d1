import type { ReactNode } from 'react';

import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';
import { Badge } from '@/components/display/Badge';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { ReorderableList } from '@/components/reorder/ReorderableList';
import type { PhotoProgress } from '@/hooks/editor/usePhotoDrafts';
import { useTheme } from '@/hooks/useTheme';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { useServices } from '@/store/ServicesContext';
import type { Theme } from '@/theme/theme';
import type { PhotoDraft } from '@/types/photos';

import { PhotoImage } from './PhotoImage';

const DraftImage = ({ draft }: { draft: PhotoDraft }): ReactNode => {
  const { fileStorage } = useServices();

  return draft.temporaryPath === null ? (
    <PhotoImage mediaKey={draft.mediaKey} size="thumbnail" />
  ) : (
    <Image
      source={{ uri: fileStorage.getFileUri(draft.temporaryPath) }}
      resizeMethod="resize"
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  );
};

type PhotoStripProps = {
  drafts: PhotoDraft[];
  limit: number;
  isBusy: boolean;
  progress: PhotoProgress | null;
  onAdd: () => void;
  onPressPhoto: (draft: PhotoDraft, index: number) => void;
  onReorder: (drafts: PhotoDraft[]) => void;
};

/** The photos scroll sideways, and the tile that adds one stays in view. */
export const PhotoStrip = ({
  drafts,
  limit,
  isBusy,
  progress,
  onAdd,
  onPressPhoto,
  onReorder,
}: PhotoStripProps): ReactNode => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const isEmpty = drafts.length === 0;

  return (
    <View style={styles.strip}>
      {!isEmpty && (
        <ReorderableList
          horizontal
          items={drafts}
          getKey={draft => draft.id}
          onReorder={onReorder}
          style={styles.list}
          contentContainerStyle={styles.listContent}
          renderItem={({ item, index, dragProps }) => (
            <Touchable
              {...dragProps}
              aria-label={`Photo ${index + 1} of ${drafts.length}`}
              onPress={() => onPressPhoto(item, index)}
              style={[styles.tile, styles.photo]}
            >
              <DraftImage draft={item} />
              {index === 0 && drafts.length > 1 && (
                <Badge label="Cover" tone="accent" style={styles.coverBadge} />
              )}
            </Touchable>
          )}
        />
      )}
      {drafts.length < limit && (
        <Touchable
          aria-label="Add photo"
          aria-busy={isBusy}
          disabled={isBusy}
          onPress={onAdd}
          style={[styles.tile, styles.addTile, isEmpty && styles.emptyAddTile]}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon name="camera-plus-outline" size={26} color="accent" />
          )}
          <Typography
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.4}
          >
            {isEmpty ? 'Add photo' : `${drafts.length} of ${limit}`}
          </Typography>
          {progress && (
            <View style={styles.progress}>
              <ProgressBar
                label="Preparing photos"
                fraction={progress.finishedCount / progress.totalCount}
              />
            </View>
          )}
        </Touchable>
      )}
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    strip: { flexDirection: 'row' },
    list: {
      flexShrink: 1,
      marginLeft: -spacing.gutter,
      marginRight: spacing.sm,
    },
    listContent: { paddingLeft: spacing.gutter - spacing.sm },
    tile: {
      width: 80,
      height: 100,
      // Leaves room for the enlarged tile during a drag.
      marginVertical: 2,
      borderRadius: radius.control,
    },
    photo: {
      marginLeft: spacing.sm,
      overflow: 'hidden',
      backgroundColor: colors.surfaceVariant,
    },
    coverBadge: { position: 'absolute', bottom: spacing.xs, left: spacing.xs },
    addTile: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outline,
    },
    progress: {
      position: 'absolute',
      right: spacing.sm,
      bottom: spacing.sm,
      left: spacing.sm,
    },
    emptyAddTile: { flexGrow: 1 },
  });
