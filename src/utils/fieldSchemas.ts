import { z } from 'zod';

import {
  MAX_SCALE_LENGTH_INCHES,
  MIN_SCALE_LENGTH_INCHES,
  MIN_YEAR,
} from '@/types/records/catalog';

import { parseMoney, type MoneyParseError } from './money';
import { normalizeNumerals } from './numbers';

// Schemas from typed text to stored values, shared by forms and spreadsheet import.

type TextSchema<Output> = z.ZodType<Output, string>;

// These keep every record below the sync limit of 256 KB.
const MAX_SHORT_TEXT_LENGTH = 200;
const MAX_LONG_TEXT_LENGTH = 20_000;

export const MAX_STRING_COUNT = 24;
const MAX_FRET_COUNT = 40;

const MONEY_MESSAGES: Record<MoneyParseError, string> = {
  invalid: 'Enter an amount, like 1250',
  negative: 'Enter 0 or more',
  too_many_decimals: 'Use at most 2 decimals',
  too_large: 'This amount is too large',
};

export const shortTextSchema = z
  .string()
  .trim()
  .max(
    MAX_SHORT_TEXT_LENGTH,
    `Use at most ${MAX_SHORT_TEXT_LENGTH} characters`,
  );

export const longTextSchema = z
  .string()
  .trim()
  .max(MAX_LONG_TEXT_LENGTH, `Use at most ${MAX_LONG_TEXT_LENGTH} characters`);

/** Empty text becomes null. */
export const optionalTextSchema = shortTextSchema.transform(
  text => text || null,
);

export const createRequiredTextSchema = (message: string): TextSchema<string> =>
  shortTextSchema.min(1, message);

export const modelSchema = createRequiredTextSchema('Enter the model');

/** Empty text becomes null. */
export const createMoneySchema = (
  decimalSeparator: string,
): TextSchema<number | null> =>
  z.string().transform((text, context) => {
    if (text.trim() === '') {
      return null;
    }
    const result = parseMoney(text, decimalSeparator);
    if ('error' in result) {
      context.addIssue(MONEY_MESSAGES[result.error]);
      return z.NEVER;
    }
    return result.cents;
  });

export const createRequiredMoneySchema = (
  decimalSeparator: string,
  message: string,
): TextSchema<number> =>
  createMoneySchema(decimalSeparator).pipe(z.number(message));

/** Empty text becomes null. */
const createNumberSchema = (
  pattern: RegExp,
  [minimum, maximum]: [number, number],
  messagePrefix: string,
): TextSchema<number | null> =>
  z.string().transform((text, context) => {
    const numerals = normalizeNumerals(text).trim().replace(',', '.');
    if (numerals === '') {
      return null;
    }
    const value = Number(numerals);
    if (!pattern.test(numerals) || value < minimum || value > maximum) {
      context.addIssue(`${messagePrefix}, ${minimum} to ${maximum}`);
      return z.NEVER;
    }
    return value;
  });

const INTEGER = /^\d+$/;
const DECIMAL = /^\d+(\.\d*)?$/;

export const createYearSchema = (today: string): TextSchema<number | null> =>
  createNumberSchema(
    INTEGER,
    [MIN_YEAR, Number(today.slice(0, 4)) + 1],
    'Enter a year',
  );

export const scaleLengthSchema = createNumberSchema(
  DECIMAL,
  [MIN_SCALE_LENGTH_INCHES, MAX_SCALE_LENGTH_INCHES],
  'Enter inches',
);

export const stringCountSchema = createNumberSchema(
  INTEGER,
  [1, MAX_STRING_COUNT],
  'Enter a number',
);

export const fretCountSchema = createNumberSchema(
  INTEGER,
  [0, MAX_FRET_COUNT],
  'Enter a number',
);
