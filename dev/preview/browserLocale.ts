import type { DeviceLocale } from '@/types/platform';

/** Browsers do not expose a region's currency. Unlisted regions use USD. */
const CURRENCY_BY_REGION: Record<string, string> = {
  AU: 'AUD',
  BR: 'BRL',
  CA: 'CAD',
  CH: 'CHF',
  DE: 'EUR',
  ES: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  IN: 'INR',
  IT: 'EUR',
  JP: 'JPY',
  NL: 'EUR',
  SE: 'SEK',
};

export const getBrowserLocale = (): DeviceLocale => {
  const numberFormat = new Intl.NumberFormat();
  const languageTag = numberFormat.resolvedOptions().locale;
  const { region = 'US' } = new Intl.Locale(languageTag).maximize();
  const decimalPart = numberFormat
    .formatToParts(0.5)
    .find(part => part.type === 'decimal');

  return {
    languageTag,
    currencyCode: CURRENCY_BY_REGION[region] ?? 'USD',
    decimalSeparator: decimalPart?.value ?? '.',
  };
};
