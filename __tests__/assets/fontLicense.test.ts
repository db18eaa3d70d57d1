import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { FONT_LICENSE } from '@/assets/fontLicense';

const readLicenseFile = (fontName: string) =>
  readFileSync(
    join(__dirname, `../../src/assets/fonts/${fontName}-OFL.txt`),
    'utf8',
  )
    .replace(/\s+/g, ' ')
    .trim();

describe.each(Object.entries(FONT_LICENSE.copyrightNotices))(
  '%s',
  (fontName, notice) => {
    it('has the copyright notice of its license file', () => {
      expect(readLicenseFile(fontName)).toContain(notice);
    });

    it('has the full terms of its license file', () => {
      const fileText = readLicenseFile(fontName);
      const terms = FONT_LICENSE.sections.flatMap(({ heading, paragraphs }) => [
        heading,
        ...paragraphs,
      ]);

      expect(terms.join(' ')).toBe(
        fileText.slice(fileText.indexOf('PREAMBLE')),
      );
    });
  },
);
