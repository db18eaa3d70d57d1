import { useState, type ReactNode } from 'react';

import { FlatList, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/display/Badge';
import { LiveText } from '@/components/feedback/LiveText';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { useReplaceInstrument } from '@/hooks/shows/useReplaceInstrument';
import { useSavePackingCheck } from '@/hooks/shows/useShows';
import { useRunAction } from '@/hooks/useRunAction';
import { spacing } from '@/theme/theme';
import type { InstrumentSummary } from '@/types/instruments';
import type { PackingItem, ShowPlan } from '@/types/shows';
import {
  countPackedItems,
  describePackingProgress,
  listEffectNames,
} from '@/utils/shows/packingList';

import { InstrumentPicker } from '../picker/InstrumentPicker';

import { PackingRow } from './PackingRow';

type PackingListProps = { plan: ShowPlan; items: PackingItem[] };

export const PackingList = ({ plan, items }: PackingListProps): ReactNode => {
  const showId = plan.show.id;
  const runAction = useRunAction();
  const saveCheck = useSavePackingCheck();
  const replaceInstrument = useReplaceInstrument();
  const [replacedId, setReplacedId] = useState<string | null>(null);
  const effectNames = listEffectNames(plan.songs);

  const savePacked = ({ instrumentId }: PackingItem, packed: boolean) =>
    runAction(() => saveCheck({ showId, instrumentId, packed }));

  const saveReplacement = (replacement: InstrumentSummary) => {
    if (replacedId !== null && replacedId !== replacement.id) {
      runAction(() =>
        replaceInstrument({ showId, instrumentId: replacedId, replacement }),
      );
    }
  };

  return (
    <>
      <FlatList
        data={items}
        keyExtractor={item => item.instrumentId}
        renderItem={({ item }) => (
          <PackingRow
            item={item}
            onPackedChange={packed => savePacked(item, packed)}
            onReplace={() => setReplacedId(item.instrumentId)}
          />
        )}
        ListHeaderComponent={
          items.length > 0 ? (
            <View style={styles.progress}>
              <LiveText variant="label" color="textMuted">
                {describePackingProgress(items)}
              </LiveText>
              <ProgressBar
                label="Packing progress"
                fraction={countPackedItems(items) / items.length}
              />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="bag-suitcase-outline"
            title="Nothing to pack yet"
            message="The instruments in the setlist appear here."
          />
        }
        ListFooterComponent={
          effectNames.length > 0 ? (
            <View style={styles.effects}>
              <SectionHeader title="Effects in this set" variant="label" />
              <View style={styles.effectNames}>
                {effectNames.map(name => (
                  <Badge key={name} label={name} icon="sine-wave" />
                ))}
              </View>
            </View>
          ) : null
        }
        contentContainerStyle={styles.content}
      />
      <InstrumentPicker
        visible={replacedId !== null}
        title="Play its songs on"
        selectedId={replacedId}
        onSelect={saveReplacement}
        onClose={() => setReplacedId(null)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  progress: { gap: spacing.sm, paddingBottom: spacing.md },
  effects: { gap: spacing.md },
  effectNames: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
