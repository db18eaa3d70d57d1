const NO_VALUE = /^([-–—−]*|#?n\/a|n\.?a\.?|k\.a\.|none|null|nan)$/i;
const UNKNOWN_VALUE =
  /^(\?+|tb[acd]|unknown|not known|unbekannt|inconnue?|desconocid[oa])$/i;
const FORMULA_START = /^[=+\-@\t\r\n＝＋－＠]/;
/** Leading zeros, long numbers, decimals, exponents, dates and times. */
const CONVERTED_BY_SPREADSHEET =
  /^(0\d+|\d{12,}|\d*[.,]\d+|[\d.,]+e[+-]?\d+|(\d{1,2}|\d{4})([-/.:]\d{1,4}){1,2})$/i;

const TAG_SYNTAX = /[;,|\n"]/;
const QUOTED_OR_PLAIN_TAG = / ?"((?:[^"]|"")+)"(?=[;,|\n]|$)|[^;,|\n]+/g;

/** True for text such as `TBD`, which says that a value exists but is not known. */
export const isUnknownValue = (cell: string): boolean =>
  UNKNOWN_VALUE.test(cell);

export const hasValue = (cell: string): boolean =>
  !NO_VALUE.test(cell) && !isUnknownValue(cell);

const needsTextMarker = (text: string): boolean =>
  text !== '' &&
  (FORMULA_START.test(text) ||
    CONVERTED_BY_SPREADSHEET.test(text) ||
    !hasValue(text));

/** The apostrophe of `'000417` is a marker. That of `'59 Bassman` is part of the text. */
const hasTextMarker = (cell: string): boolean => {
  if (!cell.startsWith("'")) {
    return false;
  }
  const text = cell.replace(/^'+/, '');
  return needsTextMarker(text) || /^\d{3,}$/.test(text);
};

/** Prefixes an apostrophe to text that a spreadsheet or an import would evaluate or change. */
export const escapeCellText = (text: string): string =>
  needsTextMarker(text) || hasTextMarker(text) ? `'${text}` : text;

/** Reverses `escapeCellText`, and the `="000417"` form that other apps export. */
export const unescapeCellText = (cell: string): string =>
  hasTextMarker(cell) ? cell.slice(1) : cell.replace(/^="([^"]*)"$/, '$1');

/** Quotes each tag that contains a separator. */
export const joinTags = (tagNames: string[]): string =>
  tagNames
    .map(name =>
      TAG_SYNTAX.test(name) ? `"${name.replaceAll('"', '""')}"` : name,
    )
    .join('; ');

export const splitTags = (text: string): string[] =>
  [...text.matchAll(QUOTED_OR_PLAIN_TAG)]
    .map(([plain, quoted]) => (quoted?.replaceAll('""', '"') ?? plain).trim())
    .filter(Boolean);

const MAX_DISPLAYED_LENGTH = 40;

export const shortenCell = (cell: string): string =>
  cell.length > MAX_DISPLAYED_LENGTH
    ? `${cell.slice(0, MAX_DISPLAYED_LENGTH)}…`
    : cell;

export const quoteCell = (cell: string): string => `“${shortenCell(cell)}”`;
