import type { Field } from '@/types/spreadsheet';

import { extractCurrencies } from './currencies';
import {
  FALLBACK_NAME_VOCABULARY,
  HEADER_VOCABULARY,
} from './headerVocabulary';
import {
  getPhraseKey,
  indexVocabulary,
  splitWords,
  type VocabularyMatch,
} from './vocabulary';

const MAX_HEADER_LENGTH = 80;
const BRACKETED_TEXT = /\(.*?\)|\[.*?\]/g;
/** `hb` prefixes every header of a Homebox export. */
const FILLER_WORDS = new Set(
  'hb item of the and my i what when in on approx am le d de da di du en'.split(
    ' ',
  ),
);

/** `Date of purchase` and `purchaseDate` have the same key, as do `Price, USD` and `Price`. */
const getHeaderKey = (header: string): string =>
  splitWords(
    extractCurrencies(header.replace(/([a-z])([A-Z])/g, '$1 $2')).remainder,
  )
    .filter(word => !FILLER_WORDS.has(word))
    .sort()
    .join('');

const MATCHES_BY_PHRASE = indexVocabulary(HEADER_VOCABULARY);
const MATCHES_BY_HEADER_KEY = indexVocabulary(HEADER_VOCABULARY, getHeaderKey);
const FALLBACK_NAME_MATCHES = indexVocabulary(FALLBACK_NAME_VOCABULARY);

export type HeaderMatch = VocabularyMatch<Field> | undefined;

/** Brackets count in `Price (sold)`, and are ignored in `Rating (1-5)`. */
export const matchHeader = (header: string): HeaderMatch =>
  header.length > MAX_HEADER_LENGTH
    ? undefined
    : (MATCHES_BY_PHRASE.get(getPhraseKey(header)) ??
      MATCHES_BY_HEADER_KEY.get(getHeaderKey(header)) ??
      MATCHES_BY_HEADER_KEY.get(
        getHeaderKey(header.replace(BRACKETED_TEXT, ' ')),
      ));

export const matchFallbackNameHeader = (header: string): HeaderMatch =>
  FALLBACK_NAME_MATCHES.get(getPhraseKey(header)) ??
  FALLBACK_NAME_MATCHES.get(getHeaderKey(header));

/** Tells repeated headers apart by the merged cells above them, as in `Sale` above `Price`. */
export const qualifyHeaders = (
  headers: string[],
  cellsAbove: string[],
): string[] =>
  headers.map((header, index) => {
    if (
      header === '' ||
      headers.indexOf(header) === headers.lastIndexOf(header)
    ) {
      return header;
    }
    const group = cellsAbove
      .slice(0, index + 1)
      .filter(Boolean)
      .at(-1);
    return group && matchHeader(`${group} ${header}`)
      ? `${group} ${header}`
      : header;
  });

/** Returns how many different fields the cells of a row name. */
export const countNamedFields = (cells: string[]): number =>
  new Set(
    cells
      .filter(Boolean)
      .flatMap(
        cell =>
          (matchHeader(cell) ?? matchFallbackNameHeader(cell))?.value ?? [],
      ),
  ).size;

const hasNumber = (cells: string[]): boolean =>
  cells.some(cell => /\d{2}/.test(cell));

/** An item can name two fields by chance, as in `Guitar, Fender, Jaguar, Sold`. */
const isEvidentHeader = (cells: string[]): boolean => {
  const isShort = cells.filter(Boolean).length <= 3 && !hasNumber(cells);
  return countNamedFields(cells) >= (isShort ? 2 : 3);
};

/** Finds the first row of the table among `rows`, which may start with a title. */
export const findTableStart = (
  rows: string[][],
): { rowIndex: number; hasHeader: boolean } => {
  const headerIndex = rows.findIndex(isEvidentHeader);
  if (headerIndex !== -1) {
    return { rowIndex: headerIndex, hasHeader: true };
  }
  const cellCounts = rows.map(cells => cells.filter(Boolean).length);
  const maxCellCount = Math.max(...cellCounts);
  const rowIndex = cellCounts.findIndex(count => count > maxCellCount / 2);
  const cells = rows[rowIndex] ?? [];
  return {
    rowIndex,
    hasHeader: !hasNumber(cells) || cells.filter(matchHeader).length >= 2,
  };
};
