import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme/theme';

export const screenStyles = StyleSheet.create({
  fill: { flex: 1 },
  capped: {
    width: '100%',
    maxWidth: sizes.maxContentWidth + 2 * spacing.gutter,
    alignSelf: 'center',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 68,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  scrollContainer: { flexGrow: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
