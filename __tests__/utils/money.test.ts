import fc from 'fast-check';

import { MAX_AMOUNT_CENTS } from '@/types/records/fields';
import { createFormatters } from '@/utils/formatters';
import { formatMoneyInput, parseMoney } from '@/utils/money';

describe('parseMoney', () => {
  it.each([
    ['800', 80_000],
    ['19.99', 1_999],
    ['64,90', 6_490],
    ['64,9', 6_490],
    ['.5', 50],
    ['12.', 1_200],
    ['0', 0],
    ['1,250.00', 125_000],
    ['1.250,00', 125_000],
    ['1 250,50', 125_050],
    ['1’250.50', 125_050],
    ['1,250,000', 125_000_000],
    ['12,50,000', 125_000_000],
    ['$2,400.10', 240_010],
    ['64,90 €', 6_490],
    ['٦٤٫٩٠', 6_490],
  ])('reads %s as %i cents with either decimal separator', (text, cents) => {
    expect(parseMoney(text, '.')).toEqual({ cents });
    expect(parseMoney(text, ',')).toEqual({ cents });
  });

  it.each([
    ['1,250', '.'],
    ['1.250', ','],
  ])(
    'reads %s as thousands when the decimal separator is "%s"',
    (text, separator) => {
      expect(parseMoney(text, separator)).toEqual({ cents: 125_000 });
    },
  );

  it.each([
    ['1.250', 'too_many_decimals'],
    ['0,125', 'too_many_decimals'],
    ['-5', 'negative'],
    ['-$5', 'negative'],
    ['1.5k', 'invalid'],
    ['1e3', 'invalid'],
    ['1,2,3', 'invalid'],
    ['12 34', 'invalid'],
    ['64€90', 'invalid'],
    ['.', 'invalid'],
    ['1000000000000', 'too_large'],
  ])('rejects %s as %s', (text, error) => {
    expect(parseMoney(text, '.')).toEqual({ error });
  });
});

describe('money round trip', () => {
  const centsArbitrary = fc.oneof(
    fc.integer({ min: 0, max: 1_000_000 }),
    fc.integer({ min: 0, max: 1_000_000 }).map(units => units * 100),
    fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }),
  );
  const options = { seed: 1700, numRuns: 500 };

  it.each(['.', ','])(
    'parses field text with separator "%s" to the same cents',
    separator => {
      fc.assert(
        fc.property(centsArbitrary, cents => {
          expect(
            parseMoney(formatMoneyInput(cents, separator), separator),
          ).toEqual({ cents });
        }),
        options,
      );
    },
  );

  it.each([
    { languageTag: 'en-US', currencyCode: 'USD', decimalSeparator: '.' },
    { languageTag: 'en-IN', currencyCode: 'INR', decimalSeparator: '.' },
    { languageTag: 'de-DE', currencyCode: 'EUR', decimalSeparator: ',' },
    { languageTag: 'fr-FR', currencyCode: 'EUR', decimalSeparator: ',' },
  ])('parses a displayed $languageTag amount to the same cents', locale => {
    const { formatMoney } = createFormatters(locale, locale.currencyCode);

    fc.assert(
      fc.property(centsArbitrary, cents => {
        expect(parseMoney(formatMoney(cents), locale.decimalSeparator)).toEqual(
          { cents },
        );
      }),
      options,
    );
  });
});
