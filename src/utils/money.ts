import { MAX_AMOUNT_CENTS } from '@/types/records/fields';

import { normalizeNumerals } from './numbers';

export type MoneyParseError =
  'invalid' | 'negative' | 'too_many_decimals' | 'too_large';

export type MoneyParseResult = { cents: number } | { error: MoneyParseError };

const CURRENCY_SYMBOL = /[$€£¥₹₩₽₺₪₫฿₴₦₱]/;
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}([.,\s'’])(\d{2,3}\2)*\d{3})$/;

/** Returns the index of the decimal separator in `amount`, or its length when it has none. */
const findDecimalIndex = (amount: string, decimalSeparator: string): number => {
  const index = Math.max(amount.lastIndexOf('.'), amount.lastIndexOf(','));
  const separator = amount.charAt(index);
  const isRepeated = amount.indexOf(separator) !== index;
  const isOnlyGroupSeparator =
    /^[1-9]\d{0,2}[.,]\d{3}$/.test(amount) && separator !== decimalSeparator;
  return index === -1 || isRepeated || isOnlyGroupSeparator
    ? amount.length
    : index;
};

/**
 * Reads `64,90`, `1,250.00` and `1.250,00` alike, with no floating-point step.
 * `decimalSeparator` decides only the ambiguous form, such as `1,250`.
 */
export const parseMoney = (
  text: string,
  decimalSeparator: string,
): MoneyParseResult => {
  const amount = normalizeNumerals(text).replace(CURRENCY_SYMBOL, ' ').trim();
  if (/^[-−]\s*[.,]?\d/.test(amount)) {
    return { error: 'negative' };
  }

  const decimalIndex = findDecimalIndex(
    amount,
    normalizeNumerals(decimalSeparator),
  );
  const whole = amount.slice(0, decimalIndex);
  const fraction = amount.slice(decimalIndex + 1);
  if (!/\d/.test(amount) || !WHOLE_PART.test(whole) || /\D/.test(fraction)) {
    return { error: 'invalid' };
  }
  if (fraction.length > 2) {
    return { error: 'too_many_decimals' };
  }

  const cents = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return cents > MAX_AMOUNT_CENTS ? { error: 'too_large' } : { cents };
};

/** Returns the text that an amount field starts with, such as `1250` or `64,90`. */
export const formatMoneyInput = (
  cents: number | null,
  decimalSeparator: string,
): string => {
  if (cents === null) {
    return '';
  }
  const digits = String(cents).padStart(3, '0');
  const whole = digits.slice(0, -2);
  const fraction = digits.slice(-2);
  return fraction === '00' ? whole : whole + decimalSeparator + fraction;
};
