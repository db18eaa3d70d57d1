import { useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { Banner } from '@/components/feedback/Banner';
import { ListRow } from '@/components/layout/ListRow';
import { StackScreen } from '@/components/screen/StackScreen';
import { useSaveCurrency } from '@/hooks/settings/useSaveCurrency';
import { useFormatters } from '@/hooks/useFormatters';
import { useRunAction } from '@/hooks/useRunAction';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/store/ServicesContext';
import { spacing } from '@/theme/theme';
import type { StackRouteProps } from '@/types/navigation';
import { listCurrencies, type Currency } from '@/utils/settings/currencies';
import { joinWithDots } from '@/utils/text';

import { SearchableList } from './SearchableList';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY'];

export const CurrencyScreen = ({
  navigation,
}: StackRouteProps<'Currency'>): ReactNode => {
  const { currencyCode } = useFormatters();
  const { locale } = useServices();
  const saveCurrency = useSaveCurrency();
  const runAction = useRunAction();
  const showToast = useToast();
  // The order is fixed on opening, so that rows do not move while the screen closes.
  const [currencies] = useState(() =>
    listCurrencies([currencyCode, locale.currencyCode, ...COMMON_CODES]),
  );

  const selectCurrency = async (code: string) => {
    await saveCurrency(code);
    showToast({ message: `Amounts now show in ${code}` });
    navigation.popTo('Tabs', { screen: 'Settings' });
  };

  const renderRow = ({ code, name, countries }: Currency) => (
    <ListRow
      role="radio"
      checked={code === currencyCode}
      title={name}
      subtitle={joinWithDots([code, countries.length === 1 && countries[0]])}
      trailing={code === currencyCode && <Icon name="check" color="accent" />}
      onPress={() => runAction(() => selectCurrency(code))}
    />
  );

  return (
    <StackScreen title="Currency" scrollable={false}>
      <View style={styles.notice}>
        <Banner message="Amounts aren’t converted. Only the currency changes." />
      </View>
      <SearchableList
        items={currencies}
        searchPlaceholder="Search name, code or country"
        getKey={currency => currency.code}
        getSearchText={({ code, name, countries }) =>
          [code, name, ...countries].join(' ')
        }
        renderRow={renderRow}
      />
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
