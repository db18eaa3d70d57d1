import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { Card } from '@/components/layout/Card';
import { screenStyles } from '@/components/screen/screenStyles';
import { useStageScale } from '@/hooks/shows/useStageScale';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { spacing, type Theme } from '@/theme/theme';
import type { SetlistEntry } from '@/types/shows';
import { describeStageChange } from '@/utils/shows/setlist';

import { StageText } from './StageText';

const CIRCLE_SIZE = 62;

const LAST_SONG_TEXTS = {
  label: 'Last song',
  title: 'End of the set',
  detail: 'Close stage mode',
};

type NextSongButtonProps = {
  /** Undefined on the last song. */
  entry: SetlistEntry | undefined;
  onPress: () => void;
};

/** The whole card is the touch target. */
export const NextSongButton = ({
  entry,
  onPress,
}: NextSongButtonProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const scale = useStageScale();
  const inset = spacing.lg * scale;
  const circleSize = CIRCLE_SIZE * scale;
  const hasChange = entry?.isSwitch || entry?.isRetune || entry?.isCapoChange;
  const { label, title, detail } = entry
    ? {
        label: 'Next',
        title: entry.song.songTitle,
        detail: describeStageChange(entry),
      }
    : LAST_SONG_TEXTS;

  return (
    <Card
      aria-label={`${label}, ${title}, ${detail}`}
      onPress={onPress}
      style={[styles.card, { padding: inset, margin: inset, marginTop: 0 }]}
    >
      <View style={screenStyles.fill}>
        <StageText size="label" color="textMuted">
          {label}
        </StageText>
        <StageText variant="bodyStrong" size="lead" numberOfLines={1}>
          {title}
        </StageText>
        <StageText
          variant={hasChange ? 'bodyStrong' : 'body'}
          size="label"
          color={hasChange ? 'accent' : 'textMuted'}
          numberOfLines={4}
        >
          {detail}
        </StageText>
      </View>
      <View style={[styles.circle, { width: circleSize, height: circleSize }]}>
        <Icon
          name={entry ? 'chevron-right' : 'check'}
          size={circleSize * 0.6}
          color="onAccent"
        />
      </View>
    </Card>
  );
};

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.accent,
    },
  });
