import type { ReactNode } from 'react';

import { Keyboard, View } from 'react-native';

import { Icon, type IconName } from '@/components/base/Icon';
import { IconButton } from '@/components/base/IconButton';
import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';

import { FieldFrame } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';

type SelectBoxProps = {
  label: string;
  /** `placeholder` is displayed when this is null, undefined or empty. */
  valueLabel: string | null | undefined;
  onPress: () => void;
  /** Replaces `icon` with a clear button while there is a value. */
  onClear?: () => void;
  placeholder?: string;
  hint?: string;
  error?: string;
  icon?: IconName;
  leading?: ReactNode;
};

/** A field that opens a sheet, a screen or a native picker. */
export const SelectBox = ({
  label,
  valueLabel,
  onPress,
  onClear,
  placeholder = 'Choose',
  hint,
  error,
  icon = 'chevron-down',
  leading,
}: SelectBoxProps): ReactNode => {
  const styles = useFieldStyles();
  const hasValue = Boolean(valueLabel);
  const text = hasValue ? valueLabel : placeholder;
  const isClearable = hasValue && onClear !== undefined;

  const openPicker = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={[styles.box, Boolean(error) && styles.invalid]}>
        <Touchable
          aria-label={`${label}, ${text}`}
          accessibilityHint={error ?? hint}
          onPress={openPicker}
          style={[styles.content, isClearable && styles.clearableContent]}
        >
          {leading ? <View style={styles.leading}>{leading}</View> : null}
          <Typography
            color={hasValue ? 'text' : 'textMuted'}
            numberOfLines={2}
            style={styles.value}
          >
            {text}
          </Typography>
          {!isClearable && <Icon name={icon} size={20} color="textMuted" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close"
            label={`Clear ${label.toLowerCase()}`}
            variant="plain"
            color="textMuted"
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
};
