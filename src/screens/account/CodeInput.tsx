import { useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { TextEntry } from '@/components/base/TextEntry';
import { Typography } from '@/components/base/Typography';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useFieldStyles } from '@/components/form/useFieldStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme/theme';
import { CODE_LENGTH, parseCodeInput } from '@/utils/account/signIn';

const LABEL = 'Sign-in code';

type CodeInputProps = {
  code: string;
  error?: string;
  onChange: (code: string) => void;
};

/** One text input over a box per digit, so that autofill and paste work as in any field. */
export const CodeInput = ({
  code,
  error,
  onChange,
}: CodeInputProps): ReactNode => {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  const renderBox = (_: unknown, index: number) => {
    const isActive = isFocused && index === code.length;
    return (
      <View
        key={index}
        style={[
          fieldStyles.box,
          styles.box,
          isActive && fieldStyles.focused,
          error !== undefined && fieldStyles.invalid,
          error !== undefined && isActive && fieldStyles.focusedInvalid,
        ]}
      >
        <Typography variant="heading">{code.charAt(index)}</Typography>
      </View>
    );
  };

  return (
    <FieldFrame label={LABEL} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, renderBox)}
        </View>
        <TextEntry
          autoFocus
          aria-label={LABEL}
          accessibilityHint={error}
          value={code}
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={text => onChange(parseCodeInput(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, justifyContent: 'center', minHeight: 56 },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
