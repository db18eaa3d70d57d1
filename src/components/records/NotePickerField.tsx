import { useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import type { FieldValues } from 'react-hook-form';

import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';
import { FieldFrame } from '@/components/form/FieldFrame';
import type { BoundFieldProps } from '@/components/form/fieldTypes';
import { useBoundField } from '@/components/form/useBoundField';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import { formatNote } from '@/utils/tunings';

import { NoteGrid } from './NoteGrid';
import { NoteKeypad } from './NoteKeypad';

type NotePickerFieldProps<Input extends FieldValues, Output> = BoundFieldProps<
  Input,
  Output,
  string[]
> & { stringCount: number };

/** A slot per string above a keypad. A key fills the selected slot and selects the next. */
export const NotePickerField = <Input extends FieldValues, Output>({
  control,
  name,
  label,
  stringCount,
}: NotePickerFieldProps<Input, Output>): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const {
    value: notes,
    error,
    onChange,
  } = useBoundField<Input, Output, string[]>({ control, name });
  const [requestedIndex, setRequestedIndex] = useState(0);
  // Notes beyond a lowered string count stay visible, so that the user can remove them.
  const slotCount = Math.max(stringCount, notes.length);
  const selectedIndex = Math.min(requestedIndex, notes.length, slotCount - 1);

  const enterNote = (note: string) => {
    const nextNotes = [...notes];
    nextNotes[selectedIndex] = note;
    onChange(nextNotes);
    setRequestedIndex(selectedIndex + 1);
  };

  const removeLastNote = () => {
    const nextNotes = notes.slice(0, -1);
    onChange(nextNotes);
    setRequestedIndex(nextNotes.length);
  };

  const renderSlot = (index: number) => {
    const note = notes[index];
    const isSelected = index === selectedIndex;
    const isInvalid = error !== undefined && (!note || index >= stringCount);
    return (
      <Touchable
        key={index}
        role="radio"
        aria-label={`String ${index + 1} of ${slotCount}, ${note ? formatNote(note) : 'empty'}`}
        aria-checked={isSelected}
        onPress={() => setRequestedIndex(index)}
        style={[
          styles.slot,
          isSelected && styles.selected,
          isInvalid && styles.invalid,
        ]}
      >
        <Typography
          variant="subheading"
          color={note ? 'text' : 'textMuted'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {note ? formatNote(note) : '–'}
        </Typography>
      </Touchable>
    );
  };

  return (
    <>
      <FieldFrame
        label={label}
        hint="One per string, starting from the bass side"
        error={error}
      >
        <View role="radiogroup" aria-label={label}>
          <NoteGrid maxColumnCount={6}>
            {Array.from({ length: slotCount }, (_, index) => renderSlot(index))}
          </NoteGrid>
        </View>
      </FieldFrame>
      <NoteKeypad
        onNote={enterNote}
        onRemove={removeLastNote}
        canRemove={notes.length > 0}
      />
    </>
  );
};

const createStyles = ({ colors, radius, sizes }: Theme) =>
  StyleSheet.create({
    slot: {
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    selected: {
      borderWidth: 2,
      borderColor: colors.accent,
      backgroundColor: colors.accentContainer,
    },
    invalid: {
      borderColor: colors.negative,
      backgroundColor: colors.negativeContainer,
    },
  });
