import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { radius, type Theme } from '@/theme/theme';
import type { TuningFamily } from '@/types/tunings';
import { findAlteredStrings, formatNote, formatNotes } from '@/utils/tunings';

import { NoteGrid } from './NoteGrid';

const SIZES = {
  regular: {
    maxColumnCount: 8,
    tileStyle: { minHeight: 40, borderRadius: radius.small },
    noteStyle: { fontSize: 16, lineHeight: 22 },
  },
  large: {
    maxColumnCount: 7,
    tileStyle: { minHeight: 56, borderRadius: radius.control },
    noteStyle: { fontSize: 22, lineHeight: 28 },
  },
  extraLarge: {
    maxColumnCount: 7,
    tileStyle: { minHeight: 92, borderRadius: radius.card },
    noteStyle: { fontSize: 38, lineHeight: 48 },
  },
};

type TuningNotesProps = {
  notes: string[];
  /** Notes that differ from this family's standard tuning are highlighted. */
  family: TuningFamily | null;
  size?: keyof typeof SIZES;
};

export const TuningNotes = ({
  notes,
  family,
  size = 'regular',
}: TuningNotesProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const alteredIndexes = findAlteredStrings(notes, family);
  const { maxColumnCount, tileStyle, noteStyle } = SIZES[size];

  return (
    <View accessible role="img" aria-label={`Tuned to ${formatNotes(notes)}`}>
      <NoteGrid maxColumnCount={maxColumnCount}>
        {notes.map((note, index) => {
          const isAltered = alteredIndexes.includes(index);
          return (
            <View
              key={index}
              style={[styles.tile, tileStyle, isAltered && styles.altered]}
            >
              <Typography
                variant="bodyStrong"
                color={isAltered ? 'accent' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={noteStyle}
              >
                {formatNote(note)}
              </Typography>
            </View>
          );
        })}
      </NoteGrid>
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.surfaceVariant,
    },
    altered: { backgroundColor: colors.accentContainer },
  });
