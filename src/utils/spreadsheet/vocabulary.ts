import { normalizeSearchText } from '../searchText';

/** Each value has a comma-separated list of the phrases that mean it, best match first. */
export type Vocabulary<Value extends string> = Partial<Record<Value, string>>;

export type VocabularyMatch<Value> = { value: Value; rank: number };

/** Spaces, punctuation and symbols. */
const WORD_SEPARATOR = /[\s!-/:-@[-`{-¿\u2000-\u2bff]+/;

/** Folds case and accents. */
export const splitWords = (text: string): string[] =>
  normalizeSearchText(text).split(WORD_SEPARATOR).filter(Boolean);

/** `Very good`, `very-good` and `VeryGood` have the same key. */
export const getPhraseKey = (text: string): string => splitWords(text).join('');

export const indexVocabulary = <Value extends string>(
  vocabulary: Vocabulary<Value>,
  getKey = getPhraseKey,
): Map<string, VocabularyMatch<Value>> =>
  new Map(
    // `Object.entries` widens the keys to strings.
    (Object.entries(vocabulary) as [Value, string][]).flatMap(
      ([value, phrases]) =>
        phrases
          .split(',')
          .map((phrase, rank) => [getKey(phrase), { value, rank }] as const),
    ),
  );
