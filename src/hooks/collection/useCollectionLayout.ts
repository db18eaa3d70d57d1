import { useWindowDimensions } from 'react-native';

import { usePreferences } from '@/store/PreferencesContext';
import type { CollectionLayout } from '@/types/preferences';
import { calculateColumnCount } from '@/utils/collection/columns';

export const useCollectionLayout = (): {
  layout: CollectionLayout;
  columnCount: number;
} => {
  const layout = usePreferences().preferences.collectionLayout;
  const dimensions = useWindowDimensions();
  return { layout, columnCount: calculateColumnCount(layout, dimensions) };
};
