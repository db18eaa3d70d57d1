import { getNameKey, matchesWordPrefix } from '@/utils/searchText';

const MAX_SUGGESTION_COUNT = 5;

/**
 * Returns the matching `suggestions`, then `query` itself, without names that already exist.
 * While no name exists, an empty `query` returns the first suggestions.
 */
export const listAddableNames = (
  query: string,
  suggestions: readonly string[],
  existingNames: readonly string[],
): string[] => {
  const typedName = query.trim();
  if (typedName === '') {
    return existingNames.length === 0
      ? suggestions.slice(0, MAX_SUGGESTION_COUNT)
      : [];
  }
  const names = suggestions
    .filter(name => matchesWordPrefix(name, typedName))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (!names.map(getNameKey).includes(getNameKey(typedName))) {
    names.push(typedName);
  }
  const existingKeys = new Set(existingNames.map(getNameKey));
  return names.filter(name => !existingKeys.has(getNameKey(name)));
};
