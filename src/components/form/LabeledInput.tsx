import { useContext, useRef, useState, type ReactNode } from 'react';

import { View, type TextInput, type TextInputProps } from 'react-native';

import { TextEntry } from '@/components/base/TextEntry';
import { Typography } from '@/components/base/Typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { FieldFrame } from './FieldFrame';
import { FieldRegistryContext } from './fieldRegistry';
import { useAutoFocus } from './useAutoFocus';
import { useFieldStyles } from './useFieldStyles';

export type LabeledInputProps = TextInputProps & {
  label: string;
  /** Keeps `label` for screen readers only. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  prefix?: string;
  suffix?: string;
  /** Displayed under the box. */
  accessory?: ReactNode;
};

export const LabeledInput = ({
  label,
  labelHidden = false,
  hint,
  error,
  prefix,
  suffix,
  accessory,
  autoFocus = false,
  multiline,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: LabeledInputProps): ReactNode => {
  const styles = useFieldStyles();
  const registry = useContext(FieldRegistryContext);
  const inputRef = useRef<TextInput>(null);
  const nativeAutoFocus = useAutoFocus(inputRef, autoFocus);
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = Boolean(error);
  // A FormScreen announces only its first error.
  useAnnouncement(registry ? undefined : error);

  const returnKeyProps: TextInputProps =
    registry && !multiline
      ? {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => void registry.focusNextInput(inputRef),
        }
      : {};

  return (
    <FieldFrame
      label={labelHidden ? undefined : label}
      hint={hint}
      error={error}
      inputRef={inputRef}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
          isFocused && isInvalid && styles.focusedInvalid,
        ]}
      >
        <View style={styles.content}>
          {prefix ? <Typography color="textMuted">{prefix}</Typography> : null}
          <TextEntry
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error ?? hint}
            autoFocus={nativeAutoFocus}
            multiline={multiline}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[multiline && styles.multiline, style]}
            {...returnKeyProps}
            {...inputProps}
          />
          {suffix ? <Typography color="textMuted">{suffix}</Typography> : null}
        </View>
      </View>
      {accessory}
    </FieldFrame>
  );
};
