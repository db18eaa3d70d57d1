import { StyleSheet } from 'react-native';

import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';

const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.touchTarget,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    content: {
      flex: 1,
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
    },
    clearableContent: { paddingRight: 0 },
    leading: { marginRight: spacing.xs },
    focused: {
      borderColor: colors.accent,
      boxShadow: `0 0 0 1px ${colors.accent}`,
    },
    invalid: { borderColor: colors.negative },
    focusedInvalid: { boxShadow: `0 0 0 1px ${colors.negative}` },
    value: { flex: 1, marginVertical: spacing.sm },
    multiline: {
      minHeight: 112,
      paddingTop: spacing.md,
      paddingBottom: spacing.md,
      textAlignVertical: 'top',
    },
  });

export const useFieldStyles = (): ReturnType<typeof createStyles> =>
  useThemedStyles(createStyles);
