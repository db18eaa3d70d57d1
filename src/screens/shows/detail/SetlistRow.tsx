import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';
import { Card } from '@/components/layout/Card';
import { DragHandle, type DragProps } from '@/components/reorder/DragHandle';
import { screenStyles } from '@/components/screen/screenStyles';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import type { SetlistEntry } from '@/types/shows';
import { describeChange, describeSongGear } from '@/utils/shows/setlist';

type SetlistRowProps = {
  entry: SetlistEntry;
  index: number;
  isDragging: boolean;
  dragProps: DragProps;
};

export const SetlistRow = ({
  entry,
  index,
  isDragging,
  dragProps,
}: SetlistRowProps): ReactNode => {
  const { song } = entry;
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const changeText = describeChange(entry);
  const gearText = describeSongGear(song);

  const openEditor = () =>
    navigation.navigate('SongEditor', { mode: 'edit', presetId: song.id });

  return (
    <View style={styles.cell}>
      {changeText !== null && (
        <View style={[styles.marker, isDragging && styles.hiddenMarker]}>
          <Icon
            name={entry.isSwitch ? 'swap-horizontal' : 'tune-variant'}
            size={16}
            color="accent"
          />
          <Typography variant="label" color="accent" style={screenStyles.fill}>
            {changeText}
          </Typography>
        </View>
      )}
      <Card
        padded={false}
        style={[styles.card, isDragging && styles.draggedCard]}
      >
        <Touchable
          aria-label={`${index + 1}. ${song.songTitle}, ${gearText}`}
          onPress={openEditor}
          style={styles.song}
        >
          <Typography
            color="textMuted"
            align="center"
            tabular
            style={styles.number}
          >
            {index + 1}
          </Typography>
          <View style={screenStyles.fill}>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {song.songTitle}
            </Typography>
            <Typography
              variant="caption"
              color={song.instrument ? 'textMuted' : 'warning'}
            >
              {gearText}
            </Typography>
          </View>
        </Touchable>
        <DragHandle itemName={song.songTitle} {...dragProps} />
      </Card>
    </View>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    cell: { gap: spacing.sm, paddingBottom: spacing.sm },
    marker: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
    },
    // The cell must keep its height, which the list measured before the drag.
    hiddenMarker: { opacity: 0 },
    card: { flexDirection: 'row' },
    draggedCard: { borderColor: colors.accent },
    song: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: 58,
      paddingVertical: spacing.sm,
      paddingLeft: spacing.sm,
    },
    number: { minWidth: 23 },
  });
