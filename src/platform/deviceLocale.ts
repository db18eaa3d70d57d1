import {
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';

import type { DeviceLocale } from '@/types/platform';

export const getDeviceLocale = (): DeviceLocale => ({
  languageTag: getLocales()[0]?.languageTag ?? 'en-US',
  currencyCode: getCurrencies()[0] ?? 'USD',
  decimalSeparator: getNumberFormatSettings().decimalSeparator,
});
