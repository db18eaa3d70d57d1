import { memo, useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Touchable } from '@/components/base/Touchable';
import { useValueSnapshots } from '@/hooks/records/useValueSnapshots';
import { useToday } from '@/hooks/useToday';
import { buildMonthlyValues } from '@/utils/value/monthlyValues';

import { Sparkline } from './Sparkline';

const MONTH_COUNT = 12;
const MIN_WIDTH = 56;

/** The collection's value over the past year, in the width that its row has left. */
export const ValueTrend = memo(function ValueTrend(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { data: snapshots = [] } = useValueSnapshots();
  const months = buildMonthlyValues(snapshots, today, MONTH_COUNT);
  const [width, setWidth] = useState(MIN_WIDTH);

  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.container}
    >
      {months.length > 1 && width >= MIN_WIDTH && (
        <Touchable
          aria-label="See the past year’s trend"
          hitSlop={2}
          onPress={() => navigation.navigate('Tabs', { screen: 'Value' })}
        >
          <Sparkline
            values={months.map(month => month.totalValueCents)}
            width={width}
          />
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ container: { flex: 1, maxWidth: '28%' } });
