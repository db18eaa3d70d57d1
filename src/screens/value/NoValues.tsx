import type { ReactNode } from 'react';

import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { screenStyles } from '@/components/screen/screenStyles';
import { EmptyState } from '@/components/states/EmptyState';
import { useOpenCollection } from '@/hooks/useOpenCollection';
import type { ValueOverview } from '@/types/value';
import { TINTS } from '@/utils/finishes';

import { SalesSection } from './SalesSection';

type NoValuesProps = { overview: ValueOverview };

export const NoValues = ({
  overview: { totals, sales },
}: NoValuesProps): ReactNode => {
  const navigation = useNavigation();
  const openCollection = useOpenCollection();
  const action =
    totals.itemCount > 0
      ? { label: 'Open your collection', onPress: () => openCollection({}) }
      : {
          label: 'Add an instrument',
          onPress: () =>
            navigation.navigate('InstrumentEditor', { mode: 'create' }),
        };

  return (
    <>
      <EmptyState
        artwork={{ illustration: 'acoustic-guitar', tint: TINTS.natural }}
        title="Add values to see totals"
        message="Enter what you paid or what it’s worth, and follow your gear month by month."
        action={action}
      />
      <View style={screenStyles.capped}>
        <SalesSection sales={sales} />
      </View>
    </>
  );
};
