import { normalizePrintedText } from '@/utils/report/printableText';
import { wrapText } from '@/utils/report/wrapText';

const OPTIONS = { maxWidth: 8, maxLineCount: 2, measureCharacter: () => 1 };

it.each([
  ['returns no line for empty text', ' ', []],
  ['keeps text that fits exactly', 'Les Paul', ['Les Paul']],
  ['breaks at a space', 'Les Paul Custom', ['Les Paul', 'Custom']],
  ['moves a whole word to the next line', 'SG Standard', ['SG', 'Standard']],
  ['breaks at a line feed', 'SG\nJunior', ['SG', 'Junior']],
  [
    'breaks inside a word that is too wide',
    'Stratocaster',
    ['Stratoca', 'ster'],
  ],
  [
    'ends the last line with an ellipsis',
    'Les Paul Custom Lite',
    ['Les Paul', 'Custom…'],
  ],
  ['keeps a surrogate pair whole', '🎸'.repeat(9), ['🎸'.repeat(8), '🎸']],
])('%s', (_, text, expected) => {
  expect(wrapText(text, OPTIONS)).toEqual(expected);
});

it('removes invisible characters and collapses whitespace before printing', () => {
  expect(
    normalizePrintedText('Les\u00A0\tPaul\u200E\r\n\r\nCus\u00ADtom'),
  ).toBe('Les Paul\nCustom');
});
