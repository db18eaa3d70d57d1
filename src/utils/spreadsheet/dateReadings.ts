import { addDays } from 'date-fns/addDays';
import { isExists } from 'date-fns/isExists';

import { MIN_YEAR } from '@/types/records/catalog';
import type { DateOrder } from '@/types/spreadsheet';

import { toCalendarDate, toLocalDate } from '../dates';
import { normalizeNumerals } from '../numbers';
import { normalizeSearchText } from '../searchText';

/** The calendar date that a cell means in each order, or null where it is not valid. */
export type DateReadings = Record<DateOrder, string | null>;

export const DATE_ORDERS: DateOrder[] = ['monthFirst', 'dayFirst', 'yearFirst'];

const MONTH_NAMES = [
  'january januar janvier enero gennaio janeiro januari janner',
  'february februar fevrier febrero febbraio fevereiro februari',
  'march marz mrz mars marzo marco maart mrt',
  'april avril abril aprile',
  'may mai mayo maggio maio mei',
  'june juni juin junio giugno junho',
  'july juli juillet julio luglio julho',
  'august aout agosto augustus',
  'september septembre septiembre settembre setembro',
  'october oktober octobre octubre ottobre outubro',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dicembre dezembro',
].map(names => names.split(' '));

const TIME_OF_DAY =
  /[t\s]\d{1,2}:\d{2}(:\d{2}([.,]\d+)?)?(\s?[ap]\.?m\.?)?(\s?[a-z]{1,4}\b)?(\s?[+-]\d{2}:?\d{0,2})?/;
const WEEKDAY =
  /^(mon|tue|wed|thu|fri|sat|sun|die|mit|don|fre|sam|son|lun|mardi|marte|mer|jeu|ven|dim|mie|jue|vie|sab|dom|gio)[a-z]*/;
const SERIAL_NUMBER = /^(\d{5})([.,]\d+)?$/;
const SERIAL_NUMBER_EPOCH = '1899-12-30';
const ISO_DATE = /^(\d{4})-?(\d{2})-?(\d{2})$/;

/** A two-digit year is the latest such year that is not in the future. */
export const expandYear = (digits: string, today: string): number => {
  if (digits.length !== 2) {
    return Number(digits);
  }
  const year = Number(today.slice(0, 2) + digits);
  return digits > today.slice(2, 4) ? year - 100 : year;
};

const buildDate = (
  [yearDigits = '', month = '', day = '']: (string | undefined)[],
  today: string,
): string | null => {
  const year = expandYear(yearDigits, today);
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return ISO_DATE.test(date) &&
    year >= MIN_YEAR &&
    isExists(year, Number(month) - 1, Number(day))
    ? date
    : null;
};

const repeatForEachOrder = (date: string | null): DateReadings => ({
  monthFirst: date,
  dayFirst: date,
  yearFirst: date,
});

const findMonth = (words: string[]): string | undefined => {
  const index = MONTH_NAMES.findIndex(names =>
    words.some(word => names.some(name => name.startsWith(word))),
  );
  return index === -1 ? undefined : String(index + 1);
};

const removeTime = (cell: string): string =>
  normalizeSearchText(normalizeNumerals(cell))
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '');

const splitDateParts = (text: string) => {
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const words: string[] = text.match(/[a-z]{3,}/g) ?? [];
  const month = findMonth(words);
  const isComplete =
    month === undefined
      ? numbers.length === 3 && words.length === 0
      : numbers.length === 2 && words.length === 1;
  return { numbers, month, isComplete };
};

/** True for a day, a month and a year that are written out, unlike an amount. */
export const isWrittenDate = (cell: string): boolean => {
  const { month, isComplete } = splitDateParts(removeTime(cell));
  return isComplete && (month !== undefined || /\d([-/.])\d\d?\1\d/.test(cell));
};

/** True for `Apr 2024`, `2019` or `late 90s`, which name no single day. */
export const isPartialDate = (cell: string): boolean => {
  const { month, isComplete } = splitDateParts(removeTime(cell));
  return (
    !isComplete &&
    (month !== undefined ||
      /(^|\D)(1[7-9]|20)\d\d(\D|$)|\d0'?s|['’]\d\d$|^\d\d?\/\d\d?$/.test(cell))
  );
};

/** True for the dates that databases and spreadsheets write for no date. */
export const isZeroDate = (cell: string): boolean =>
  /^(000[01]-|0$|1899-12-30|0?[01][/.]0?[01][/.]1900)/.test(cell);

export const listDateReadings = (cell: string, today: string): DateReadings => {
  const isoParts = ISO_DATE.exec(cell)?.slice(1);
  if (isoParts) {
    return repeatForEachOrder(buildDate(isoParts, today));
  }
  const dayCount = SERIAL_NUMBER.exec(cell)?.[1];
  if (dayCount) {
    const date = toCalendarDate(
      addDays(toLocalDate(SERIAL_NUMBER_EPOCH), Number(dayCount)),
    );
    return repeatForEachOrder(date <= today ? date : null);
  }

  const text = removeTime(cell);
  const { numbers, month, isComplete } = splitDateParts(text);
  const [first = '', second, third] = numbers;
  if (!isComplete) {
    return repeatForEachOrder(null);
  }
  if (month !== undefined) {
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    return repeatForEachOrder(buildDate([year, month, day], today));
  }
  if (first.length === 4) {
    return repeatForEachOrder(buildDate(numbers, today));
  }
  const mayStartWithYear =
    /^\d\d-\d\d-\d\d$/.test(text) && first <= today.slice(2, 4);
  return {
    monthFirst: buildDate([third, first, second], today),
    dayFirst: buildDate([third, second, first], today),
    yearFirst: mayStartWithYear ? buildDate(numbers, today) : null,
  };
};

/** A cell that is not valid in `order` is read in the order in which it is valid. */
export const readDate = (
  cell: string,
  order: DateOrder,
  today: string,
): string | null => {
  const readings = listDateReadings(cell, today);
  return readings[order] ?? readings.dayFirst ?? readings.monthFirst;
};
