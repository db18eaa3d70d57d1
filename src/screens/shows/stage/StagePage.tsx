import type { ReactNode } from 'react';

import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { InstrumentThumbnail } from '@/components/records/InstrumentThumbnail';
import { TuningNotes } from '@/components/records/TuningNotes';
import { screenStyles } from '@/components/screen/screenStyles';
import { useStageScale } from '@/hooks/shows/useStageScale';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { spacing } from '@/theme/theme';
import type { Song } from '@/types/shows';
import { formatCapo } from '@/utils/shows/setlist';
import { joinWithDots } from '@/utils/text';

import { AmpPanel, EffectsPanel } from './SoundPanels';
import { StageText } from './StageText';

const THUMBNAIL_WIDTH = 68;
const MAX_FULL_SIZE_TITLE_LENGTH = 24;

type StagePageProps = { song: Song };

export const StagePage = ({ song }: StagePageProps): ReactNode => {
  const { songTitle, instrument, tuning, capo, ampSettings, effects } = song;
  const { width, height } = useWindowDimensions();
  const hasTwoColumns = useIsWideWindow() && width > height;
  const scale = useStageScale();
  const gap = spacing.lg * scale;
  const columnStyle = [hasTwoColumns && screenStyles.fill, { gap }];
  const strings = instrument?.type.strings;
  const hasStringSettings = Boolean(strings ?? tuning) || capo > 0;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        hasTwoColumns && styles.columns,
        { rowGap: gap, columnGap: 2 * gap, padding: gap, paddingTop: gap / 2 },
      ]}
    >
      <View style={columnStyle}>
        <StageText
          role="heading"
          variant="title"
          size={
            songTitle.length > MAX_FULL_SIZE_TITLE_LENGTH ? 'value' : 'title'
          }
        >
          {songTitle}
        </StageText>
        <View style={[styles.instrument, { gap }]}>
          {instrument && (
            <InstrumentThumbnail
              instrument={instrument}
              width={THUMBNAIL_WIDTH * scale}
            />
          )}
          <View style={screenStyles.fill}>
            <StageText
              variant="bodyStrong"
              size="lead"
              color={instrument ? 'text' : 'warning'}
            >
              {song.instrumentLabel}
            </StageText>
            {hasStringSettings && (
              <StageText variant="label" size="lead" color="accent">
                {joinWithDots([tuning?.name, formatCapo(capo)])}
              </StageText>
            )}
          </View>
        </View>
        {tuning && (
          <TuningNotes
            notes={tuning.notes}
            family={tuning.family ?? strings?.family ?? null}
            size={scale > 1 ? 'extraLarge' : 'large'}
          />
        )}
      </View>
      {ampSettings.length + effects.length > 0 && (
        <View style={columnStyle}>
          {ampSettings.length > 0 && <AmpPanel ampSettings={ampSettings} />}
          {effects.length > 0 && <EffectsPanel effects={effects} />}
        </View>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  instrument: { flexDirection: 'row', alignItems: 'center' },
});
