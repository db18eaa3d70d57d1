type WrapOptions = {
  maxWidth: number;
  maxLineCount: number;
  measureCharacter: (character: string) => number;
};

const ELLIPSIS = '…';

/** Returns the longest start of `text` that fits: at least one character, and no line break. */
const takePrefix = (
  text: string,
  { maxWidth, measureCharacter }: WrapOptions,
): string => {
  let length = 0;
  let width = 0;
  for (const character of text) {
    if (character === '\n') {
      break;
    }
    width += measureCharacter(character);
    if (width > maxWidth && length > 0) {
      break;
    }
    length += character.length;
  }
  return text.slice(0, length);
};

/** Breaks at a space, or inside a word that is wider than the line. */
const takeLine = (text: string, options: WrapOptions): string => {
  const prefix = takePrefix(text, options);
  const endsInsideWord = /\S/.test(text.charAt(prefix.length));
  const spaceIndex = prefix.lastIndexOf(' ');
  return endsInsideWord && spaceIndex > 0
    ? prefix.slice(0, spaceIndex)
    : prefix;
};

const takeTruncatedLine = (text: string, options: WrapOptions): string => {
  const maxWidth = options.maxWidth - options.measureCharacter(ELLIPSIS);
  return takePrefix(text, { ...options, maxWidth }).trimEnd() + ELLIPSIS;
};

/** Ends the last line with an ellipsis when `text` needs more than `maxLineCount` lines. */
export const wrapText = (text: string, options: WrapOptions): string[] => {
  const lines: string[] = [];
  let remainder = text.trim();
  while (remainder !== '') {
    const line = takeLine(remainder, options);
    const isLastLine = lines.length === options.maxLineCount - 1;
    if (isLastLine && line.length < remainder.length) {
      return [...lines, takeTruncatedLine(remainder, options)];
    }
    lines.push(line.trimEnd());
    remainder = remainder.slice(line.length).trimStart();
  }
  return lines;
};
