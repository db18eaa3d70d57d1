import { getCurrencies } from 'react-native-localize';

import { getDeviceLocale } from '@/platform/deviceLocale';

jest.mock('react-native-localize', () => ({
  getCurrencies: jest.fn(),
  getLocales: () => [{ languageTag: 'de-AT' }, { languageTag: 'en-GB' }],
  getNumberFormatSettings: () => ({ decimalSeparator: ',' }),
}));

it('uses the first preferred locale and currency', () => {
  getCurrencies.mockReturnValue(['EUR', 'GBP']);

  expect(getDeviceLocale()).toEqual({
    languageTag: 'de-AT',
    currencyCode: 'EUR',
    decimalSeparator: ',',
  });
});

it('falls back to USD when the region has no currency', () => {
  getCurrencies.mockReturnValue([]);

  expect(getDeviceLocale().currencyCode).toBe('USD');
});
