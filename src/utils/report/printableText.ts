const MAX_NAMED_CHARACTER_COUNT = 12;

/** Composes accents, removes invisible characters, and leaves only spaces and line feeds as whitespace. */
export const normalizePrintedText = (text: string): string =>
  text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, gap => (gap.includes('\n') ? '\n' : ' '))
    .normalize('NFC');

export const describeUnprintableCharacters = (
  characters: string[],
): { title: string; message: string } => {
  const named = characters.slice(0, MAX_NAMED_CHARACTER_COUNT).join(' ');
  const remainingCount = characters.length - MAX_NAMED_CHARACTER_COUNT;
  const list =
    remainingCount > 0 ? `${named} and ${remainingCount} more` : named;
  return {
    title: 'Some characters will print as boxes',
    message: `The PDF’s font doesn’t have these: ${list}`,
  };
};
