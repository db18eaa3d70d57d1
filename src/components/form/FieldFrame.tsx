import {
  useContext,
  useEffect,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';

import { StyleSheet, View, type TextInput } from 'react-native';

import { Typography } from '@/components/base/Typography';

import { FieldRegistryContext } from './fieldRegistry';

type FieldFrameProps = {
  label?: string;
  hint?: string;
  error?: string;
  inputRef?: RefObject<TextInput | null>;
  children: ReactNode;
};

/** Lays out a field's label and message, and lets the enclosing FormScreen scroll to its error. */
export const FieldFrame = ({
  label,
  hint,
  error,
  inputRef,
  children,
}: FieldFrameProps): ReactNode => {
  const registry = useContext(FieldRegistryContext);
  const frameRef = useRef<View>(null);
  const message = error ?? hint;

  useEffect(
    () => registry?.registerField({ frameRef, inputRef, error }),
    [error, inputRef, registry],
  );

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      {label ? (
        <Typography variant="label" color="textMuted">
          {label}
        </Typography>
      ) : null}
      {children}
      {message ? (
        <Typography
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'negative' : 'textMuted'}
        >
          {message}
        </Typography>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({ frame: { gap: 6 } });
