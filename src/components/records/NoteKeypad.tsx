import { useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/base/IconButton';
import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import { CHROMATIC_SCALES, formatNote } from '@/utils/tunings';

import { NoteGrid } from './NoteGrid';

const SPELLING_OPTIONS = [
  { value: 'sharps', label: 'Sharps ♯', 'aria-label': 'Sharps' },
  { value: 'flats', label: 'Flats ♭', 'aria-label': 'Flats' },
] as const;

type NoteKeypadProps = {
  onNote: (note: string) => void;
  onRemove: () => void;
  canRemove: boolean;
};

export const NoteKeypad = ({
  onNote,
  onRemove,
  canRemove,
}: NoteKeypadProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const [spelling, setSpelling] =
    useState<keyof typeof CHROMATIC_SCALES>('sharps');

  return (
    <View style={styles.keypad}>
      <NoteGrid maxColumnCount={6}>
        {CHROMATIC_SCALES[spelling].map(note => (
          <Touchable
            key={note}
            aria-label={formatNote(note)}
            onPress={() => onNote(note)}
            style={styles.key}
          >
            <Typography
              variant="bodyStrong"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatNote(note)}
            </Typography>
          </Touchable>
        ))}
      </NoteGrid>
      <View style={styles.controls}>
        <View style={styles.spelling}>
          <SegmentedControl
            label="Accidentals"
            options={SPELLING_OPTIONS}
            value={spelling}
            onChange={setSpelling}
          />
        </View>
        <IconButton
          icon="backspace-outline"
          label="Remove last note"
          disabled={!canRemove}
          onPress={onRemove}
        />
      </View>
    </View>
  );
};

const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    keypad: { gap: spacing.sm },
    key: {
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.small,
      backgroundColor: colors.surfaceVariant,
    },
    controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    spelling: { flex: 1 },
  });
