import { useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { Typography } from '@/components/base/Typography';
import { Card } from '@/components/layout/Card';
import { TuningNotes } from '@/components/records/TuningNotes';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { useRestring } from '@/hooks/history/useRestring';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { sizes, spacing } from '@/theme/theme';
import type { StringSet } from '@/types/history';
import type { Tuning, TuningFamily } from '@/types/tunings';
import { formatElapsedTime } from '@/utils/history/elapsedTime';
import { formatStringSetName } from '@/utils/history/stringSets';
import { joinWithDots } from '@/utils/text';

type ActiveSetCardProps = {
  stringSet: StringSet;
  /** Undefined when the set's custom tuning was deleted. */
  tuning: Tuning | undefined;
  family: TuningFamily | null;
  onEdit: () => void;
  onAdd: () => void;
};

export const ActiveSetCard = ({
  stringSet,
  tuning,
  family,
  onEdit,
  onAdd,
}: ActiveSetCardProps): ReactNode => {
  const formatters = useFormatters();
  const today = useToday();
  const restring = useRestring(stringSet);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = formatStringSetName(stringSet);
  const age = formatElapsedTime(stringSet.installedDate, today, formatters);
  const summary = joinWithDots([
    tuning?.name ?? 'Tuning removed',
    age === null ? 'new today' : `on for ${age}`,
  ]);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={`Edit ${name}, ${summary}`}
          onPress={() => onEdit()}
          style={styles.titles}
        >
          <View style={styles.nameRow}>
            <Typography variant="bodyStrong" style={styles.name}>
              {name}
            </Typography>
            <Icon name="pencil-outline" size={16} color="textMuted" />
          </View>
          <Typography variant="caption" color="textMuted">
            {summary}
          </Typography>
        </Touchable>
        <Button
          label="Restring"
          variant="text"
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {tuning && (
        <TuningNotes notes={tuning.notes} family={tuning.family ?? family} />
      )}
      <ActionSheet
        visible={isSheetOpen}
        title="Restring"
        actions={[
          {
            label: 'Same set again',
            subtitle: joinWithDots([name, tuning?.name]),
            icon: 'refresh',
            onPress: restring,
          },
          { label: 'A different set', icon: 'plus', onPress: onAdd },
        ]}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
