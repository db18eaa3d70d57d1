/** Letters that Unicode decomposition leaves as they are, and typographic punctuation. */
const REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  '\0': ' ',
};
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Folds case, accents and typographic punctuation: `Höfner` becomes `hofner`. */
export const normalizeSearchText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character] ?? '');

export const splitSearchWords = (searchText: string): string[] =>
  normalizeSearchText(searchText).split(/\s+/).filter(Boolean);

/** True when `text` contains every word of `searchText`. */
export const matchesSearchText = (
  text: string,
  searchText: string,
): boolean => {
  const normalizedText = normalizeSearchText(text);
  return splitSearchWords(searchText).every(word =>
    normalizedText.includes(word),
  );
};

/** True when `searchText` occurs in `text` at the start of a word. */
export const matchesWordPrefix = (
  text: string,
  searchText: string,
): boolean => {
  const separateWords = (value: string) =>
    ` ${normalizeSearchText(value)}`.replace(/[\s/-]+/g, ' ');
  return separateWords(text).includes(separateWords(searchText));
};

/** Names with equal keys are the same name. Case and spacing are folded; accents are not. */
export const getNameKey = (name: string): string =>
  name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
