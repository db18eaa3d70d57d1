import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import type { TuningFamily } from '@/types/tunings';
import { findAlteredStrings, formatNote, formatNotes } from '@/utils/tunings';

import { NoteGrid } from './NoteGrid';

const MAX_COLUMN_COUNTS = { regular: 8, large: 7 };

type TuningNotesProps = {
  notes: string[];
  /** Notes that differ from this family's standard tuning are highlighted. */
  family: TuningFamily | null;
  size?: 'regular' | 'large';
};

export const TuningNotes = ({
  notes,
  family,
  size = 'regular',
}: TuningNotesProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const alteredIndexes = findAlteredStrings(notes, family);
  const isLarge = size === 'large';

  return (
    <View accessible role="img" aria-label={`Tuned to ${formatNotes(notes)}`}>
      <NoteGrid maxColumnCount={MAX_COLUMN_COUNTS[size]}>
        {notes.map((note, index) => {
          const isAltered = alteredIndexes.includes(index);
          return (
            <View
              key={index}
              style={[
                styles.tile,
                isLarge && styles.largeTile,
                isAltered && styles.altered,
              ]}
            >
              <Typography
                variant="bodyStrong"
                color={isAltered ? 'accent' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={isLarge && styles.largeNote}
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

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    tile: {
      minHeight: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.small,
      backgroundColor: colors.surfaceVariant,
    },
    largeTile: { minHeight: 56, borderRadius: radius.control },
    altered: { backgroundColor: colors.accentContainer },
    largeNote: { fontSize: 22, lineHeight: 28 },
  });
