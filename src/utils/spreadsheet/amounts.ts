import type { SeparatorRole } from '@/types/spreadsheet';

import { parseMoney, type MoneyParseResult } from '../money';

import { extractCurrencies } from './currencies';

export const SEPARATOR_ROLES: SeparatorRole[] = ['thousands', 'decimal'];

const AMBIGUOUS_AMOUNT = /^\D*[1-9]\d{0,2}([.,])\d{3}[^\d.,]*$/;
const ACCOUNTING_NEGATIVE = /^\(.*\)$|\d ?-$|^–\d/;
/** The ending of `1.200,-`. */
const DASH_FOR_DECIMALS = /([.,])[-–—]{1,2}$/;
const LONG_DECIMALS = /^(.*\d)([.,])(\d{3,})$/;
const FLOAT_NOISE_DIGITS = 6;

/** Returns the separator of an amount such as `1,250`, which it may divide in two ways. */
export const getAmbiguousSeparator = (cell: string): string | undefined =>
  AMBIGUOUS_AMOUNT.exec(cell)?.[1];

/** Returns the decimal separator that one amount proves for its column. */
export const findDecimalSeparator = (cell: string): string | undefined => {
  if (getAmbiguousSeparator(cell) !== undefined) {
    if (/^[$£¥] ?\d+,/.test(cell)) {
      return '.';
    }
    return cell.includes('€') && cell.includes('.') ? ',' : undefined;
  }
  const separators = cell
    .match(/\d[.,](?=[\d-])/g)
    ?.map(pair => pair.charAt(1));
  const lastSeparator = separators?.at(-1);
  if (lastSeparator !== undefined && separators?.at(-2) === lastSeparator) {
    return lastSeparator === '.' ? ',' : '.';
  }
  return lastSeparator;
};

/** Shortens `19.9900` and `19.989999999` to `19.99`. Other long decimals stay, and are rejected. */
const shortenDecimals = (amount: string, role: SeparatorRole): string => {
  const [, whole, separator, decimals] = LONG_DECIMALS.exec(amount) ?? [];
  const isDecimal = getAmbiguousSeparator(amount)
    ? role === 'decimal'
    : separator !== undefined && separator === findDecimalSeparator(amount);
  if (!isDecimal) {
    return amount;
  }
  const fraction = Number(`0.${decimals}`).toFixed(FLOAT_NOISE_DIGITS);
  const hundredths = /^0\.(\d\d)0+$/.exec(fraction)?.[1];
  return hundredths ? `${whole}${separator}${hundredths}` : amount;
};

/** True for `$ -`, which an accounting format shows for no amount. */
export const isAccountingDash = (cell: string): boolean =>
  !/\d/.test(cell) && /^[-–—]*$/.test(extractCurrencies(cell).remainder);

/** `role` decides only an ambiguous amount. */
export const readAmount = (
  cell: string,
  role: SeparatorRole,
): MoneyParseResult => {
  const amount = extractCurrencies(cell)
    .remainder.replace(/^\+/, '')
    .replace(DASH_FOR_DECIMALS, (_, separator) => `${separator}00`);
  const result = parseMoney(
    shortenDecimals(amount, role),
    role === 'decimal' ? (getAmbiguousSeparator(amount) ?? '') : '',
  );
  return 'error' in result && ACCOUNTING_NEGATIVE.test(amount)
    ? { error: 'negative' }
    : result;
};
