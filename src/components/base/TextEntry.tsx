import type { ReactNode, Ref } from 'react';

import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { textVariants } from '@/theme/typography';

type TextEntryProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed TextInput with no box. Its parent draws the border and the focus indicator. */
export const TextEntry = ({
  style,
  ...inputProps
}: TextEntryProps): ReactNode => {
  const { colors, mode } = useTheme();

  return (
    <TextInput
      keyboardAppearance={mode}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
});
