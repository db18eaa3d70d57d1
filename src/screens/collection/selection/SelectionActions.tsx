import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Button } from '@/components/base/Button';
import { IconButton } from '@/components/base/IconButton';
import { useMatchingIds } from '@/hooks/collection/useMatchingIds';
import type { Selection } from '@/hooks/collection/useSelection';
import { spacing } from '@/theme/theme';
import type { InstrumentFilter } from '@/types/instruments';

type SelectionActionsProps = { selection: Selection; filter: InstrumentFilter };

export const SelectionActions = ({
  selection: { ids, selectIds, endSelection },
  filter,
}: SelectionActionsProps): ReactNode => {
  const { data: matchingIds = [] } = useMatchingIds(filter);
  const hasMatches = matchingIds.length > 0;
  const areAllSelected = hasMatches && matchingIds.every(id => ids?.has(id));

  return (
    <>
      <Button
        variant="text"
        label={areAllSelected ? 'Deselect all' : 'Select all'}
        disabled={!hasMatches}
        onPress={() =>
          selectIds(areAllSelected ? [] : [...(ids ?? []), ...matchingIds])
        }
        style={styles.button}
      />
      <IconButton icon="close" label="End selection" onPress={endSelection} />
    </>
  );
};

const styles = StyleSheet.create({
  // The negative margin keeps the header at the height that it has outside selection mode.
  button: { marginVertical: -spacing.xs, paddingHorizontal: spacing.sm },
});
