import { useNavigation } from '@react-navigation/native';

import type { InstrumentFilter } from '@/types/instruments';

/** Returns a function that closes any stacked screen and shows the Collection tab with `filter`. */
export const useOpenCollection = (): ((
  filter: Partial<InstrumentFilter>,
) => void) => {
  const navigation = useNavigation();
  return filter =>
    navigation.navigate(
      'Tabs',
      { screen: 'Collection', params: { filter } },
      { pop: true },
    );
};
