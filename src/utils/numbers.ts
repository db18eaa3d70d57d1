/** The zero of each decimal script that a phone's number pad can type. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040, 0xff10];

const toAsciiDigit = (character: string): string => {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    candidate => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
};

/** Converts the digits and separators of other scripts to ASCII. */
export const normalizeNumerals = (text: string): string =>
  text
    .replace(/[^ -~]/g, toAsciiDigit)
    .replaceAll('٫', '.')
    .replaceAll('٬', ',');
