import type { ReactNode } from 'react';

import { useWindowDimensions } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/base/IconButton';
import { usePreferences } from '@/store/PreferencesContext';

// Below either limit, only a long press starts selection mode.
const MIN_ITEM_COUNT_FOR_SELECT_BUTTON = 10;
const MIN_WIDTH_FOR_SELECT_BUTTON = 360;

type CollectionActionsProps = {
  itemCount: number;
  onStartSelection: () => void;
};

export const CollectionActions = ({
  itemCount,
  onStartSelection,
}: CollectionActionsProps): ReactNode => {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { preferences, updatePreferences } = usePreferences();
  const isGrid = preferences.collectionLayout === 'grid';
  const hasSelectButton =
    itemCount >= MIN_ITEM_COUNT_FOR_SELECT_BUTTON &&
    width >= MIN_WIDTH_FOR_SELECT_BUTTON;

  return (
    <>
      {hasSelectButton && (
        <IconButton
          icon="checkbox-multiple-marked-outline"
          label="Select several"
          onPress={onStartSelection}
        />
      )}
      <IconButton
        icon={isGrid ? 'view-list-outline' : 'view-grid-outline'}
        label={isGrid ? 'Show as list' : 'Show as grid'}
        onPress={() =>
          updatePreferences({ collectionLayout: isGrid ? 'list' : 'grid' })
        }
      />
      <IconButton
        icon="plus"
        label="Add instrument"
        variant="primary"
        onPress={() =>
          navigation.navigate('InstrumentEditor', { mode: 'create' })
        }
      />
    </>
  );
};
