import { useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useBulkEdit } from '@/hooks/collection/useBulkEdit';
import { useSelectionSummary } from '@/hooks/collection/useSelectionSummary';
import { useDeleteInstruments } from '@/hooks/records/useDeleteInstruments';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useFormatters } from '@/hooks/useFormatters';
import type { BulkEdit } from '@/types/collection';
import type { InstrumentFilter } from '@/types/instruments';

import { BulkEditSheets, type BulkEditSheetName } from './BulkEditSheets';
import { SelectionCount } from './SelectionCount';
import { ToolbarButton, type ToolbarAction } from './ToolbarButton';
import { ToolbarFrame } from './ToolbarFrame';

type SelectionToolbarProps = {
  selectedIds: string[];
  filter: InstrumentFilter;
  /** Called after an action succeeds. A failed or cancelled one keeps the selection. */
  onDone: () => void;
};

export const SelectionToolbar = ({
  selectedIds,
  filter,
  onDone,
}: SelectionToolbarProps): ReactNode => {
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const { isRunning, runAction } = useExclusiveAction();
  const {
    areAllFavorites = false,
    tagNames = [],
    deletedIds,
  } = useSelectionSummary(selectedIds).data ?? {};
  const deletedIdSet = new Set(deletedIds);
  const ids = selectedIds.filter(id => !deletedIdSet.has(id));
  const editSelection = useBulkEdit(ids);
  const deleteInstruments = useDeleteInstruments();
  const [sheet, setSheet] = useState<BulkEditSheetName | null>(null);

  const runWrite = (write: () => Promise<void>) =>
    runAction(() => write().then(onDone));
  const runEdit = (edit: BulkEdit) => runWrite(() => editSelection(edit));
  const deleteSelection = () => {
    const name = formatCount(ids.length, 'item');
    return deleteInstruments({ ids, name, confirmLabel: `Delete ${name}` });
  };

  const actions: ToolbarAction[] = [
    {
      label: 'Move',
      icon: 'map-marker-outline',
      onPress: () => setSheet('move'),
    },
    {
      label: 'Tag',
      icon: 'tag-multiple-outline',
      onPress: () => setSheet(tagNames.length > 0 ? 'tags' : 'addTag'),
    },
    {
      label: areAllFavorites ? 'Unfavorite' : 'Favorite',
      icon: areAllFavorites ? 'heart-off-outline' : 'heart-outline',
      onPress: () =>
        runEdit({ kind: 'setFavorite', favorite: !areAllFavorites }),
    },
    {
      label: 'Report',
      icon: 'file-document-outline',
      onPress: () => navigation.navigate('Report', { instrumentIds: ids }),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: () => runWrite(deleteSelection),
    },
  ];

  return (
    <ToolbarFrame>
      <SelectionCount ids={ids} filter={filter} />
      <View role="toolbar" aria-label="Selected items" style={styles.buttons}>
        {actions.map(action => (
          <ToolbarButton
            key={action.label}
            {...action}
            disabled={ids.length === 0 || isRunning}
          />
        ))}
      </View>
      <BulkEditSheets
        visibleSheet={sheet}
        removableTagNames={tagNames}
        onChangeSheet={setSheet}
        onEdit={runEdit}
      />
    </ToolbarFrame>
  );
};

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: '100%',
    maxWidth: 440,
  },
});
