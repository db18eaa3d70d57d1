import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { Banner } from '@/components/feedback/Banner';
import { useReferenceNames } from '@/hooks/account/useReferenceNames';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import type { ReplacedEdit } from '@/types/sync';
import { listFieldDifferences } from '@/utils/account/fieldDifferences';

type EditComparisonProps = { edit: ReplacedEdit };

export const EditComparison = ({ edit }: EditComparisonProps): ReactNode => {
  const { envelope, currentEnvelope } = edit;
  const styles = useThemedStyles(createStyles);
  const formatters = useFormatters();
  const namesById = useReferenceNames(edit);

  if (!edit.isRestorable) {
    return (
      <Banner message="This edit is from a newer Tonecase. Update the app to restore it." />
    );
  }
  if (envelope.deleted !== currentEnvelope.deleted) {
    const message = envelope.deleted
      ? 'This edit deleted it, but a later edit kept it. Restore deletes it again.'
      : 'It was deleted after this edit. Restore brings it back.';
    return <Banner icon="delete-outline" message={message} />;
  }

  const differences = listFieldDifferences(
    envelope.data,
    currentEnvelope.data,
    {
      formatters,
      namesById,
    },
  );
  if (differences.length === 0) {
    return <Banner message="It looks the same now as it did in this edit." />;
  }

  return (
    <View>
      <View aria-hidden style={[styles.columns, styles.header]}>
        <Typography variant="label" color="accent" style={styles.column}>
          Replaced edit
        </Typography>
        <Typography variant="label" color="textMuted" style={styles.column}>
          Now
        </Typography>
      </View>
      {differences.map(({ label, replacedText, currentText }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, replaced edit ${replacedText}, now ${currentText}`}
          style={styles.difference}
        >
          <Typography variant="caption" color="textMuted">
            {label}
          </Typography>
          <View style={styles.columns}>
            <Typography variant="small" style={styles.column}>
              {replacedText}
            </Typography>
            <Typography variant="small" style={styles.column}>
              {currentText}
            </Typography>
          </View>
        </View>
      ))}
    </View>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    header: { paddingBottom: spacing.sm },
    columns: { flexDirection: 'row', gap: spacing.md },
    column: { flex: 1 },
    difference: {
      paddingVertical: spacing.sm,
      borderTopWidth: 1,
      borderColor: colors.divider,
    },
  });
