import { useState, type ReactNode } from 'react';

import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { IconButton } from '@/components/base/IconButton';
import { TextEntry } from '@/components/base/TextEntry';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';

type SearchFieldProps = {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  maxLength?: number;
  style?: StyleProp<ViewStyle>;
};

export const SearchField = ({
  value,
  onChangeText,
  placeholder,
  maxLength = 200,
  style,
}: SearchFieldProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Icon name="magnify" size={20} color="textMuted" />
      <TextEntry
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        maxLength={maxLength}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: 46,
      paddingLeft: spacing.md,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.surfaceVariant,
      backgroundColor: colors.surfaceVariant,
    },
    focused: { borderColor: colors.accent },
  });
