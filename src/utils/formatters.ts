import type { DeviceLocale } from '@/types/platform';

import { formatMoneyInput } from './money';

const DATE_STYLES = {
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  withWeekday: {
    weekday: 'short',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  },
  monthAndDay: { month: 'short', day: 'numeric' },
  monthAndYear: { year: 'numeric', month: 'short' },
  month: { month: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export type Formatters = {
  currencyCode: string;
  currencySymbol: string;
  /** Drops the decimals when they are zero. */
  formatMoney: (cents: number, currencyCode?: string) => string;
  formatSignedMoney: (cents: number) => string;
  formatMoneyInput: (cents: number | null) => string;
  /** Groups digits, and keeps up to three decimals. */
  formatNumber: (value: number) => string;
  /** Such as `1 item` or `1,200 items`. */
  formatCount: (count: number, singular: string, plural?: string) => string;
  formatPercent: (percent: number) => string;
  formatSignedPercent: (percent: number) => string;
  formatDate: (
    calendarDate: string,
    style?: Exclude<DateStyle, 'time'>,
  ) => string;
  /** `month` is `YYYY-MM`. */
  formatMonth: (month: string, style?: 'monthAndYear' | 'month') => string;
  /** `time` is `HH:mm`. */
  formatTime: (time: string) => string;
};

/** Constructing an `Intl` formatter is slow on Hermes, so each is built once, on first use. */
const memoizeByKey = <Key, Value>(
  createValue: (key: Key) => Value,
): ((key: Key) => Value) => {
  const cache = new Map<Key, Value>();
  return key => {
    const value = cache.get(key) ?? createValue(key);
    cache.set(key, value);
    return value;
  };
};

const formatWithSign = (
  value: number,
  formatMagnitude: (magnitude: number) => string,
): string => {
  if (value === 0) {
    return formatMagnitude(0);
  }
  return (value > 0 ? '+' : '−') + formatMagnitude(Math.abs(value));
};

export const createFormatters = (
  { languageTag, decimalSeparator }: DeviceLocale,
  currencyCode: string,
): Formatters => {
  const createMoneyFormat = (currency: string, fractionDigits: number) =>
    new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  const getWholeMoneyFormat = memoizeByKey((currency: string) =>
    createMoneyFormat(currency, 0),
  );
  const getDecimalMoneyFormat = memoizeByKey((currency: string) =>
    createMoneyFormat(currency, 2),
  );
  const numberFormat = new Intl.NumberFormat(languageTag);
  const percentFormat = new Intl.NumberFormat(languageTag, {
    style: 'percent',
    maximumFractionDigits: 2,
  });
  // Parsing and formatting in one fixed zone keeps the date when the device changes time zone.
  const getDateFormat = memoizeByKey(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(languageTag, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      }),
  );

  const formatMoney = (cents: number, currency = currencyCode): string => {
    const getFormat =
      cents % 100 === 0 ? getWholeMoneyFormat : getDecimalMoneyFormat;
    return getFormat(currency).format(cents / 100);
  };
  const formatPercent = (percent: number): string =>
    percentFormat.format(percent / 100);

  return {
    currencyCode,
    currencySymbol: formatMoney(0).replace(numberFormat.format(0), '').trim(),
    formatMoney,
    formatSignedMoney: cents => formatWithSign(cents, formatMoney),
    formatMoneyInput: cents => formatMoneyInput(cents, decimalSeparator),
    formatNumber: value => numberFormat.format(value),
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${numberFormat.format(count)} ${count === 1 ? singular : plural}`,
    formatPercent,
    formatSignedPercent: percent => formatWithSign(percent, formatPercent),
    formatDate: (calendarDate, style = 'medium') =>
      getDateFormat(style).format(new Date(`${calendarDate}T00:00:00Z`)),
    formatMonth: (month, style = 'monthAndYear') =>
      getDateFormat(style).format(new Date(`${month}-01T00:00:00Z`)),
    formatTime: time =>
      getDateFormat('time').format(new Date(`2000-01-01T${time}:00Z`)),
  };
};
